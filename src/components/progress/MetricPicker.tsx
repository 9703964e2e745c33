import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Metric } from '@/components/ui/Metric';
import { Touchable } from '@/components/ui/Touchable';
import type { SessionTotals } from '@/domain/history/history-totals';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useSettings } from '@/hooks/use-settings';
import { applyOpacity, getTintColor } from '@/themes/theme';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

import { describeTotal, PROGRESS_METRICS, type ProgressMetric } from './progress-metrics';

interface MetricPickerProps {
  totals: SessionTotals;
  value: ProgressMetric;
  onChange: (metric: ProgressMetric) => void;
}

/** Shows every total of a period. Pressing one selects it for the chart. */
export function MetricPicker({ totals, value, onChange }: MetricPickerProps): ReactNode {
  const theme = useTheme();
  const { distanceUnit } = useSettings();
  const { isNarrow } = useCompactLayout();
  const unselectedStyle = { borderColor: theme.colors.divider };
  const selectedStyle = {
    backgroundColor: getTintColor(theme, 'accent'),
    borderColor: applyOpacity(theme.colors.accent, 0.7),
  };
  return (
    <View role="radiogroup" aria-label="Total to chart" style={styles.row}>
      {PROGRESS_METRICS.map((metric) => (
        <Touchable
          key={metric.label}
          role="radio"
          aria-label={describeTotal(metric, totals, distanceUnit)}
          aria-checked={metric === value}
          onPress={() => onChange(metric)}
          style={[styles.option, metric === value ? selectedStyle : unselectedStyle]}
        >
          <View aria-hidden>
            <Metric
              label={metric.label}
              {...metric.formatTotal(totals, distanceUnit)}
              fontSize={isNarrow ? 26 : 32}
              align="center"
            />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  option: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 1,
  },
});
