import { computeBearingDeg, computeDistanceM } from '../geo';
import type { TrackPoint } from '../series/series';

const COURSE_POINT_COUNT = 8;
const MIN_COURSE_DISTANCE_M = 3;

/** Returns the direction of travel at the end of `points`, or null when the boat is not moving. */
export function computeCourseDeg(points: readonly TrackPoint[]): number | null {
  const from = points.at(-COURSE_POINT_COUNT);
  const to = points.at(-1);
  if (!from || !to || to.paused || from.segmentIndex !== to.segmentIndex) return null;
  return computeDistanceM(from, to) >= MIN_COURSE_DISTANCE_M ? computeBearingDeg(from, to) : null;
}
