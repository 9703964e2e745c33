import { computeDistanceM } from '../geo';
import type { TrackPoint } from '../series/series';
import { isMovingInterval } from './segments';

export interface TrackTotals {
  distanceM: number;
  movingMs: number;
}

/** A track's totals, and their cumulative values at each point index. */
export interface TrackProfile extends TrackTotals {
  cumulativeDistanceM: Float64Array;
  cumulativeMovingMs: Float64Array;
}

export function buildTrackProfile(points: readonly TrackPoint[]): TrackProfile {
  const cumulativeDistanceM = new Float64Array(points.length);
  const cumulativeMovingMs = new Float64Array(points.length);
  const totals: TrackTotals = { distanceM: 0, movingMs: 0 };
  for (let index = 1; index < points.length; index++) {
    accumulateInterval(totals, points[index - 1], points[index]);
    cumulativeDistanceM[index] = totals.distanceM;
    cumulativeMovingMs[index] = totals.movingMs;
  }
  return { ...totals, cumulativeDistanceM, cumulativeMovingMs };
}

/** Adds the interval between two consecutive points to `totals`, in place. */
export function accumulateInterval(totals: TrackTotals, from: TrackPoint, to: TrackPoint): void {
  if (!isMovingInterval(from, to)) return;
  totals.distanceM += computeDistanceM(from, to);
  totals.movingMs += to.t - from.t;
}
