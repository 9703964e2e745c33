import { useMemo, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MapWindArrow } from '@/components/wind/MapWindArrow';
import { computeMapBounds } from '@/domain/map/route-geometry';
import { fitViewport } from '@/domain/map/viewport';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useTheme } from '@/themes/theme-context';
import { spacing } from '@/themes/tokens';

import { computeControlsSize, MapControls } from './MapControls';
import { MapOrnaments } from './MapOrnaments';
import { describeMap, RouteLayers, type MapContent } from './RouteLayers';

const CONTROLS_SIZE = computeControlsSize(1);
/** The screen's padding and the card's border. A correct estimate saves drawing the route twice. */
const ESTIMATED_MARGIN = spacing.lg + 1;

interface RouteMapProps {
  content: MapContent;
  height: number;
  onExpand: () => void;
}

/** A saved route, fitted to the view. */
export function RouteMap({ content, height, onExpand }: RouteMapProps): ReactNode {
  const { colors } = useTheme();
  const estimatedWidth = useWindowDimensions().width - 2 * ESTIMATED_MARGIN;
  const [size, handleLayout] = useLayoutSize({ width: estimatedWidth, height });
  const { route, flags, wind } = content;
  const viewport = useMemo(
    () => fitViewport(computeMapBounds(route, flags), size),
    [route, flags, size],
  );

  return (
    <View onLayout={handleLayout} style={{ height, backgroundColor: colors.mapBackground }}>
      <Pressable role="img" aria-label={describeMap(content)} onPress={onExpand} style={styles.map}>
        <RouteLayers content={content} viewport={viewport} controlsSize={CONTROLS_SIZE} />
        <MapOrnaments metersPerPixel={viewport.metersPerPixel} />
      </Pressable>
      {wind && <MapWindArrow wind={wind} />}
      <MapControls
        controls={[{ icon: 'arrow-expand', label: 'Open full-screen map', onPress: onExpand }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
