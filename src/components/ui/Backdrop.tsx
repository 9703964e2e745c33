import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';

const GLOW_DIRECTIONS = [
  { start: { x: 0, y: 0 }, end: { x: 1, y: 0.5 }, locations: [0, 0.36] },
  { start: { x: 1, y: 0 }, end: { x: 0, y: 0.4 }, locations: [0, 0.36] },
  { start: { x: 0.5, y: 1 }, end: { x: 0.5, y: 0 }, locations: [0, 0.28] },
] as const;

/** Fills its parent with the theme's background colour and gradients. */
export const Backdrop = memo(function Backdrop(): ReactNode {
  const { colors, backdropGlows } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      {backdropGlows?.map((color, index) => (
        <LinearGradient
          key={color}
          colors={[color, applyOpacity(color, 0)]}
          style={StyleSheet.absoluteFill}
          {...GLOW_DIRECTIONS[index]}
        />
      ))}
    </View>
  );
});
