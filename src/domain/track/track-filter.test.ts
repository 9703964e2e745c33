import { pairs, range } from 'd3-array';
import fc from 'fast-check';

import { fixStreamArbitrary, PROPERTY_OPTIONS } from '@tests/support/fix-arbitraries';
import { createFix, createFixes, filterFixes, START_TIME } from '@tests/support/test-data';

import { computeDistanceM } from '../geo';
import { buildTrackProfile } from './track-profile';

const listAcceptedSeconds = (fixes) => filterFixes(fixes).map(({ t }) => (t - START_TIME) / 1000);
const measureFixes = (fixes) => buildTrackProfile(filterFixes(fixes));

describe('fix validation', () => {
  it.each([30, 0, null])('accepts accuracyM %p', (accuracyM) => {
    expect(filterFixes([createFix(0, 0, { accuracyM })])).toHaveLength(1);
  });

  it.each([
    { accuracyM: 30.1 },
    { accuracyM: -1 },
    { lat: NaN },
    { lat: 91 },
    { lon: 181 },
    { t: Infinity },
  ])('drops a fix with %o', (overrides) => {
    expect(filterFixes([createFix(0, 0, overrides)])).toEqual([]);
  });

  it('drops a cached fix from before the start', () => {
    expect(listAcceptedSeconds([createFix(-900, -800), createFix(0, 0)])).toEqual([0]);
  });

  it('drops fixes that are delivered twice', () => {
    const fixes = createFixes({ durationSec: 2 });
    expect(listAcceptedSeconds([...fixes, ...fixes])).toEqual([0, 1, 2]);
  });

  it('keeps one fix a second from a 5 Hz stream', () => {
    expect(listAcceptedSeconds(range(11).map((index) => createFix(index / 5, index / 2)))).toEqual([
      0, 1, 2,
    ]);
  });

  it('keeps every fix of a 1 Hz stream with timestamp jitter', () => {
    expect(
      listAcceptedSeconds([createFix(0, 0), createFix(0.95, 2), createFix(2, 4)]),
    ).toHaveLength(3);
  });
});

describe('jumps', () => {
  it('accepts a fix that implies 7.9 m/s', () => {
    expect(listAcceptedSeconds([createFix(0, 0), createFix(1, 7.9)])).toEqual([0, 1]);
  });

  it('drops a spike that implies more than 8 m/s', () => {
    expect(listAcceptedSeconds([createFix(0, 0), createFix(1, 8.1), createFix(2, 5)])).toEqual([
      0, 2,
    ]);
  });

  it('starts a new segment at the fifth jump after a wrong first fix', () => {
    const points = filterFixes([
      createFix(0, -1000),
      ...createFixes({ startSec: 1, durationSec: 5 }),
    ]);
    expect(points.map(({ t, segmentIndex }) => [t - START_TIME, segmentIndex])).toEqual([
      [0, 0],
      [5000, 1],
      [6000, 1],
    ]);
  });

  it('measures nothing while the boat is on a vehicle', () => {
    expect(measureFixes(createFixes({ durationSec: 120, speedMps: 20 })).distanceM).toBe(0);
  });
});

describe('signal gaps', () => {
  it('counts a gap as a straight line when it implies a paddling speed', () => {
    const { distanceM, movingMs } = measureFixes([
      createFix(0, 0),
      createFix(300, 750, { speedMps: 0.1 }),
    ]);
    expect([Math.round(distanceM), movingMs]).toEqual([750, 300_000]);
  });

  it('counts a gap as a stop when it implies less than 0.3 m/s', () => {
    expect(measureFixes([createFix(0, 0), createFix(300, 60, { speedMps: 2 })])).toMatchObject({
      distanceM: 0,
      movingMs: 0,
    });
  });
});

describe('auto-pause', () => {
  const createJitter = (speedMps) =>
    range(61).map((second) => createFix(second, second % 2 ? 0.2 : 0, { speedMps }));

  it.each([0.1, 0, -1, null])('begins after 10 s at rest with reported speed %p', (speedMps) => {
    expect(measureFixes(createJitter(speedMps)).movingMs).toBe(10_000);
  });

  it('ends with the first fix that moves', () => {
    const points = filterFixes([...createJitter(0.1), createFix(61, 2, { speedMps: 2 })]);
    expect(points.slice(-2).map(({ paused }) => paused)).toEqual([true, false]);
  });

  it.each([0, -1, null])(
    'does not begin while the boat moves with reported speed %p',
    (speedMps) => {
      expect(
        measureFixes(createFixes({ durationSec: 60, speedMps: 1.4, overrides: { speedMps } }))
          .movingMs,
      ).toBe(60_000);
    },
  );
});

describe('for any fix stream', () => {
  const checkIntervals = (isValidInterval) =>
    fc.assert(
      fc.property(fixStreamArbitrary, (fixes) => {
        expect(
          pairs(filterFixes(fixes)).filter(([from, to]) => !isValidInterval(from, to)),
        ).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );

  it('yields points at least 900 ms apart', () => {
    checkIntervals((from, to) => to.t - from.t >= 900);
  });

  it('yields no interval faster than 8 m/s within a segment', () => {
    checkIntervals(
      (from, to) =>
        from.segmentIndex < to.segmentIndex ||
        computeDistanceM(from, to) <= (8 * (to.t - from.t)) / 1000,
    );
  });
});
