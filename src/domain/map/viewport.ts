import type { PlanarPoint } from '../geo';

export interface Size {
  width: number;
  height: number;
}

/** A bounding box in projected metres. */
export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** The part of the projection that a map view shows. */
export interface Viewport extends Size {
  center: PlanarPoint;
  metersPerPixel: number;
}

export const EMPTY_BOUNDS: Readonly<Bounds> = {
  minX: Infinity,
  minY: Infinity,
  maxX: -Infinity,
  maxY: -Infinity,
};

/** Keeps GPS jitter around one position from filling the map. */
const MIN_SPAN_M = 120;
/** Keeps the route clear of the scale bar and the north marker. */
const FIT_PADDING_PX = 44;

/** Grows `bounds` in place to contain the point. */
export function extendBounds(bounds: Bounds, { x, y }: PlanarPoint): void {
  if (x < bounds.minX) bounds.minX = x;
  if (x > bounds.maxX) bounds.maxX = x;
  if (y < bounds.minY) bounds.minY = y;
  if (y > bounds.maxY) bounds.maxY = y;
}

function computeFitScale(spanM: number, lengthPx: number): number {
  return Math.max(spanM, MIN_SPAN_M) / Math.max(lengthPx - 2 * FIT_PADDING_PX, lengthPx / 2);
}

/** Returns the viewport of `size` that shows all of `bounds`, with one scale on both axes. */
export function fitViewport({ minX, minY, maxX, maxY }: Bounds, { width, height }: Size): Viewport {
  const isEmpty = minX > maxX;
  return {
    width,
    height,
    center: isEmpty ? { x: 0, y: 0 } : { x: (minX + maxX) / 2, y: (minY + maxY) / 2 },
    metersPerPixel: Math.max(
      computeFitScale(maxX - minX, width),
      computeFitScale(maxY - minY, height),
    ),
  };
}

export function convertToPixels(point: PlanarPoint, viewport: Viewport): PlanarPoint {
  return {
    x: viewport.width / 2 + (point.x - viewport.center.x) / viewport.metersPerPixel,
    y: viewport.height / 2 + (point.y - viewport.center.y) / viewport.metersPerPixel,
  };
}
