import { range } from 'd3-array';

import { createProjection, type Coordinate, type PlanarPoint } from '../geo';
import type { TrackPoint } from '../series/series';
import { getBandAtDistance, PACE_BAND_COUNT, type PaceBands } from '../track/pace-bands';
import type { TrackProfile } from '../track/track-profile';
import { formatPath, simplifyPolylines, type Polyline } from './polylines';
import {
  convertToPixels,
  EMPTY_BOUNDS,
  extendBounds,
  type Bounds,
  type Viewport,
} from './viewport';

export const MAX_ROUTE_VERTEX_COUNT = 2000;
const SIMPLIFY_TOLERANCE_PX = 0.4;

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

/** `points` must not be empty. */
export function buildRouteGeometry(
  points: readonly TrackPoint[],
  { cumulativeDistanceM }: TrackProfile,
  bands: PaceBands,
): RouteGeometry {
  const vertices = points.map(createProjection(points[0]));
  const bounds = { ...EMPTY_BOUNDS };
  for (const vertex of vertices) extendBounds(bounds, vertex);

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
  return { origin: points[0], vertices, lines, bounds };
}

/** Returns one SVG path in pixels for each pace band, slowest first. */
export function buildBandPaths({ lines }: RouteGeometry, viewport: Viewport): string[] {
  const toleranceM = SIMPLIFY_TOLERANCE_PX * viewport.metersPerPixel;
  const pixelLines = simplifyPolylines(lines, toleranceM, MAX_ROUTE_VERTEX_COUNT).map((line) => ({
    ...line,
    vertices: line.vertices.map((vertex) => convertToPixels(vertex, viewport)),
  }));
  return range(PACE_BAND_COUNT).map((bandIndex) =>
    formatPath(pixelLines.filter((line) => line.bandIndex === bandIndex)),
  );
}
