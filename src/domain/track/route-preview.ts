import { extent } from 'd3-array';
import simplify from 'simplify-js';

import { createProjection } from '../geo';
import { sampleByStride } from '../sampling';
import type { TrackPoint } from '../series/series';
import { splitIntoSegments } from './segments';

/** Side of the square view box that a preview path fills. */
export const ROUTE_PREVIEW_SIZE = 100;
const MAX_SAMPLE_COUNT = 300;
const SIMPLIFY_TOLERANCE = 0.8;

/** Returns an SVG path of integer coordinates, centred in the view box with true proportions. */
export function buildRoutePreview(points: readonly TrackPoint[]): string {
  if (points.length === 0) return '';
  const samples = sampleByStride(points, Math.ceil(points.length / MAX_SAMPLE_COUNT));
  const projectCoordinate = createProjection(points[0]);
  const segments = splitIntoSegments(samples).map((segment) => segment.map(projectCoordinate));

  const [minX = 0, maxX = 0] = extent(segments.flat(), ({ x }) => x);
  const [minY = 0, maxY = 0] = extent(segments.flat(), ({ y }) => y);
  const scale = ROUTE_PREVIEW_SIZE / Math.max(maxX - minX, maxY - minY, 1);
  const scaleOffset = (offsetM: number): number =>
    Math.round(ROUTE_PREVIEW_SIZE / 2 + offsetM * scale);

  return segments
    .map((segment) => {
      const vertices = simplify(segment, SIMPLIFY_TOLERANCE / scale).map(
        ({ x, y }) => `${scaleOffset(x - (minX + maxX) / 2)} ${scaleOffset(y - (minY + maxY) / 2)}`,
      );
      return `M${vertices.join('L')}`;
    })
    .join('');
}
