import { pairs, range } from 'd3-array';

import { createSeededRandom } from '@dev/sample-data/seeded-random';
import { createTrack } from '@tests/support/test-tracks';

import { computePaceBands, getBandAtDistance, listBandThresholds } from './pace-bands';
import { buildTrackProfile } from './track-profile';

/** 1,200 m each, at 1000, 500, 333, 250 and 200 seconds per kilometre. */
const ACCELERATING_INTERVALS = [1, 2, 3, 4, 5].map((speedMps) => ({
  speedMps,
  durationSec: 1200 / speedMps,
}));

function computeBands(intervals) {
  return computePaceBands(buildTrackProfile(createTrack(...intervals)));
}

describe('computePaceBands', () => {
  it('gives each fifth of the distance its own band, from slow to fast', () => {
    const bands = computeBands(ACCELERATING_INTERVALS);

    expect(
      [600, 1800, 3000, 4200, 6000].map((distanceM) => getBandAtDistance(bands, distanceM)),
    ).toEqual([0, 1, 2, 3, 4]);
  });

  it('gives a constant pace one band', () => {
    const { sectionBands } = computeBands([{ durationSec: 1000, speedMps: 2.5 }]);

    expect(new Set(sectionBands)).toEqual(new Set([2]));
  });

  it('does not count a stop as slow paddling', () => {
    const moving = { durationSec: 500, speedMps: 2.5 };

    const { sectionBands } = computeBands([moving, { durationSec: 600, speedMps: 0 }, moving]);

    expect(new Set(sectionBands)).toEqual(new Set([2]));
  });

  it('gives a track below 50 m the middle band', () => {
    expect(getBandAtDistance(computeBands([{ durationSec: 10, speedMps: 2 }]), 20)).toBe(2);
  });

  it('leaves no isolated section of another band in a noisy track', () => {
    const generateRandom = createSeededRandom(1);
    const intervals = range(600).map(() => ({
      durationSec: 2,
      speedMps: 1 + 3 * generateRandom(),
    }));

    const steps = pairs(computeBands(intervals).sectionBands, (from, to) => to - from);

    expect(pairs(steps).filter(([first, second]) => first * second < 0)).toEqual([]);
  });
});

describe('listBandThresholds', () => {
  it('returns a pace between each two bands, slowest first', () => {
    const paces = [1000, 500, 333, 250, 200];

    const thresholds = listBandThresholds(computeBands(ACCELERATING_INTERVALS));

    expect(thresholds.map((threshold) => paces.findIndex((pace) => pace < threshold))).toEqual([
      1, 2, 3, 4,
    ]);
  });

  it('returns none for a constant pace', () => {
    expect(listBandThresholds(computeBands([{ durationSec: 400, speedMps: 2.5 }]))).toEqual([]);
  });
});
