import type { PlanarPoint } from '../geo';

export interface Size {
  width: number;
  height: number;
}

/** An area in pixels, with `x` and `y` at its top left corner. */
export interface Rectangle extends PlanarPoint, Size {}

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

export function computeBounds(points: readonly PlanarPoint[]): Bounds {
  const bounds = { ...EMPTY_BOUNDS };
  for (const point of points) extendBounds(bounds, point);
  return bounds;
}

export function mergeBounds(first: Bounds, second: Bounds): Bounds {
  return {
    minX: Math.min(first.minX, second.minX),
    minY: Math.min(first.minY, second.minY),
    maxX: Math.max(first.maxX, second.maxX),
    maxY: Math.max(first.maxY, second.maxY),
  };
}

function computeFitScale(spanM: number, lengthPx: number, paddingPx: number): number {
  return Math.max(spanM, MIN_SPAN_M) / Math.max(lengthPx - 2 * paddingPx, lengthPx / 2);
}

/** Returns the viewport of `size` that shows all of `bounds`, with one scale on both axes. */
export function fitViewport(
  { minX, minY, maxX, maxY }: Bounds,
  { width, height }: Size,
  paddingPx = FIT_PADDING_PX,
): Viewport {
  const isEmpty = minX > maxX;
  return {
    width,
    height,
    center: isEmpty ? { x: 0, y: 0 } : { x: (minX + maxX) / 2, y: (minY + maxY) / 2 },
    metersPerPixel: Math.max(
      computeFitScale(maxX - minX, width, paddingPx),
      computeFitScale(maxY - minY, height, paddingPx),
    ),
  };
}

/** Returns the area that `viewport` shows, with `marginPx` more on every side. */
export function computeVisibleBounds(viewport: Viewport, marginPx: number): Bounds {
  const { x, y } = viewport.center;
  const halfWidthM = (viewport.width / 2 + marginPx) * viewport.metersPerPixel;
  const halfHeightM = (viewport.height / 2 + marginPx) * viewport.metersPerPixel;
  return {
    minX: x - halfWidthM,
    minY: y - halfHeightM,
    maxX: x + halfWidthM,
    maxY: y + halfHeightM,
  };
}

export function convertToPixels(point: PlanarPoint, viewport: Viewport): PlanarPoint {
  return {
    x: viewport.width / 2 + (point.x - viewport.center.x) / viewport.metersPerPixel,
    y: viewport.height / 2 + (point.y - viewport.center.y) / viewport.metersPerPixel,
  };
}
