import { createProjection, type Coordinate, type PlanarPoint } from '../geo';
import type { TrackPoint } from '../series/series';
import {
  countVertices,
  formatPath,
  formatVertex,
  simplifyPolylines,
  type Polyline,
} from './polylines';
import { EMPTY_BOUNDS, extendBounds, type Bounds } from './viewport';

export const MAX_LIVE_VERTEX_COUNT = 1000;
const COMPACTED_VERTEX_COUNT = 500;
const MIN_TOLERANCE_M = 1;
/** Detail below this fraction of the route's extent is smaller than a pixel. */
const TOLERANCE_PER_EXTENT = 1 / 1000;

/** The path of a growing track. Its size is bounded, and a point costs amortised constant time. */
export class LiveRoute {
  /** SVG path data in projected metres. */
  path = '';
  readonly bounds: Bounds = { ...EMPTY_BOUNDS };
  readonly projectCoordinate: (coordinate: Coordinate) => PlanarPoint;
  private lines: (Polyline & { segmentIndex: number })[] = [];
  private vertexCount = 0;
  private nextPointIndex = 1;

  constructor(origin: Coordinate) {
    this.projectCoordinate = createProjection(origin);
  }

  /** Returns the first drawn vertex. A segment of one point is not drawn. */
  getStartVertex(): PlanarPoint | undefined {
    return this.lines.at(0)?.vertices[0];
  }

  /** Draws the points that were appended to `points` since the previous call. */
  appendNewPoints(points: readonly TrackPoint[]): void {
    for (; this.nextPointIndex < points.length; this.nextPointIndex++) {
      const from = points[this.nextPointIndex - 1];
      const to = points[this.nextPointIndex];
      if (from.segmentIndex === to.segmentIndex) this.appendInterval(from, to);
    }
  }

  private appendInterval(from: TrackPoint, to: TrackPoint): void {
    let line = this.lines.at(-1);
    if (line?.segmentIndex !== to.segmentIndex) {
      line = { segmentIndex: to.segmentIndex, vertices: [] };
      this.lines.push(line);
      this.appendVertex(line, this.projectCoordinate(from));
    }
    const vertex = this.projectCoordinate(to);
    const lastVertex = line.vertices[line.vertices.length - 1];
    if (Math.hypot(vertex.x - lastVertex.x, vertex.y - lastVertex.y) >= this.computeToleranceM()) {
      this.appendVertex(line, vertex);
    }
    if (this.vertexCount > MAX_LIVE_VERTEX_COUNT) this.compactLines();
  }

  private appendVertex(line: Polyline, vertex: PlanarPoint): void {
    this.path += (line.vertices.length === 0 ? 'M' : 'L') + formatVertex(vertex);
    this.vertexCount += 1;
    line.vertices.push(vertex);
    extendBounds(this.bounds, vertex);
  }

  private computeToleranceM(): number {
    const { minX, minY, maxX, maxY } = this.bounds;
    return Math.max(MIN_TOLERANCE_M, Math.max(maxX - minX, maxY - minY) * TOLERANCE_PER_EXTENT);
  }

  private compactLines(): void {
    this.lines = simplifyPolylines(this.lines, this.computeToleranceM(), COMPACTED_VERTEX_COUNT);
    this.vertexCount = countVertices(this.lines);
    this.path = formatPath(this.lines);
  }
}
