import { getCompassPoint } from '../compass';
import { computeBearingDeg, computeDistanceM, type Coordinate } from '../geo';
import type { TrackPoint } from '../series/series';
import type { DistanceUnit } from '../settings';
import { findFirstRoutePoint } from '../track/segments';
import { formatDistance, formatShortDistance, joinQuantity } from '../units';

/** Within this distance, GPS error makes the direction meaningless. */
const AT_LAUNCH_RADIUS_M = 30;
const MAX_SHORT_DISTANCE_M = 300;

/** The straight line from the boat to where the recording started. */
interface LaunchVector {
  distanceM: number;
  bearingDeg: number;
}

/** Returns null while the boat is at the launch. */
export function computeLaunchVector(
  points: readonly TrackPoint[],
  position: Coordinate,
): LaunchVector | null {
  const launch = findFirstRoutePoint(points);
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
