import { sum } from 'd3-array';
import fc from 'fast-check';

import { createTestSession } from '@tests/support/test-data';
import { createTrack } from '@tests/support/test-tracks';

import { computeSplits, selectReferencePaces } from './splits';
import { buildTrackProfile } from './track-profile';

function computeTrackSplits(paceUnit, ...intervals) {
  return computeSplits(buildTrackProfile(createTrack(...intervals)), paceUnit);
}

describe('computeSplits', () => {
  it.each([
    ['perKm', [400, 400, 200]],
    ['perMi', [644, 356]],
    ['per500m', [200, 200, 200, 200, 200]],
  ])('divides 2.5 km in 1,000 s by %s', (paceUnit, expectedTimesSec) => {
    const splits = computeTrackSplits(paceUnit, { durationSec: 1000, speedMps: 2.5 });

    expect(splits.map((split) => split.movingSec)).toEqual(expectedTimesSec);
  });

  it('gives the partial last split the pace of its own distance', () => {
    const splits = computeTrackSplits(
      'perKm',
      { durationSec: 500, speedMps: 2 },
      { durationSec: 50, speedMps: 4 },
    );

    expect(splits[1]).toEqual({
      distanceM: expect.closeTo(200),
      movingSec: 50,
      paceSecPerKm: expect.closeTo(250),
      isPartial: true,
    });
  });

  it('interpolates a 500 m split to a tenth of a second', () => {
    expect(computeTrackSplits('per500m', { durationSec: 200, speedMps: 3 })[0].movingSec).toBe(
      166.7,
    );
  });

  it('excludes manual pauses and auto-pauses', () => {
    const moving = { durationSec: 200, speedMps: 2.5 };

    const splits = computeTrackSplits(
      'perKm',
      moving,
      { pauseSec: 90 },
      { durationSec: 60, speedMps: 0 },
      moving,
    );

    expect(splits).toMatchObject([{ movingSec: 400 }]);
  });

  it.each([998, 1002])('counts %d m as one whole kilometre', (distanceM) => {
    const splits = computeTrackSplits('perKm', { durationSec: 360, speedMps: distanceM / 360 });

    expect(splits).toMatchObject([{ paceSecPerKm: 360, isPartial: false }]);
  });

  it('gives a last split below 50 m no pace', () => {
    expect(
      computeTrackSplits('perKm', { durationSec: 408, speedMps: 2.5 })[1].paceSecPerKm,
    ).toBeNull();
  });

  it('returns none for a track below 50 m', () => {
    expect(computeTrackSplits('perKm', { durationSec: 10, speedMps: 2 })).toEqual([]);
  });

  it('adds up to the distance and moving time of any session', () => {
    const interval = fc.record({
      durationSec: fc.integer({ min: 120, max: 600 }),
      speedMps: fc.double({ min: 0.5, max: 7, noNaN: true }),
    });
    const paceUnits = fc.constantFrom('perKm', 'perMi', 'per500m');
    fc.assert(
      fc.property(
        fc.array(interval, { minLength: 1, maxLength: 4 }),
        paceUnits,
        (intervals, paceUnit) => {
          const { session } = createTestSession({ points: createTrack(...intervals) });
          const splits = computeTrackSplits(paceUnit, ...intervals);
          expect(sum(splits, (split) => split.distanceM)).toBeCloseTo(session.distanceM, 6);
          expect(sum(splits, (split) => split.movingSec)).toBeCloseTo(session.movingSec, 6);
        },
      ),
    );
  });
});

describe('selectReferencePaces', () => {
  const splits = [420, 380].map((paceSecPerKm) => ({ distanceM: 500, paceSecPerKm }));
  const sortedPaces = [399, 400, 401];

  it('returns the paces of the map when a split spans its smoothing window', () => {
    expect(selectReferencePaces(splits, { sectionLengthM: 100, sortedPaces })).toBe(sortedPaces);
  });

  it('returns the paces of the splits when they are shorter than that window', () => {
    expect(selectReferencePaces(splits, { sectionLengthM: 1000, sortedPaces })).toEqual([380, 420]);
  });
});
