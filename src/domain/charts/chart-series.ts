import { bisector, extent } from 'd3-array';

import { interpolateAtTime } from '../series/interpolate';
import type { ChartRun } from './chart-runs';
import type { Timeline } from './timeline';

/** A bucket is about as wide as the chart's line. */
const BUCKET_COUNT = 120;
/** Sensors start a moment after the session does, so the cursor reads this far beyond a run. */
const RUN_MARGIN_MS = 3000;

export interface ChartSeries {
  /** Downsampled for drawing. */
  runs: ChartRun[];
  minValue: number;
  maxValue: number;
  /** The value at each of the timeline's `cursorTimes`, or null in a gap. */
  cursorValues: (number | null)[];
}

const runEndBisector = bisector((run: ChartRun) => run[run.length - 1].t);

/** Keeps both ends of `run`, and the lowest and highest sample of every `bucketMs`. */
export function downsampleRun(run: ChartRun, bucketMs: number): ChartRun {
  const keptSamples = new Set([run[0]]);
  let index = 0;
  while (index < run.length) {
    const bucketEndTime = run[index].t + bucketMs;
    let lowest = run[index];
    let highest = run[index];
    for (; index < run.length && run[index].t < bucketEndTime; index++) {
      const sample = run[index];
      if (sample.value < lowest.value) lowest = sample;
      else if (sample.value > highest.value) highest = sample;
    }
    if (lowest.t < highest.t) keptSamples.add(lowest).add(highest);
    else keptSamples.add(highest).add(lowest);
  }
  return [...keptSamples.add(run[run.length - 1])];
}

function readValueAtTime(runs: readonly ChartRun[], time: number): number | null {
  const run = runs.at(runEndBisector.left(runs, time - RUN_MARGIN_MS));
  if (!run || time < run[0].t - RUN_MARGIN_MS) return null;
  return interpolateAtTime(run, time, (index) => run[index].value);
}

/** Returns null when there are no `runs`. */
export function buildChartSeries(
  runs: readonly ChartRun[],
  { durationSec, cursorTimes }: Timeline,
): ChartSeries | null {
  const bucketMs = (durationSec * 1000) / BUCKET_COUNT;
  const downsampledRuns = runs.map((run) => downsampleRun(run, bucketMs));
  const [minValue, maxValue] = extent(downsampledRuns.flat(), ({ value }) => value);
  if (minValue === undefined) return null;
  return {
    runs: downsampledRuns,
    minValue,
    maxValue,
    cursorValues: cursorTimes.map((time) => readValueAtTime(runs, time)),
  };
}
