import type { PlanarPoint } from '../geo';
import { interpolateAtTime } from '../series/interpolate';
import type { TrackPoint } from '../series/series';
import { formatPath } from './polylines';
import { buildRouteDrawing, type RouteGeometry } from './route-geometry';
import { convertToPixels, fitViewport } from './viewport';

export const THUMBNAIL_SIZE = { width: 56, height: 56 };
const THUMBNAIL_PADDING_PX = 9;

/** The route in pixels at THUMBNAIL_SIZE. */
export interface ThumbnailDrawing {
  path: string;
  cursorPositions: PlanarPoint[];
}

/** A route with the positions that the charts' cursor can select. */
export interface SessionRoute extends RouteGeometry {
  /** The boat's position for each cursor index, in projected metres. */
  cursorVertices: PlanarPoint[];
  thumbnail: ThumbnailDrawing;
}

/** `geometry` must be built from `points`. */
export function buildSessionRoute(
  points: readonly TrackPoint[],
  geometry: RouteGeometry,
  cursorTimes: readonly number[],
): SessionRoute {
  const cursorVertices = cursorTimes.map((time) => ({
    x: interpolateAtTime(points, time, (index) => geometry.vertices[index].x),
    y: interpolateAtTime(points, time, (index) => geometry.vertices[index].y),
  }));
  const viewport = fitViewport(geometry.bounds, THUMBNAIL_SIZE, THUMBNAIL_PADDING_PX);
  const thumbnail = {
    path: formatPath(buildRouteDrawing(geometry, viewport).lines),
    cursorPositions: cursorVertices.map((vertex) => convertToPixels(vertex, viewport)),
  };
  return { ...geometry, cursorVertices, thumbnail };
}
