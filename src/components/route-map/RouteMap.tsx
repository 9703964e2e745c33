import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { createProjection } from '@/domain/geo';
import { buildBandPaths, type RouteGeometry } from '@/domain/map/route-geometry';
import { convertToPixels, extendBounds, fitViewport } from '@/domain/map/viewport';
import type { Flag } from '@/domain/session/session';
import { formatCount } from '@/domain/units';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useTheme } from '@/themes/theme-context';

import { MapCanvas, ROUTE_STROKE } from './MapCanvas';
import { MapFlags } from './MapFlags';
import { FinishMarker, StartMarker } from './MapMarkers';
import { MapOrnaments } from './MapOrnaments';

const ESTIMATED_WIDTH = 340;
const ROUTE_WIDTH_PX = 5;

interface RouteMapProps {
  geometry: RouteGeometry;
  flags: readonly Flag[];
  height: number;
}

/** A saved route in its pace bands, fitted to the view. */
export function RouteMap({ geometry, flags, height }: RouteMapProps): ReactNode {
  const { colors, paceBands } = useTheme();
  const [size, handleLayout] = useLayoutSize({ width: ESTIMATED_WIDTH, height });
  const viewport = useMemo(() => {
    const bounds = { ...geometry.bounds };
    for (const vertex of flags.map(createProjection(geometry.origin))) extendBounds(bounds, vertex);
    return fitViewport(bounds, size);
  }, [geometry, flags, size]);
  const bandPaths = useMemo(() => buildBandPaths(geometry, viewport), [geometry, viewport]);
  const { vertices } = geometry;

  return (
    <View
      accessible
      role="img"
      aria-label={`Map of the route, coloured by pace, with ${formatCount(flags.length, 'flag')}`}
      onLayout={handleLayout}
      style={{ height, backgroundColor: colors.mapBackground }}
    >
      <MapCanvas viewport={viewport}>
        {bandPaths.map(
          (path, bandIndex) =>
            path !== '' && (
              <Path
                key={bandIndex}
                testID={`pace-band-${bandIndex}`}
                d={path}
                stroke={paceBands[bandIndex]}
                strokeWidth={ROUTE_WIDTH_PX}
                {...ROUTE_STROKE}
              />
            ),
        )}
        <FinishMarker {...convertToPixels(vertices[vertices.length - 1], viewport)} />
        <StartMarker {...convertToPixels(vertices[0], viewport)} />
      </MapCanvas>
      <MapOrnaments metersPerPixel={viewport.metersPerPixel} />
      <MapFlags flags={flags} origin={geometry.origin} viewport={viewport} />
    </View>
  );
}
