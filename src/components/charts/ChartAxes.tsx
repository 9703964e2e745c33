import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AXIS_INSET_PX } from '@/domain/charts/chart-layout';
import { formatDuration, joinQuantity } from '@/domain/units';
import { fonts, spacing, textStyles } from '@/themes/tokens';

import type { ChartDefinition } from './chart-definitions';

interface ChartAxesProps {
  chart: ChartDefinition;
  durationSec: number;
  /** The plot. */
  children: ReactNode;
}

function AxisLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="small" color="textSecondary" maxFontSizeMultiplier={1.1} style={styles.label}>
      {text}
    </AppText>
  );
}

function describeChart({ title, series, formatValue }: ChartDefinition): string {
  const [lowest, highest] = [series.minValue, series.maxValue].map(formatValue).map(joinQuantity);
  return `${title} chart, from ${lowest} to ${highest}`;
}

/** Puts the value axis to the left of a plot and the time axis below it. */
export function ChartAxes({ chart, durationSec, children }: ChartAxesProps): ReactNode {
  const { axis, formatValue } = chart;
  return (
    <View accessible role="img" aria-label={describeChart(chart)} style={styles.chart}>
      <View style={styles.valueAxis}>
        <View style={styles.valueLabels}>
          <AxisLabel text={formatValue(axis.topValue).value} />
          <AxisLabel text={formatValue(axis.bottomValue).value} />
        </View>
        <View style={styles.timeAxis} />
      </View>
      <View style={styles.fill}>
        {children}
        <View style={styles.timeAxis}>
          <View style={styles.fill}>
            <AxisLabel text={formatDuration(0)} />
          </View>
          <AxisLabel text={formatDuration(durationSec / 2)} />
          <View style={styles.lastTimeLabel}>
            <AxisLabel text={formatDuration(durationSec)} />
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.xs },
  // One width for every chart keeps their cursors in line.
  valueAxis: { minWidth: 38 },
  valueLabels: {
    flex: 1,
    justifyContent: 'space-between',
    paddingVertical: AXIS_INSET_PX - textStyles.small.lineHeight / 2,
  },
  fill: { flex: 1 },
  timeAxis: { height: 20, flexDirection: 'row', alignItems: 'flex-end' },
  lastTimeLabel: { flex: 1, alignItems: 'flex-end' },
  label: { fontFamily: fonts.text },
});
