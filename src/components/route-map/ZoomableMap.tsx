import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MapWindArrow } from '@/components/wind/MapWindArrow';
import { computeDrawingTransform, createViewport, isDrawingStale } from '@/domain/map/camera';
import { computeMapBounds } from '@/domain/map/route-geometry';
import { computeScaleBar } from '@/domain/map/scale-bar';
import { fitViewport, type Size } from '@/domain/map/viewport';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useSettings } from '@/hooks/use-settings';
import { useTheme } from '@/themes/theme-context';

import { computeControlsSize, MapControls } from './MapControls';
import { MapOrnaments } from './MapOrnaments';
import { describeMap, RouteLayers, type MapContent } from './RouteLayers';
import { useMapCamera, type MapCamera } from './use-map-camera';

const CONTROLS_SIZE = computeControlsSize(3);
const UNMEASURED_SIZE = { width: 0, height: 0 };

interface MeasuredMapProps {
  content: MapContent;
  size: Size;
}

/** One drawing of the map. A transform aligns it with `camera` until the next one replaces it. */
function MapDrawing({
  content,
  size,
  mapCamera: { camera, drawnCamera, redrawMap },
}: MeasuredMapProps & { mapCamera: MapCamera }): ReactNode {
  const viewport = useMemo(() => createViewport(drawnCamera, size), [drawnCamera, size]);
  const { lengthPx } = computeScaleBar(drawnCamera.metersPerPixel, useSettings().distanceUnit);

  const layerStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = computeDrawingTransform(drawnCamera, camera.get());
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });
  const barStyle = useAnimatedStyle(() => ({
    width: lengthPx * computeDrawingTransform(drawnCamera, camera.get()).scale,
  }));
  useAnimatedReaction(
    () => isDrawingStale(computeDrawingTransform(drawnCamera, camera.get())),
    (isStale, wasStale) => {
      if (isStale && !wasStale) scheduleOnRN(redrawMap, camera.get());
    },
  );

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, styles.layer, layerStyle]}>
        <RouteLayers content={content} viewport={viewport} controlsSize={CONTROLS_SIZE} />
      </Animated.View>
      <MapOrnaments metersPerPixel={drawnCamera.metersPerPixel} barStyle={barStyle} />
    </>
  );
}

function MeasuredMap({ content, size }: MeasuredMapProps): ReactNode {
  const { route, flags, wind } = content;
  const fittedViewport = useMemo(
    () => fitViewport(computeMapBounds(route, flags), size),
    [route, flags, size],
  );
  const mapCamera = useMapCamera(fittedViewport);
  return (
    <>
      <GestureDetector gesture={mapCamera.gesture}>
        <View accessible role="img" aria-label={describeMap(content)} style={styles.map}>
          {/* The key replaces a drawing and its transform in one frame, so the map does not jump. */}
          <MapDrawing
            key={JSON.stringify(mapCamera.drawnCamera)}
            content={content}
            size={size}
            mapCamera={mapCamera}
          />
        </View>
      </GestureDetector>
      {wind && <MapWindArrow wind={wind} />}
      <MapControls
        controls={[
          { icon: 'plus', label: 'Zoom in', onPress: mapCamera.zoomIn },
          { icon: 'minus', label: 'Zoom out', onPress: mapCamera.zoomOut },
          {
            icon: 'fit-to-screen-outline',
            label: 'Show the whole route',
            onPress: mapCamera.fitRoute,
          },
        ]}
      />
    </>
  );
}

/** Fills its parent with a map that pans and zooms. */
export function ZoomableMap({ content }: { content: MapContent }): ReactNode {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize(UNMEASURED_SIZE);
  return (
    <View
      testID="zoomable-map"
      onLayout={handleLayout}
      style={[styles.map, { backgroundColor: colors.mapBackground }]}
    >
      {size !== UNMEASURED_SIZE && (
        <MeasuredMap key={JSON.stringify(size)} content={content} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden' },
  layer: { pointerEvents: 'none' },
});
