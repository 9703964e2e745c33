import type { TrackPoint } from '../series/series';
import { MIN_MOVING_SPEED_MPS } from '../track/auto-pause';
import { MIN_PACE_DISTANCE_M } from '../track/pace';
import { isMovingInterval } from '../track/segments';
import type { TrackProfile } from '../track/track-profile';

/** Pace at a point is measured over this much moving time on each side of it. */
const PACE_SMOOTHING_RADIUS_MS = 10_000;
const MAX_MOVING_PACE_SEC_PER_KM = 1000 / MIN_MOVING_SPEED_MPS;
/** A longer interval between two sensor samples is a dropout. */
const MAX_SENSOR_INTERVAL_MS = 60_000;

export interface ChartSample {
  t: number;
  value: number;
}

/** The samples of one unbroken line, at least one. A chart has a gap between two runs. */
export type ChartRun = ChartSample[];

/** The interval between two segments of a track. */
export interface Pause {
  startTime: number;
  endTime: number;
}

export function listPauses(points: readonly TrackPoint[]): Pause[] {
  const pauses: Pause[] = [];
  for (let index = 1; index < points.length; index++) {
    if (points[index].segmentIndex !== points[index - 1].segmentIndex) {
      pauses.push({ startTime: points[index - 1].t, endTime: points[index].t });
    }
  }
  return pauses;
}

/** Returns the smoothed pace at each point index, in seconds per kilometre. */
function computeSmoothedPaces(profile: TrackProfile): Float64Array {
  const { cumulativeDistanceM: distances, cumulativeMovingMs: times } = profile;
  const lastIndex = times.length - 1;
  let fromIndex = 0;
  let toIndex = 0;
  return times.map((movingMs) => {
    while (times[fromIndex + 1] <= movingMs - PACE_SMOOTHING_RADIUS_MS) fromIndex++;
    while (toIndex < lastIndex && times[toIndex] < movingMs + PACE_SMOOTHING_RADIUS_MS) toIndex++;
    // Milliseconds per metre equal seconds per kilometre.
    return (times[toIndex] - times[fromIndex]) / (distances[toIndex] - distances[fromIndex]);
  });
}

/** Returns the pace while the boat moves, or no runs for a track below MIN_PACE_DISTANCE_M. */
export function buildPaceRuns(points: readonly TrackPoint[], profile: TrackProfile): ChartRun[] {
  if (profile.distanceM < MIN_PACE_DISTANCE_M) return [];
  const paces = computeSmoothedPaces(profile);
  const runs: ChartRun[] = [];
  for (let index = 0; index < points.length; index++) {
    if (paces[index] > MAX_MOVING_PACE_SEC_PER_KM) continue;
    const sample = { t: points[index].t, value: paces[index] };
    const continuesRun =
      index > 0 &&
      paces[index - 1] <= MAX_MOVING_PACE_SEC_PER_KM &&
      isMovingInterval(points[index - 1], points[index]);
    if (continuesRun) runs[runs.length - 1].push(sample);
    else runs.push([sample]);
  }
  // A point that belongs to no moving interval has no pace.
  return runs.filter((run) => run.length > 1);
}

/** Splits sensor samples at each pause and dropout, and omits the samples inside a pause. */
export function buildSensorRuns<Sample extends { t: number }>(
  samples: readonly Sample[],
  getValue: (sample: Sample) => number,
  pauses: readonly Pause[],
): ChartRun[] {
  const runs: ChartRun[] = [];
  let pauseIndex = 0;
  let previousTime = -Infinity;
  for (const sample of samples) {
    const { t } = sample;
    while (pauseIndex < pauses.length && pauses[pauseIndex].endTime <= t) {
      pauseIndex++;
      previousTime = -Infinity;
    }
    if (pauseIndex < pauses.length && pauses[pauseIndex].startTime < t) continue;
    if (t - previousTime > MAX_SENSOR_INTERVAL_MS) runs.push([]);
    runs[runs.length - 1].push({ t, value: getValue(sample) });
    previousTime = t;
  }
  return runs;
}
