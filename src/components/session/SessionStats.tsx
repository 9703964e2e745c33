import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Metric } from '@/components/ui/Metric';
import { Surface } from '@/components/ui/Surface';
import type { Session } from '@/domain/session/session';
import { supportsStrokes } from '@/domain/session/strokes';
import { formatDistance, formatDuration, formatInteger, formatPace } from '@/domain/units';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useSettings } from '@/hooks/use-settings';
import { spacing } from '@/themes/tokens';

import { SourceBadge } from './SourceBadge';

const TEN_HOURS_SEC = 36_000;

export function SessionStats({ session }: { session: Session }): ReactNode {
  const { distanceUnit, paceUnit } = useSettings();
  const { isNarrow } = useCompactLayout();
  const { avgHr } = session;
  const strokeCount = supportsStrokes(session) ? session.strokeCount : null;
  const stats = [
    { label: 'Moving', value: formatDuration(session.movingSec) },
    { label: 'Elapsed', value: formatDuration(session.elapsedSec) },
    ...(strokeCount === null ? [] : [{ label: 'Strokes', value: formatInteger(strokeCount) }]),
    { label: 'Avg pace', ...formatPace(session.avgPaceSecPerKm, paceUnit) },
    { label: 'Best pace', ...formatPace(session.bestPaceSecPerKm, paceUnit) },
    ...(avgHr === null ? [] : [{ label: 'Avg heart', value: String(avgHr), unit: 'bpm' }]),
  ];
  const hasLongValues = paceUnit === 'per500m' || session.elapsedSec >= TEN_HOURS_SEC;
  const cellStyle =
    stats.length > 4 && !isNarrow && !hasLongValues ? styles.thirdCell : styles.halfCell;

  return (
    <Surface style={styles.card}>
      <View style={styles.headline}>
        <Metric
          label="Distance"
          {...formatDistance(session.distanceM, distanceUnit)}
          fontSize={56}
          style={styles.distance}
        />
        <SourceBadge source={session.source} />
      </View>
      <View style={styles.grid}>
        {stats.map((stat) => (
          <Metric key={stat.label} {...stat} fontSize={32} style={cellStyle} />
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  headline: { flexDirection: 'row', alignItems: 'flex-start' },
  distance: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', rowGap: spacing.md },
  halfCell: { width: '50%' },
  thirdCell: { width: '33.3%' },
});
