import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { MISSING_VALUE } from '@/domain/units';
import type { ColorName } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { fonts } from '@/themes/tokens';

export const UNIT_SIZE_RATIO = 0.38;
export const MIN_UNIT_FONT_SIZE = 14;

export interface QuantityTextProps {
  value: string;
  unit?: string;
  fontSize: number;
  color?: ColorName;
  maxFontScale?: number;
}

/** A number in the display font, followed by its unit in a smaller size. */
export function QuantityText({
  value,
  unit,
  fontSize,
  color = 'textPrimary',
  maxFontScale = 1.3,
}: QuantityTextProps): ReactNode {
  const { colors } = useTheme();
  const unitFontSize = Math.max(MIN_UNIT_FONT_SIZE, fontSize * UNIT_SIZE_RATIO);
  return (
    <Text
      numberOfLines={1}
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.value,
        { fontSize, color: colors[color] },
        value === MISSING_VALUE && styles.missingValue,
      ]}
    >
      {value}
      {unit !== undefined && (
        <Text
          style={[styles.unit, { fontSize: unitFontSize, color: colors.textSecondary }]}
        >{` ${unit}`}</Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  value: { fontFamily: fonts.display, fontVariant: ['tabular-nums'], includeFontPadding: false },
  // Without spacing, the two hyphens merge into one dash.
  missingValue: { letterSpacing: 2 },
  unit: { fontFamily: fonts.displayLight, letterSpacing: 0 },
});
