import { useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getCamera, panCamera, zoomCamera, type Camera } from '@/domain/map/camera';
import type { Viewport } from '@/domain/map/viewport';
import { durationsMs } from '@/themes/tokens';

const ZOOM_STEP = 2;
const ZOOM_TIMING = { duration: durationsMs.long };
const MAX_TAP_DISTANCE_PX = 24;

interface CameraControls {
  gesture: ComposedGesture;
  zoomIn: () => void;
  zoomOut: () => void;
  fitRoute: () => void;
}

export interface MapCamera extends CameraControls {
  /** Updated by gestures on the UI thread. */
  camera: SharedValue<Camera>;
  /** The camera that the map was last drawn for. */
  drawnCamera: Camera;
  redrawMap: (camera: Camera) => void;
}

function createCameraControls(
  camera: SharedValue<Camera>,
  fittedViewport: Viewport,
  redrawMap: (camera: Camera) => void,
): CameraControls {
  const requestRedraw = (): void => {
    'worklet';
    scheduleOnRN(redrawMap, camera.get());
  };
  const animateCamera = (target: Camera): void => {
    'worklet';
    camera.set(withTiming(target, ZOOM_TIMING, requestRedraw));
  };

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      camera.set(panCamera(camera.get(), { x: changeX, y: changeY }, fittedViewport));
    })
    .onEnd(requestRedraw);
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      camera.set(zoomCamera(camera.get(), scaleChange, { x: focalX, y: focalY }, fittedViewport));
    })
    .onEnd(requestRedraw);
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE_PX)
    .onStart(({ x, y }) => {
      animateCamera(zoomCamera(camera.get(), ZOOM_STEP, { x, y }, fittedViewport));
    });

  const zoomAtCenter = (factor: number): void => {
    const center = { x: fittedViewport.width / 2, y: fittedViewport.height / 2 };
    animateCamera(zoomCamera(camera.get(), factor, center, fittedViewport));
  };
  return {
    gesture: Gesture.Simultaneous(pan, pinch, doubleTap),
    zoomIn: () => zoomAtCenter(ZOOM_STEP),
    zoomOut: () => zoomAtCenter(1 / ZOOM_STEP),
    fitRoute: () => animateCamera(getCamera(fittedViewport)),
  };
}

/** A camera that starts at `fittedViewport` and responds to pan, pinch and double tap. */
export function useMapCamera(fittedViewport: Viewport): MapCamera {
  const camera = useSharedValue(getCamera(fittedViewport));
  const [drawnCamera, redrawMap] = useState(() => getCamera(fittedViewport));
  const controls = useMemo(
    () => createCameraControls(camera, fittedViewport, redrawMap),
    [camera, fittedViewport],
  );
  return { ...controls, camera, drawnCamera, redrawMap };
}
