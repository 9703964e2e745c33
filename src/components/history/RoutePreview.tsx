import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { ROUTE_PREVIEW_SIZE } from '@/domain/track/route-preview';
import { applyOpacity } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { radii } from '@/themes/tokens';

const MARGIN = 22;
const VIEW_BOX_SIZE = ROUTE_PREVIEW_SIZE + 2 * MARGIN;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`;

export function RoutePreview({ path, size }: { path: string; size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: applyOpacity(colors.accent, 0.08) },
      ]}
    >
      {path === '' ? (
        <Icon name="map-marker-off-outline" color="textSecondary" />
      ) : (
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Path
            d={path}
            fill="none"
            stroke={colors.accent}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radii.md, alignItems: 'center', justifyContent: 'center' },
});
