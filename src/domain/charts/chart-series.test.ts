import { range } from 'd3-array';

import { buildChartSeries, downsampleRun } from './chart-series';

function createRun(values, startSec = 0, intervalSec = 1) {
  return values.map((value, index) => ({ t: (startSec + index * intervalSec) * 1000, value }));
}

function readCursorValues(runs, timesSec) {
  const cursorTimes = timesSec.map((second) => second * 1000);
  return buildChartSeries(runs, { durationSec: 100, cursorTimes }).cursorValues;
}

describe('downsampleRun', () => {
  it('keeps the ends and the extremes of each bucket, in time order', () => {
    const run = createRun([5, 9, 6, 1, 5, 4, 2, 5, 8, 6]);

    expect(downsampleRun(run, 5000).map(({ value }) => value)).toEqual([5, 9, 1, 2, 8, 6]);
  });
});

describe('buildChartSeries', () => {
  const twelveHours = { durationSec: 43_200, cursorTimes: [] };
  const values = range(43_200).map((second) => 140 + Math.sin(second));

  it('reduces 12 hours to fewer than 250 samples', () => {
    expect(buildChartSeries([createRun(values)], twelveHours).runs[0].length).toBeLessThan(250);
  });

  it('keeps a peak of one second in 12 hours', () => {
    const { runs } = buildChartSeries([createRun(values.with(20_001, 191))], twelveHours);

    expect(runs[0]).toContainEqual({ t: 20_001_000, value: 191 });
  });

  it('interpolates a cursor value between samples', () => {
    expect(readCursorValues([createRun([100, 120], 0, 10)], [0, 5, 10])).toEqual([100, 110, 120]);
  });

  it('has no cursor value in a gap', () => {
    const runs = [createRun([100, 100], 10), createRun([120, 120], 60)];

    expect(readCursorValues(runs, [0, 30, 60, 100])).toEqual([null, null, 120, null]);
  });

  it('reads the first sample at the start when the sensor begins 2 s late', () => {
    expect(readCursorValues([createRun([100, 120], 2)], [0])).toEqual([100]);
  });

  it('returns null without runs', () => {
    expect(buildChartSeries([], twelveHours)).toBeNull();
  });
});
