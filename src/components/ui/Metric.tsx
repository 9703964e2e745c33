import type { ReactNode } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { useLayoutSize } from '@/hooks/use-layout-size';

import { AppText } from './AppText';
import {
  MIN_UNIT_FONT_SIZE,
  QuantityText,
  UNIT_SIZE_RATIO,
  type QuantityTextProps,
} from './QuantityText';

/** Advance widths in the display font, rounded up. */
const CHARACTER_WIDTH_EM = 0.5;
const SEPARATOR_WIDTH_EM = 0.27;

interface MetricProps extends Omit<QuantityTextProps, 'maxFontScale'> {
  label: string;
  align?: 'center';
  style?: StyleProp<ViewStyle>;
}

function estimateWidthEm(text: string): number {
  const separatorCount = text.match(/[:., ]/g)?.length ?? 0;
  return separatorCount * SEPARATOR_WIDTH_EM + (text.length - separatorCount) * CHARACTER_WIDTH_EM;
}

function computeMaxFontSize(width: number, value: string, unit?: string): number {
  const valueEm = estimateWidthEm(value);
  const unitEm = unit === undefined ? 0 : estimateWidthEm(` ${unit}`);
  return Math.min(
    width / (valueEm + unitEm * UNIT_SIZE_RATIO),
    (width - unitEm * MIN_UNIT_FONT_SIZE) / valueEm,
  );
}

/** A labelled number that shrinks from `fontSize` to fit. The parent must set its width. */
export function Metric({
  label,
  value,
  unit,
  fontSize,
  color,
  align,
  style,
}: MetricProps): ReactNode {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [{ width }, handleLayout] = useLayoutSize({ width: windowWidth, height: fontSize });
  const fittedFontSize = Math.min(fontSize * fontScale, computeMaxFontSize(width, value, unit));
  return (
    <View
      accessible
      aria-label={[`${label}:`, value, unit].join(' ').trim()}
      onLayout={handleLayout}
      style={[{ alignItems: align }, style]}
    >
      <QuantityText
        value={value}
        unit={unit}
        fontSize={Math.floor(fittedFontSize)}
        color={color}
        maxFontScale={1}
      />
      <AppText variant="label" color="textSecondary" align={align} maxFontSizeMultiplier={1.3}>
        {label}
      </AppText>
    </View>
  );
}
