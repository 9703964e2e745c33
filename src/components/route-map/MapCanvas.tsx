import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { computeScaleBar } from '@/domain/map/scale-bar';
import { convertToPixels, type Viewport } from '@/domain/map/viewport';
import { useSettings } from '@/hooks/use-settings';
import { useTheme } from '@/themes/theme-context';

export const ROUTE_WIDTH_PX = 4.5;
export const ROUTE_STROKE = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

function buildGridPath(viewport: Viewport, spacingPx: number): string {
  const { width, height } = viewport;
  const origin = convertToPixels({ x: 0, y: 0 }, viewport);
  const columns = range(origin.x % spacingPx, width, spacingPx).map(
    (x) => `M${x.toFixed(1)} 0V${height}`,
  );
  const rows = range(origin.y % spacingPx, height, spacingPx).map(
    (y) => `M0 ${y.toFixed(1)}H${width}`,
  );
  return [...columns, ...rows].join('');
}

/** An SVG in pixel coordinates, with a grid whose cells are as long as the scale bar. */
export function MapCanvas({
  viewport,
  children,
}: {
  viewport: Viewport;
  children?: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  const { lengthPx } = computeScaleBar(viewport.metersPerPixel, useSettings().distanceUnit);
  return (
    <Svg width={viewport.width} height={viewport.height} style={StyleSheet.absoluteFill}>
      <Path
        d={buildGridPath(viewport, lengthPx)}
        stroke={colors.accent}
        strokeOpacity={0.11}
        fill="none"
      />
      {children}
    </Svg>
  );
}
