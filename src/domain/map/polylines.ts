import { pairs, sum } from 'd3-array';
import simplify from 'simplify-js';

import type { PlanarPoint } from '../geo';
import { sampleByStride } from '../sampling';
import type { Bounds } from './viewport';

export interface Polyline {
  vertices: PlanarPoint[];
}

export function countVertices(lines: readonly Polyline[]): number {
  return sum(lines, ({ vertices }) => vertices.length);
}

/** Keeps the `maxLineCount` lines that have the most vertices, in their original order. */
function limitLineCount<Line extends Polyline>(
  lines: readonly Line[],
  maxLineCount: number,
): readonly Line[] {
  if (lines.length <= maxLineCount) return lines;
  const longestLines = new Set(
    [...lines]
      .sort((first, second) => second.vertices.length - first.vertices.length)
      .slice(0, maxLineCount),
  );
  return lines.filter((line) => longestLines.has(line));
}

/** Simplifies `lines` by `toleranceM`, doubling it until at most `maxVertexCount` vertices remain. */
export function simplifyPolylines<Line extends Polyline>(
  lines: readonly Line[],
  toleranceM: number,
  maxVertexCount: number,
): Line[] {
  // No tolerance reduces a line to fewer than 2 vertices.
  const simplified = limitLineCount(lines, maxVertexCount / 2).map((line) => ({
    ...line,
    vertices: simplify(line.vertices, toleranceM),
  }));
  if (countVertices(simplified) <= maxVertexCount) return simplified;
  return simplifyPolylines(simplified, toleranceM * 2, maxVertexCount);
}

/**
 * Simplifies evenly sampled `lines` by `toleranceM`. When more than `maxVertexCount` vertices remain,
 * as for many laps, it keeps every nth vertex instead, which distorts less than a larger tolerance.
 */
export function resamplePolylines<Line extends Polyline>(
  lines: readonly Line[],
  toleranceM: number,
  maxVertexCount: number,
): Line[] {
  const simplified = simplifyPolylines(lines, toleranceM, Infinity);
  if (countVertices(simplified) <= maxVertexCount) return simplified;

  // Every line keeps both of its ends, and the ends take at most half of the vertices.
  const keptLines = limitLineCount(lines, maxVertexCount / 4);
  const stride = Math.ceil(countVertices(keptLines) / (maxVertexCount - 2 * keptLines.length));
  return keptLines.map((line) => ({ ...line, vertices: sampleByStride(line.vertices, stride) }));
}

function isEdgeOutside(from: PlanarPoint, to: PlanarPoint, bounds: Bounds): boolean {
  return (
    (from.x < bounds.minX && to.x < bounds.minX) ||
    (from.x > bounds.maxX && to.x > bounds.maxX) ||
    (from.y < bounds.minY && to.y < bounds.minY) ||
    (from.y > bounds.maxY && to.y > bounds.maxY)
  );
}

/** Returns the parts of `line` that remain without its edges that lie beyond a side of `bounds`. */
export function clipPolyline<Line extends Polyline>(line: Line, bounds: Bounds): Line[] {
  const { vertices } = line;
  const parts: Line[] = [];
  let startIndex = 0;
  for (let index = 1; index <= vertices.length; index++) {
    if (index === vertices.length || isEdgeOutside(vertices[index - 1], vertices[index], bounds)) {
      if (index - startIndex > 1)
        parts.push({ ...line, vertices: vertices.slice(startIndex, index) });
      startIndex = index;
    }
  }
  return parts;
}

/** Returns the unit vector to the right of the edge, or a zero vector for an edge of no length. */
function computeRightNormal(from: PlanarPoint, to: PlanarPoint): PlanarPoint {
  const length = Math.hypot(to.x - from.x, to.y - from.y) || 1;
  return { x: (from.y - to.y) / length, y: (to.x - from.x) / length };
}

/** Moves a line of at least two `vertices` by `distance` to the right of its direction. */
export function offsetVertices(vertices: readonly PlanarPoint[], distance: number): PlanarPoint[] {
  const normals = pairs(vertices, computeRightNormal);
  return vertices.map(({ x, y }, index) => {
    const before = normals[Math.max(index - 1, 0)];
    const after = normals[Math.min(index, normals.length - 1)];
    return {
      x: x + (distance * (before.x + after.x)) / 2,
      y: y + (distance * (before.y + after.y)) / 2,
    };
  });
}

export function formatVertex({ x, y }: PlanarPoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data with one subpath for each line. */
export function formatPath(lines: readonly Polyline[]): string {
  return lines.map(({ vertices }) => `M${vertices.map(formatVertex).join('L')}`).join('');
}
