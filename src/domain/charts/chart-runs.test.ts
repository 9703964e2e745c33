import { range } from 'd3-array';

import { START_TIME } from '@tests/support/test-data';
import { createPoint, createTrack } from '@tests/support/test-tracks';

import { buildTrackProfile } from '../track/track-profile';
import { buildPaceRuns, buildSensorRuns, listPauses } from './chart-runs';

const MOVING = { durationSec: 100, speedMps: 2.5 };

function listSpansSec(runs) {
  return runs.map((run) => [run[0], run.at(-1)].map(({ t }) => (t - START_TIME) / 1000));
}

describe('buildPaceRuns', () => {
  const buildRuns = (points) => buildPaceRuns(points, buildTrackProfile(points));
  const listPaces = (points) =>
    buildRuns(points)
      .flat()
      .map(({ value }) => Math.round(value));

  it('leaves a gap for a manual pause', () => {
    expect(listSpansSec(buildRuns(createTrack(MOVING, { pauseSec: 20 }, MOVING)))).toEqual([
      [0, 100],
      [120, 220],
    ]);
  });

  it('leaves a gap for an auto-pause', () => {
    const points = createTrack(MOVING, { durationSec: 50, speedMps: 0 }, MOVING);

    expect(listSpansSec(buildRuns(points))).toEqual([
      [0, 100],
      [150, 250],
    ]);
  });

  it('keeps a constant pace constant up to the edges of a pause', () => {
    expect(new Set(listPaces(createTrack(MOVING, { pauseSec: 300 }, MOVING)))).toEqual(
      new Set([400]),
    );
  });

  it('smooths the surge of each stroke', () => {
    const strokes = range(100).map((second) => ({ durationSec: 1, speedMps: second % 2 ? 1 : 4 }));

    expect(new Set(listPaces(createTrack(...strokes)).slice(10, -10))).toEqual(new Set([400]));
  });

  it('measures points that are a minute apart', () => {
    const points = range(3).map((minute) => createPoint(minute * 60, 0, minute * 120));

    expect(listPaces(points)).toEqual([500, 500, 500]);
  });

  it('has no infinite pace where the position stays the same without an auto-pause', () => {
    const points = createTrack(MOVING, { durationSec: 60, speedMps: 0 }).map((point) => ({
      ...point,
      paused: false,
    }));

    expect(Math.max(...listPaces(points))).toBeLessThanOrEqual(3334);
  });

  it('returns no runs for a track below 50 m', () => {
    expect(buildRuns(createTrack({ durationSec: 15, speedMps: 2 }))).toEqual([]);
  });
});

describe('buildSensorRuns', () => {
  const pauses = listPauses(createTrack(MOVING, { pauseSec: 20 }, MOVING));
  const buildRuns = (timesSec, runPauses) =>
    buildSensorRuns(
      timesSec.map((second) => ({ t: START_TIME + second * 1000 })),
      () => 140,
      runPauses,
    );

  it('splits at a pause that has no samples', () => {
    expect(listSpansSec(buildRuns([90, 95, 125, 130], pauses))).toEqual([
      [90, 95],
      [125, 130],
    ]);
  });

  it('omits the samples inside a pause', () => {
    expect(listSpansSec(buildRuns(range(221), pauses))).toEqual([
      [0, 100],
      [120, 220],
    ]);
  });

  it('splits at a dropout of more than a minute', () => {
    expect(listSpansSec(buildRuns([0, 60, 121, 125], []))).toEqual([
      [0, 60],
      [121, 125],
    ]);
  });
});
