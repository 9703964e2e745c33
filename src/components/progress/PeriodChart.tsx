import { tickStep } from 'd3-array';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { formatAxisLabel, formatPeriodDates } from '@/domain/progress/period-labels';
import type { PeriodTotals } from '@/domain/progress/period-totals';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useSettings } from '@/hooks/use-settings';
import { applyOpacity } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { fonts, radii } from '@/themes/tokens';

import { describeTotal, type ProgressMetric } from './progress-metrics';

const ESTIMATED_SIZE = { width: 330, height: 190 };
const Y_AXIS_WIDTH = 36;
const X_LABEL_WIDTH = 44;
const BAR_WIDTH_RATIO = 0.62;
const TARGET_SECTION_COUNT = 3;

interface BarsProps {
  values: number[];
  selectedIndex: number;
  /** Excludes the y-axis labels. */
  width: number;
}

function Bars({ values, selectedIndex, width }: BarsProps): ReactNode {
  const { colors } = useTheme();
  const { isShort } = useCompactLayout();
  const maxValue = Math.max(1, ...values);
  // Whole steps suit every metric, including the paddle count.
  const stepValue = Math.ceil(tickStep(0, maxValue, TARGET_SECTION_COUNT));
  const sectionCount = Math.ceil(maxValue / stepValue);
  const columnWidth = width / values.length;
  const gapWidth = columnWidth * (1 - BAR_WIDTH_RATIO);
  return (
    <BarChart
      data={values.map((value, index) => ({
        value,
        frontColor: applyOpacity(colors.accent, index === selectedIndex ? 1 : 0.5),
      }))}
      width={width - gapWidth}
      height={isShort ? 120 : 160}
      barWidth={columnWidth - gapWidth}
      barBorderTopLeftRadius={5}
      barBorderTopRightRadius={5}
      spacing={gapWidth}
      initialSpacing={0}
      endSpacing={0}
      maxValue={stepValue * sectionCount}
      noOfSections={sectionCount}
      rulesType="solid"
      rulesColor={colors.divider}
      xAxisColor={colors.border}
      yAxisThickness={0}
      yAxisLabelWidth={Y_AXIS_WIDTH + gapWidth / 2}
      yAxisTextStyle={[styles.yLabel, { color: colors.textSecondary }]}
      disablePress
      disableScroll
    />
  );
}

interface PeriodChartProps {
  periods: readonly PeriodTotals[];
  metric: ProgressMetric;
  selectedOffset: number;
  onSelect: (offset: number) => void;
}

/** Full-height columns over the bars take the presses, so that an empty period can be selected. */
export function PeriodChart({
  periods,
  metric,
  selectedOffset,
  onSelect,
}: PeriodChartProps): ReactNode {
  const { colors } = useTheme();
  const { distanceUnit } = useSettings();
  const [{ width }, handleLayout] = useLayoutSize(ESTIMATED_SIZE);
  const selectedIndex = periods.findIndex(({ offset }) => offset === selectedOffset);
  const selectedStyle = { backgroundColor: applyOpacity(colors.accent, 0.1) };

  return (
    <View onLayout={handleLayout}>
      <View aria-hidden style={styles.bars}>
        <Bars
          values={periods.map((period) => metric.getChartValue(period, distanceUnit))}
          selectedIndex={selectedIndex}
          width={width - Y_AXIS_WIDTH}
        />
      </View>
      <View role="radiogroup" aria-label={`${metric.label} chart`} style={styles.columns}>
        {periods.map((period, index) => (
          <Touchable
            key={period.offset}
            role="radio"
            aria-label={`${formatPeriodDates(period)}. ${describeTotal(metric, period, distanceUnit)}`}
            aria-checked={index === selectedIndex}
            onPress={() => onSelect(period.offset)}
            style={[styles.column, index === selectedIndex && selectedStyle]}
          >
            <AppText
              variant="small"
              color={index === selectedIndex ? 'accent' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.1}
              style={styles.xLabel}
            >
              {formatAxisLabel(period)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { pointerEvents: 'none' },
  yLabel: { fontFamily: fonts.displayLight, fontSize: 14 },
  columns: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: Y_AXIS_WIDTH,
    flexDirection: 'row',
  },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', borderRadius: radii.sm },
  // A label is wider than its column, and must not take the presses of its neighbours.
  xLabel: { width: X_LABEL_WIDTH, pointerEvents: 'none' },
});
