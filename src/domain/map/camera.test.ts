import {
  computeDrawingTransform,
  createViewport,
  isDrawingStale,
  panCamera,
  zoomCamera,
} from './camera';
import { convertToPixels } from './viewport';

const SIZE = { width: 400, height: 600 };
const CENTER_PX = { x: 200, y: 300 };
const FITTED_CAMERA = { x: 0, y: 0, metersPerPixel: 10 };
const FITTED_VIEWPORT = createViewport(FITTED_CAMERA, SIZE);

describe('zoomCamera', () => {
  it('keeps the projected point at focus fixed', () => {
    const camera = zoomCamera(FITTED_CAMERA, 4, { x: 300, y: 100 }, FITTED_VIEWPORT);

    expect(convertToPixels({ x: 1000, y: -2000 }, createViewport(camera, SIZE))).toEqual({
      x: 300,
      y: 100,
    });
  });

  it('does not zoom out beyond the whole route', () => {
    expect(zoomCamera(FITTED_CAMERA, 0.5, { x: 0, y: 0 }, FITTED_VIEWPORT)).toEqual(FITTED_CAMERA);
  });

  it('does not zoom in beyond 0.1 m a pixel', () => {
    expect(zoomCamera(FITTED_CAMERA, 1e6, CENTER_PX, FITTED_VIEWPORT).metersPerPixel).toBe(0.1);
  });
});

describe('panCamera', () => {
  it('moves the centre opposite to offsetPx', () => {
    expect(panCamera(FITTED_CAMERA, { x: 30, y: -20 }, FITTED_VIEWPORT)).toMatchObject({
      x: -300,
      y: 200,
    });
  });

  it('stops at the edge of the fitted area', () => {
    expect(panCamera(FITTED_CAMERA, { x: -9000, y: 9000 }, FITTED_VIEWPORT)).toMatchObject({
      x: 2000,
      y: -3000,
    });
  });
});

describe('computeDrawingTransform', () => {
  it('scales and moves a drawing to match the camera', () => {
    expect(computeDrawingTransform(FITTED_CAMERA, { x: 100, y: -50, metersPerPixel: 5 })).toEqual({
      translateX: -20,
      translateY: 10,
      scale: 2,
    });
  });
});

describe('isDrawingStale', () => {
  it.each([
    [{ translateX: 10, translateY: 10, scale: 1.1 }, false],
    [{ translateX: 0, translateY: 0, scale: 1.5 }, true],
    [{ translateX: 0, translateY: 0, scale: 0.7 }, true],
    [{ translateX: 0, translateY: -60, scale: 1 }, true],
  ])('for %j is %s', (transform, expected) => {
    expect(isDrawingStale(transform)).toBe(expected);
  });
});
