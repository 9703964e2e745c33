import { getCompassPoint } from '../compass';
import { computeBearingDeg, computeDistanceM, type Coordinate } from '../geo';
import type { TrackPoint } from '../series/series';
import type { DistanceUnit } from '../settings';
import { formatDistance, formatShortDistance, joinQuantity } from '../units';

/** Within this distance, GPS error makes the direction meaningless. */
const AT_LAUNCH_RADIUS_M = 30;
const MIN_LAUNCH_SEGMENT_MS = 15_000;
const MAX_SHORT_DISTANCE_M = 300;

/** The straight line from the boat to where the recording started. */
interface LaunchVector {
  distanceM: number;
  bearingDeg: number;
}

/** Returns the first point of the first segment that is not a brief position error. */
function findLaunchPoint(points: readonly TrackPoint[]): TrackPoint | undefined {
  let segmentStart = points.at(0);
  for (const point of points) {
    if (point.segmentIndex !== segmentStart?.segmentIndex) segmentStart = point;
    else if (point.t - segmentStart.t >= MIN_LAUNCH_SEGMENT_MS) break;
  }
  return segmentStart;
}

/** Returns null while the boat is at the launch. */
export function computeLaunchVector(
  points: readonly TrackPoint[],
  position: Coordinate,
): LaunchVector | null {
  const launch = findLaunchPoint(points);
  if (!launch) return null;
  const distanceM = computeDistanceM(position, launch);
  return distanceM < AT_LAUNCH_RADIUS_M
    ? null
    : { distanceM, bearingDeg: computeBearingDeg(position, launch) };
}

export function formatLaunchVector(vector: LaunchVector | null, unit: DistanceUnit): string {
  if (!vector) return 'At launch';
  const distance =
    vector.distanceM <= MAX_SHORT_DISTANCE_M
      ? formatShortDistance(vector.distanceM, unit)
      : joinQuantity(formatDistance(vector.distanceM, unit, 1));
  return `Launch ${distance} ${getCompassPoint(vector.bearingDeg).abbreviation}`;
}
