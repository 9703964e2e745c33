import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Timeline } from '@/domain/charts/timeline';
import { joinQuantity } from '@/domain/units';
import { spacing } from '@/themes/tokens';

import type { ChartDefinition } from './chart-definitions';
import { ChartAxes } from './ChartAxes';
import { ChartPlot } from './ChartPlot';
import { ChartReadout } from './ChartReadout';
import type { Cursor } from './cursor';

interface ChartProps {
  chart: ChartDefinition;
  timeline: Timeline;
  cursor: Cursor;
  plotHeight: number;
  /** Shown to the right of the title and the readout. */
  accessory?: ReactNode;
}

export function Chart({ chart, timeline, cursor, plotHeight, accessory }: ChartProps): ReactNode {
  return (
    <View style={styles.chart}>
      <View style={styles.header}>
        <View style={styles.summary}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong" role="heading">
              {chart.title}
            </AppText>
            {chart.average !== null && (
              <AppText variant="caption" color="textSecondary">
                {`avg ${joinQuantity(chart.formatValue(chart.average))}`}
              </AppText>
            )}
          </View>
          <ChartReadout chart={chart} timeline={timeline} cursor={cursor} />
        </View>
        {accessory}
      </View>
      <ChartAxes chart={chart} durationSec={timeline.durationSec}>
        <ChartPlot chart={chart} timeline={timeline} cursor={cursor} height={plotHeight} />
      </ChartAxes>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.xs },
  header: { flexDirection: 'row', gap: spacing.xs },
  summary: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
