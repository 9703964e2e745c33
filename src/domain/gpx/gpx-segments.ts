import { greatest, sum } from 'd3-array';

import { computeDistanceM, isValidCoordinate } from '../geo';
import { MIN_ROUTE_POINT_COUNT } from '../session/build-session';
import type { GpxFault } from './gpx-error';
import type { GpxPoint } from './gpx-point';
import type { GpxDocument } from './parse-gpx';

const ZERO_COORDINATE = { lat: 0, lon: 0 };
const ZERO_COORDINATE_RANGE_M = 10_000;
/** A receiver whose clock is not set yet reports a date that is years off, such as 1970 or 1980. */
const MAX_TIME_DEVIATION_MS = 180 * 24 * 3_600_000;
const MAX_NEIGHBOR_INTERVAL_MS = 12 * 3_600_000;

function isNonZeroCoordinate({ lat, lon }: GpxPoint): boolean {
  return lat !== 0 || lon !== 0;
}

/** Devices write 0°, 0° while they have no fix. It is a position only for a track that is there. */
function listPositionedPoints(points: readonly GpxPoint[]): GpxPoint[] {
  const validPoints = points.filter(isValidCoordinate);
  const reference = validPoints.find(isNonZeroCoordinate);
  const isNearZero =
    reference && computeDistanceM(reference, ZERO_COORDINATE) < ZERO_COORDINATE_RANGE_M;
  return isNearZero ? validPoints : validPoints.filter(isNonZeroCoordinate);
}

/** Returns the points that have a time, in ascending order of time. */
function listTimedPoints(points: readonly GpxPoint[]): GpxPoint[] {
  return points.filter(({ t }) => !Number.isNaN(t)).sort((first, second) => first.t - second.t);
}

/** A cached first fix, or a fix with a wrong clock, is far in time from both of its neighbours. */
function hasNeighborInTime({ t }: GpxPoint, index: number, points: readonly GpxPoint[]): boolean {
  const isNearPrevious = index > 0 && t - points[index - 1].t <= MAX_NEIGHBOR_INTERVAL_MS;
  return (
    isNearPrevious ||
    (index + 1 < points.length && points[index + 1].t - t <= MAX_NEIGHBOR_INTERVAL_MS)
  );
}

/** Each of `segments` must be in ascending order of time. */
function dropImplausibleTimes(segments: readonly GpxPoint[][]): GpxPoint[][] {
  const longestSegment = greatest(segments, (segment) => segment.length) ?? [];
  const reference = longestSegment[Math.floor(longestSegment.length / 2)];
  return segments
    .map((segment) =>
      segment
        .filter(hasNeighborInTime)
        .filter(({ t }) => Math.abs(t - reference.t) <= MAX_TIME_DEVIATION_MS),
    )
    .filter((segment) => segment.length > 0);
}

/** The points of a planned route have no times, or the times when they were created. */
function isRecordedRoute(route: readonly GpxPoint[]): boolean {
  return route.every((point, index) => index === 0 || point.t >= route[index - 1].t);
}

function compareStartTimes(first: readonly GpxPoint[], second: readonly GpxPoint[]): number {
  return first[0].t - second[0].t;
}

/** Returns the segments of points that have a position and a time, all in ascending order of time. */
export function listRecordedSegments({ segments, routes }: GpxDocument): GpxPoint[][] {
  const hasTrack = segments.some((segment) => segment.length > 0);
  const recordedSegments = (hasTrack ? segments : routes.filter(isRecordedRoute))
    .map((segment) => listTimedPoints(listPositionedPoints(segment)))
    .filter((segment) => segment.length > 0)
    .sort(compareStartTimes);
  // Some loggers start a new `trkseg` for every point.
  const singlePointCount = recordedSegments.filter((segment) => segment.length === 1).length;
  const isFragmented = singlePointCount > sum(recordedSegments, (segment) => segment.length) / 2;
  return dropImplausibleTimes(isFragmented ? [recordedSegments.flat()] : recordedSegments).sort(
    compareStartTimes,
  );
}

/** Returns the reason why no route remains of `document`. */
export function diagnoseMissingRoute({ segments, routes }: GpxDocument): GpxFault {
  const trackPoints = segments.flat();
  const points = trackPoints.length > 0 ? trackPoints : routes.flat();
  if (points.length === 0) return { code: 'noTrack' };

  const positionedPoints = listPositionedPoints(points);
  if (positionedPoints.length === 0) return { code: 'noPositions' };
  if (positionedPoints.length < MIN_ROUTE_POINT_COUNT) return { code: 'tooFewPoints' };

  const timeCount = new Set(listTimedPoints(positionedPoints).map(({ t }) => t)).size;
  if (trackPoints.length > 0 && timeCount >= MIN_ROUTE_POINT_COUNT) return { code: 'filteredOut' };

  const invalidPoint = points.find(({ t, timeText }) => timeText !== '' && Number.isNaN(t));
  return invalidPoint
    ? { code: 'invalidTime', timeText: invalidPoint.timeText }
    : { code: 'noTimes' };
}
