import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Cursor } from '@/components/charts/cursor';
import { CursorFollower } from '@/components/charts/CursorFollower';
import { createDotStyle } from '@/components/charts/dot-style';
import { buildRouteDrawing } from '@/domain/map/route-geometry';
import type { SessionRoute } from '@/domain/map/session-route';
import { convertToPixels, type Size, type Viewport } from '@/domain/map/viewport';
import type { Session } from '@/domain/session/session';
import { formatCount } from '@/domain/units';
import { applyOpacity } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';

import { MapCanvas } from './MapCanvas';
import { MapFlags } from './MapFlags';
import { listOrnamentBoxes } from './MapOrnaments';
import { RouteLine } from './RouteLine';

/** The area in which MapWindArrow positions itself. */
const WIND_ARROW_BOX = { x: 0, y: 0, width: 120, height: 44 };

/** What the map of a saved session shows, at any size and zoom. */
export interface MapContent extends Pick<Session, 'flags' | 'wind'> {
  route: SessionRoute;
  highlightedFlagId: string | null;
  cursor: Cursor;
}

interface RouteLayersProps {
  content: MapContent;
  viewport: Viewport;
  /** The area that buttons cover in the bottom right corner. */
  controlsSize: Size;
}

export function describeMap({ flags }: MapContent): string {
  return `Map of the route, coloured by pace, with ${formatCount(flags.length, 'flag')}`;
}

/** The layers that pan and zoom: the grid, the route, the flags and the cursor. */
export const RouteLayers = memo(function RouteLayers({
  content: { route, flags, wind, highlightedFlagId, cursor },
  viewport,
  controlsSize,
}: RouteLayersProps): ReactNode {
  const { colors } = useTheme();
  const drawing = useMemo(() => buildRouteDrawing(route, viewport), [route, viewport]);
  const controlsBox = {
    ...controlsSize,
    x: viewport.width - controlsSize.width,
    y: viewport.height - controlsSize.height,
  };
  const obstacles = {
    reservedBoxes: [...listOrnamentBoxes(viewport), controlsBox, ...(wind ? [WIND_ARROW_BOX] : [])],
    markers: [drawing.start, drawing.finish],
    lines: drawing.lines,
  };
  const cursorColors = {
    backgroundColor: colors.textPrimary,
    boxShadow: `0 0 0 7px ${applyOpacity(colors.textPrimary, 0.25)}`,
  };
  return (
    <>
      <MapCanvas viewport={viewport}>
        <RouteLine drawing={drawing} />
      </MapCanvas>
      <MapFlags
        flags={flags}
        origin={route.origin}
        viewport={viewport}
        obstacles={obstacles}
        highlightedFlagId={highlightedFlagId}
      />
      <CursorFollower
        testID="map-cursor"
        cursor={cursor}
        positions={route.cursorVertices.map((vertex) => convertToPixels(vertex, viewport))}
        style={[styles.cursor, cursorColors]}
      />
    </>
  );
});

const styles = StyleSheet.create({
  cursor: createDotStyle(13),
});
