import { sum } from 'd3-array';
import simplify from 'simplify-js';

import type { PlanarPoint } from '../geo';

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

export function formatVertex({ x, y }: PlanarPoint): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns SVG path data with one subpath for each line. */
export function formatPath(lines: readonly Polyline[]): string {
  return lines.map(({ vertices }) => `M${vertices.map(formatVertex).join('L')}`).join('');
}
