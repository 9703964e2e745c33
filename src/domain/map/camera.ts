import { clampValue } from '../clamp';
import type { PlanarPoint } from '../geo';
import type { Size, Viewport } from './viewport';

// Gestures call the worklets in this file on the UI thread.

/** Closer than this, the map would show only GPS noise. */
const MIN_METERS_PER_PIXEL = 0.1;
/** During a gesture, the map is redrawn when its drawing is scaled or moved beyond these limits. */
const MAX_DRAWING_SCALE = 1.25;
const MAX_DRAWING_OFFSET_PX = 40;

/** The centre and scale of a viewport. It is flat, so that it animates as one value. */
export type Camera = { x: number; y: number; metersPerPixel: number };

/** A scale about the view's centre, followed by a translation in pixels. */
interface DrawingTransform {
  translateX: number;
  translateY: number;
  scale: number;
}

export function getCamera({ center, metersPerPixel }: Viewport): Camera {
  return { x: center.x, y: center.y, metersPerPixel };
}

export function createViewport({ x, y, metersPerPixel }: Camera, size: Size): Viewport {
  return { width: size.width, height: size.height, center: { x, y }, metersPerPixel };
}

/** Moves the map by `offsetPx`. The centre stays in the area that `fittedViewport` shows. */
export function panCamera(camera: Camera, offsetPx: PlanarPoint, fittedViewport: Viewport): Camera {
  'worklet';
  const { metersPerPixel } = camera;
  const { center } = fittedViewport;
  const halfWidthM = (fittedViewport.width * fittedViewport.metersPerPixel) / 2;
  const halfHeightM = (fittedViewport.height * fittedViewport.metersPerPixel) / 2;
  const x = camera.x - offsetPx.x * metersPerPixel;
  const y = camera.y - offsetPx.y * metersPerPixel;
  return {
    x: clampValue(x, center.x - halfWidthM, center.x + halfWidthM),
    y: clampValue(y, center.y - halfHeightM, center.y + halfHeightM),
    metersPerPixel,
  };
}

/** Magnifies by `factor` about the pixel `focus`. It zooms out no further than `fittedViewport`. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focus: PlanarPoint,
  fittedViewport: Viewport,
): Camera {
  'worklet';
  const metersPerPixel = clampValue(
    camera.metersPerPixel / factor,
    MIN_METERS_PER_PIXEL,
    fittedViewport.metersPerPixel,
  );
  const appliedFactor = camera.metersPerPixel / metersPerPixel;
  const offsetPx = {
    x: (focus.x - fittedViewport.width / 2) * (1 - appliedFactor),
    y: (focus.y - fittedViewport.height / 2) * (1 - appliedFactor),
  };
  return panCamera({ x: camera.x, y: camera.y, metersPerPixel }, offsetPx, fittedViewport);
}

/** Returns the transform that makes a drawing made for `drawnCamera` match `camera`. */
export function computeDrawingTransform(drawnCamera: Camera, camera: Camera): DrawingTransform {
  'worklet';
  return {
    translateX: (drawnCamera.x - camera.x) / camera.metersPerPixel,
    translateY: (drawnCamera.y - camera.y) / camera.metersPerPixel,
    scale: drawnCamera.metersPerPixel / camera.metersPerPixel,
  };
}

export function isDrawingStale({ translateX, translateY, scale }: DrawingTransform): boolean {
  'worklet';
  return (
    Math.max(scale, 1 / scale) > MAX_DRAWING_SCALE ||
    Math.hypot(translateX, translateY) > MAX_DRAWING_OFFSET_PX
  );
}
