import { createSummary } from '@tests/support/progress-data';

import { describeSessionBests } from './personal-best-labels';

const FIRST_SESSION = createSummary(1, { 500: 150.4, 1000: 373 });

function describeSecondSession(efforts, overrides, unit = 'km') {
  const session = createSummary(2, efforts, overrides);
  return describeSessionBests([session, FIRST_SESSION], session, unit);
}

describe('describeSessionBests', () => {
  it.each([
    [{ 1000: 364 }, 'Your fastest kayak 1 km', '6:04, 9 seconds faster than before'],
    [{ 1000: 200 }, 'Your fastest kayak 1 km', '3:20, 3 minutes faster than before'],
    [{ 500: 150.1 }, 'Your fastest kayak 500 m', '2:30, under a second faster than before'],
    [{ 2000: 800 }, 'Your fastest kayak 2 km', '13:20, your first at this distance'],
  ])('describes the efforts %j', (efforts, title, subtitle) => {
    expect(describeSecondSession(efforts)).toEqual([{ title, subtitle }]);
  });

  it.each([
    [3004, 'km', '3.00 km, 4 m further than before'],
    [4609, 'mi', '2.86 mi, 1.00 mi further than before'],
  ])('describes a longest paddle of %d m in %s', (distanceM, unit, subtitle) => {
    expect(describeSecondSession({}, { distanceM }, unit)).toEqual([
      { title: 'Your longest kayak paddle', subtitle },
    ]);
  });

  it('gives the first session of a type one description', () => {
    expect(describeSessionBests([FIRST_SESSION], FIRST_SESSION, 'km')).toEqual([
      { title: 'Your first kayak personal bests', subtitle: '500 m · 1 km · Longest' },
    ]);
  });
});
