import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { Metric } from '@/components/ui/Metric';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Surface } from '@/components/ui/Surface';
import { computeSessionTotals } from '@/domain/history/history-totals';
import { formatDistance, formatInteger } from '@/domain/units';
import { useSessions } from '@/hooks/use-sessions';
import { useSettings } from '@/hooks/use-settings';
import { useTheme } from '@/themes/theme-context';
import { spacing } from '@/themes/tokens';

import type { SyncSummary } from './use-sync-summary';

const METRIC_FONT_SIZE = 44;

function BackupTotals(): ReactNode {
  const { colors } = useTheme();
  const syncedSessions = useSessions().filter(({ syncState }) => syncState !== 'local');
  const { distanceM } = computeSessionTotals(syncedSessions);
  const distance = formatDistance(distanceM, useSettings().distanceUnit, 1);
  return (
    <View style={[styles.totals, { borderTopColor: colors.divider }]}>
      <Metric
        label="Backed up"
        value={formatInteger(syncedSessions.length)}
        unit={syncedSessions.length === 1 ? 'paddle' : 'paddles'}
        fontSize={METRIC_FONT_SIZE}
        style={styles.column}
      />
      <Metric label="Distance" {...distance} fontSize={METRIC_FONT_SIZE} style={styles.column} />
    </View>
  );
}

export function SyncCard({ summary }: { summary: SyncSummary }): ReactNode {
  const { icon, tone, title, detail, progress } = summary;
  return (
    <Surface style={styles.card}>
      <View accessible aria-live="polite" style={styles.statusRow}>
        <IconBadge icon={icon} tone={tone} size={52} />
        <View style={styles.column}>
          <AppText variant="subheading">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </View>
      </View>
      {progress && <ProgressBar label={title} {...progress} />}
      <BackupTotals />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1 },
  totals: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.md, borderTopWidth: 1 },
});
