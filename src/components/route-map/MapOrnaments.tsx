import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { type AnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { computeScaleBar } from '@/domain/map/scale-bar';
import type { Rectangle, Size } from '@/domain/map/viewport';
import { useSettings } from '@/hooks/use-settings';
import { useTheme } from '@/themes/theme-context';
import { spacing } from '@/themes/tokens';

/** Returns the areas of the north marker and the scale bar, which flag labels avoid. */
export function listOrnamentBoxes({ width, height }: Size): Rectangle[] {
  return [
    { x: width - 40, y: 0, width: 40, height: 52 },
    { x: 0, y: height - 28, width: 160, height: 28 },
  ];
}

interface MapOrnamentsProps {
  metersPerPixel: number;
  /** Sets the bar's width during a zoom gesture. */
  barStyle?: AnimatedStyle<ViewStyle>;
}

/** The north marker and the scale bar. */
export function MapOrnaments({ metersPerPixel, barStyle }: MapOrnamentsProps): ReactNode {
  const { colors } = useTheme();
  const { lengthPx, label } = computeScaleBar(metersPerPixel, useSettings().distanceUnit);
  return (
    <>
      <View style={styles.north}>
        <Icon name="navigation" size={18} color="textSecondary" />
        <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1}>
          N
        </AppText>
      </View>
      <View testID="scale-bar" style={styles.scale}>
        <Animated.View
          style={[styles.bar, { width: lengthPx, borderColor: colors.textSecondary }, barStyle]}
        />
        <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1}>
          {label}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  north: {
    position: 'absolute',
    top: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  scale: {
    position: 'absolute',
    left: spacing.lg,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
