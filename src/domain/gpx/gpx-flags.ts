import { least } from 'd3-array';
import { v5 as deriveUuid } from 'uuid';

import { computeDistanceM, isValidCoordinate } from '../geo';
import { sampleByStride } from '../sampling';
import { quantizeValue, STEPS_PER_DEGREE, type TrackPoint } from '../series/series';
import { MAX_FLAG_COUNT, MAX_FLAG_LABEL_LENGTH, type Flag } from '../session/session';
import { truncateText } from '../text';
import type { GpxWaypoint } from './parse-gpx';

/** A waypoint whose time is further than this from the track was saved on another day. */
const MAX_TIME_MARGIN_MS = 12 * 3_600_000;
/** Bounds the cost of the search for the point nearest to a waypoint. */
const MAX_SEARCH_POINT_COUNT = 500;

/**
 * Converts waypoints to flags, in ascending order of time. A waypoint without a time during the
 * session takes that of the nearest of `points`, which must not be empty.
 */
export function buildFlags(
  waypoints: readonly GpxWaypoint[],
  points: readonly TrackPoint[],
  sessionId: string,
): Flag[] {
  const minTime = points[0].t - MAX_TIME_MARGIN_MS;
  const maxTime = points[points.length - 1].t + MAX_TIME_MARGIN_MS;
  const searchPoints = sampleByStride(points, Math.ceil(points.length / MAX_SEARCH_POINT_COUNT));

  const findFlagTime = (waypoint: GpxWaypoint): number => {
    if (waypoint.t >= minTime && waypoint.t <= maxTime) return waypoint.t;
    return (least(searchPoints, (point) => computeDistanceM(point, waypoint)) ?? points[0]).t;
  };

  return waypoints
    .filter(isValidCoordinate)
    .slice(0, MAX_FLAG_COUNT)
    .map((waypoint, index) => ({
      id: deriveUuid(`flag/${index}`, sessionId),
      t: findFlagTime(waypoint),
      lat: quantizeValue(waypoint.lat, STEPS_PER_DEGREE),
      lon: quantizeValue(waypoint.lon, STEPS_PER_DEGREE),
      label: truncateText(waypoint.label, MAX_FLAG_LABEL_LENGTH).replace(/\s*\n\s*/g, ' '),
    }))
    .sort((first, second) => first.t - second.t);
}
