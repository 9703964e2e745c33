import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import type { Coordinate } from '@/domain/geo';
import { LiveRoute } from '@/domain/map/live-route';
import { convertToPixels, extendBounds, fitViewport, type Size } from '@/domain/map/viewport';
import { listPositionedFlags, type RecordingSnapshot } from '@/domain/recording/recording';
import { computeCourseDeg } from '@/domain/track/course';
import { formatCount } from '@/domain/units';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useTheme } from '@/themes/theme-context';
import { spacing } from '@/themes/tokens';

import { MapCanvas, ROUTE_STROKE, ROUTE_WIDTH_PX } from './MapCanvas';
import { MapFlags } from './MapFlags';
import { PositionMarker, StartMarker } from './MapMarkers';
import { listOrnamentBoxes, MapOrnaments } from './MapOrnaments';

const ESTIMATED_SIZE = { width: 340, height: 220 };

interface LiveMapLayersProps {
  recording: RecordingSnapshot;
  position: Coordinate;
  size: Size;
}

function LiveMapLayers({ recording, position, size }: LiveMapLayersProps): ReactNode {
  const { colors } = useTheme();
  const [origin] = useState(position);
  const [route] = useState(() => new LiveRoute(origin));
  route.appendNewPoints(recording.points);

  const flags = listPositionedFlags(recording.flags);
  const bounds = { ...route.bounds };
  for (const coordinate of [position, ...flags])
    extendBounds(bounds, route.projectCoordinate(coordinate));
  const viewport = fitViewport(bounds, size);
  const originPx = convertToPixels({ x: 0, y: 0 }, viewport);
  const startVertex = route.getStartVertex();
  const startPx = startVertex && convertToPixels(startVertex, viewport);
  const positionPx = convertToPixels(route.projectCoordinate(position), viewport);
  // Labels ignore the growing route, which would make them change sides from one fix to the next.
  const obstacles = {
    reservedBoxes: listOrnamentBoxes(size),
    markers: startPx ? [startPx, positionPx] : [positionPx],
    lines: [],
  };

  return (
    <>
      <MapCanvas viewport={viewport}>
        {/* The path stays in metres, so a new viewport changes only its transform. */}
        <Path
          d={route.path}
          transform={`translate(${originPx.x.toFixed(1)} ${originPx.y.toFixed(1)}) scale(${1 / viewport.metersPerPixel})`}
          stroke={colors.accent}
          strokeWidth={ROUTE_WIDTH_PX * viewport.metersPerPixel}
          {...ROUTE_STROKE}
        />
        {startPx && <StartMarker {...startPx} />}
        <PositionMarker
          {...positionPx}
          courseDeg={recording.state === 'paused' ? null : computeCourseDeg(recording.points)}
        />
      </MapCanvas>
      <MapOrnaments metersPerPixel={viewport.metersPerPixel} />
      <MapFlags flags={flags} origin={origin} viewport={viewport} obstacles={obstacles} />
    </>
  );
}

/** Fills its parent with the route so far and the current position. */
export const LiveMap = memo(function LiveMap({
  recording,
}: {
  recording: RecordingSnapshot;
}): ReactNode {
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize(ESTIMATED_SIZE);
  const position = recording.position ?? recording.flags.at(-1)?.position;
  return (
    <View
      accessible
      role="img"
      aria-label={`Map of your route so far, with ${formatCount(recording.flags.length, 'flag')}`}
      onLayout={handleLayout}
      style={[styles.map, { backgroundColor: colors.mapBackground }]}
    >
      {position ? (
        <LiveMapLayers key={recording.id} recording={recording} position={position} size={size} />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center" style={styles.placeholder}>
          No position yet
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 110, justifyContent: 'center', overflow: 'hidden' },
  placeholder: { padding: spacing.sm },
});
