import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Metric } from '@/components/ui/Metric';
import type { RecordingSnapshot } from '@/domain/recording/recording';
import { formatDistance, formatDuration, formatPace } from '@/domain/units';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useSettings } from '@/hooks/use-settings';
import { useTheme } from '@/themes/theme-context';
import { spacing } from '@/themes/tokens';

interface LiveMetricsProps {
  recording: RecordingSnapshot;
  elapsedSec: number;
  /** False hides the current pace, which would be out of date. */
  isMoving: boolean;
}

export function LiveMetrics({ recording, elapsedSec, isMoving }: LiveMetricsProps): ReactNode {
  const { colors } = useTheme();
  const { distanceUnit, paceUnit } = useSettings();
  const { isShort } = useCompactLayout();
  const currentPace = {
    label: 'Current pace',
    ...formatPace(isMoving ? recording.currentPaceSecPerKm : null, paceUnit),
  };
  const averagePace = { label: 'Avg pace', ...formatPace(recording.avgPaceSecPerKm, paceUnit) };
  const cellProps = { align: 'center', fontSize: isShort ? 46 : 60, style: styles.cell } as const;

  const totalsRow = (
    <View style={styles.row}>
      <Metric label="Elapsed" value={formatDuration(elapsedSec)} {...cellProps} />
      <Metric
        label="Distance"
        {...formatDistance(recording.distanceM, distanceUnit)}
        {...cellProps}
      />
    </View>
  );

  if (isShort || !isMoving) {
    return (
      <View style={styles.metrics}>
        <View style={styles.row}>
          <Metric {...currentPace} {...cellProps} />
          <Metric {...averagePace} {...cellProps} />
        </View>
        {totalsRow}
      </View>
    );
  }
  return (
    <View style={styles.metrics}>
      <Metric {...currentPace} align="center" fontSize={104} />
      <View style={[styles.divider, { backgroundColor: colors.border }]} />
      {totalsRow}
      <Metric {...averagePace} align="center" fontSize={40} />
    </View>
  );
}

const styles = StyleSheet.create({
  metrics: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  cell: { flex: 1 },
  divider: { height: 1, marginTop: spacing.xs },
});
