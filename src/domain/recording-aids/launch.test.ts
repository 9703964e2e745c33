import { createFix, createFixes, filterFixes } from '@tests/support/test-data';

import { computeLaunchVector, formatLaunchVector } from './launch';

describe('the launch vector', () => {
  it.each([
    [20, 'km', 'At launch'],
    [250, 'km', 'Launch 250 m S'],
    [-2100, 'km', 'Launch 2.1 km N'],
    [3219, 'mi', 'Launch 2.0 mi S'],
  ])('from %d m north in %s reads "%s"', (northM, unit, expectedText) => {
    const points = filterFixes(createFixes({ durationSec: 5 }));
    expect(formatLaunchVector(computeLaunchVector(points, createFix(900, northM)), unit)).toBe(
      expectedText,
    );
  });

  it('ignores two wrong first fixes', () => {
    const points = filterFixes([
      createFix(0, -5000),
      createFix(1, -5000),
      ...createFixes({ startSec: 2, durationSec: 60, speedMps: 0 }),
    ]);
    expect(computeLaunchVector(points, createFix(900, 1000)).distanceM).toBeCloseTo(1000, 0);
  });

  it('stays at the start after a later segment begins', () => {
    const points = filterFixes([
      ...createFixes({ durationSec: 60 }),
      ...createFixes({ startSec: 61, startM: 900, durationSec: 60 }),
    ]);
    expect(computeLaunchVector(points, createFix(900, 1000)).distanceM).toBeCloseTo(1000, 0);
  });

  it('ignores a wrong first fix', () => {
    const points = filterFixes([
      createFix(0, -5000),
      ...createFixes({ startSec: 1, durationSec: 10, speedMps: 0 }),
    ]);
    expect(computeLaunchVector(points, createFix(900, 1000)).distanceM).toBeCloseTo(1000, 0);
  });
});
