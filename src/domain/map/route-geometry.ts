import { range } from 'd3-array';

import { createProjection, type Coordinate, type PlanarPoint } from '../geo';
import type { TrackPoint } from '../series/series';
import { getBandAtDistance, PACE_BAND_COUNT, type PaceBands } from '../track/pace-bands';
import type { TrackProfile } from '../track/track-profile';
import {
  clipPolyline,
  formatPath,
  offsetVertices,
  resamplePolylines,
  type Polyline,
} from './polylines';
import {
  computeBounds,
  computeVisibleBounds,
  convertToPixels,
  mergeBounds,
  type Bounds,
  type Viewport,
} from './viewport';

const MAX_ROUTE_VERTEX_COUNT = 2000;
const SIMPLIFY_TOLERANCE_PX = 0.4;
/** More than the route's stroke width, so that no line ends inside the view. */
const CLIP_MARGIN_PX = 10;
/** An imported file can hold distant waypoints, which would shrink the route to a dot. */
const MAX_FLAG_OFFSET_M = 2000;

interface BandLine extends Polyline {
  bandIndex: number;
}

/** A saved track in projected metres. It does not depend on the viewport. */
export interface RouteGeometry {
  origin: Coordinate;
  /** One vertex for each track point. */
  vertices: PlanarPoint[];
  /** Runs of one pace band within one segment. Adjacent runs share a vertex. */
  lines: BandLine[];
  bounds: Bounds;
}

/** A route in the pixels of one viewport. */
export interface RouteDrawing {
  /** The visible part, with at most MAX_ROUTE_VERTEX_COUNT vertices. */
  lines: BandLine[];
  start: PlanarPoint;
  finish: PlanarPoint;
}

/** `points` must not be empty. */
export function buildRouteGeometry(
  points: readonly TrackPoint[],
  { cumulativeDistanceM }: TrackProfile,
  bands: PaceBands,
): RouteGeometry {
  const vertices = points.map(createProjection(points[0]));
  const lines: BandLine[] = [];
  let line: BandLine | null = null;
  for (let index = 1; index < points.length; index++) {
    if (points[index].segmentIndex !== points[index - 1].segmentIndex) {
      line = null;
      continue;
    }
    const midpointM = (cumulativeDistanceM[index - 1] + cumulativeDistanceM[index]) / 2;
    const bandIndex = getBandAtDistance(bands, midpointM);
    if (line === null || line.bandIndex !== bandIndex) {
      line = { bandIndex, vertices: [vertices[index - 1]] };
      lines.push(line);
    }
    line.vertices.push(vertices[index]);
  }
  return { origin: points[0], vertices, lines, bounds: computeBounds(vertices) };
}

/** Returns the bounds of the route and of those `flags` that are on or near it. */
export function computeMapBounds(geometry: RouteGeometry, flags: readonly Coordinate[]): Bounds {
  const { minX, minY, maxX, maxY } = geometry.bounds;
  const nearbyFlags = flags
    .map(createProjection(geometry.origin))
    .filter(({ x, y }) => Math.max(minX - x, x - maxX, minY - y, y - maxY) <= MAX_FLAG_OFFSET_M);
  return mergeBounds(geometry.bounds, computeBounds(nearbyFlags));
}

/** Clipping comes first, so that a zoomed map spends its vertices on what is visible. */
export function buildRouteDrawing(
  { lines, vertices }: RouteGeometry,
  viewport: Viewport,
): RouteDrawing {
  const visibleBounds = computeVisibleBounds(viewport, CLIP_MARGIN_PX);
  const clippedLines = lines.flatMap((line) => clipPolyline(line, visibleBounds));
  const toleranceM = SIMPLIFY_TOLERANCE_PX * viewport.metersPerPixel;
  return {
    lines: resamplePolylines(clippedLines, toleranceM, MAX_ROUTE_VERTEX_COUNT).map((line) => ({
      ...line,
      vertices: line.vertices.map((vertex) => convertToPixels(vertex, viewport)),
    })),
    start: convertToPixels(vertices[0], viewport),
    finish: convertToPixels(vertices[vertices.length - 1], viewport),
  };
}

/**
 * Returns one SVG path for each pace band, slowest first. Lines lie `offsetPx` to the right of the
 * direction of travel, so that the return leg of an out-and-back does not hide the outward leg.
 */
export function formatBandPaths(lines: readonly BandLine[], offsetPx: number): string[] {
  const offsetLines = lines.map((line) => ({
    ...line,
    vertices: offsetVertices(line.vertices, offsetPx),
  }));
  return range(PACE_BAND_COUNT).map((bandIndex) =>
    formatPath(offsetLines.filter((line) => line.bandIndex === bandIndex)),
  );
}
