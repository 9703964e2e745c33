import { createFix, createFixes, filterFixes } from '@tests/support/test-data';

import { buildRoutePreview } from './route-preview';

describe('buildRoutePreview', () => {
  it('is empty without points', () => {
    expect(buildRoutePreview([])).toBe('');
  });

  it('centres a straight northward route and reduces it to its ends', () => {
    expect(buildRoutePreview(filterFixes(createFixes({ durationSec: 1000 })))).toBe('M50 100L50 0');
  });

  it('draws nothing between segments', () => {
    const points = [0, 100, 300, 400].map((northM, index) => ({
      ...createFix(index, northM),
      segmentIndex: Math.floor(index / 2),
    }));
    expect(buildRoutePreview(points)).toBe('M50 100L50 75M50 25L50 0');
  });
});
