import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Cursor } from '@/components/charts/cursor';
import { CursorFollower } from '@/components/charts/CursorFollower';
import { createDotStyle } from '@/components/charts/dot-style';
import { THUMBNAIL_SIZE, type ThumbnailDrawing } from '@/domain/map/session-route';
import type { Tone } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { radii } from '@/themes/tokens';

import { ROUTE_STROKE } from './MapCanvas';

interface RouteThumbnailProps {
  drawing: ThumbnailDrawing;
  cursor: Cursor;
  tone: Tone;
}

/** Shows the cursor on the route beside a chart, where the map has scrolled out of view. */
export function RouteThumbnail({ drawing, cursor, tone }: RouteThumbnailProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.mapBackground }]}>
      <Svg {...THUMBNAIL_SIZE}>
        <Path d={drawing.path} stroke={colors.textSecondary} strokeWidth={1.5} {...ROUTE_STROKE} />
      </Svg>
      <CursorFollower
        cursor={cursor}
        positions={drawing.cursorPositions}
        style={[styles.dot, { backgroundColor: colors[tone], borderColor: colors.mapBackground }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...THUMBNAIL_SIZE, borderRadius: radii.md },
  dot: { ...createDotStyle(12), borderWidth: 2 },
});
