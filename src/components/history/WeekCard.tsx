import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { QuantityText } from '@/components/ui/QuantityText';
import { Surface } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { computeWeekTotals } from '@/domain/history/history-totals';
import type { Session } from '@/domain/session/session';
import { formatCount, formatDistance, formatHoursAndMinutes, joinQuantity } from '@/domain/units';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSettings } from '@/hooks/use-settings';
import { spacing } from '@/themes/tokens';

import { WeekBars } from './WeekBars';

const DATE_CHECK_INTERVAL_MS = 60_000;

export function WeekCard({ sessions }: { sessions: readonly Session[] }): ReactNode {
  const { distanceUnit } = useSettings();
  const { isNarrow } = useCompactLayout();
  const now = useCurrentTime(DATE_CHECK_INTERVAL_MS);
  const week = useMemo(() => computeWeekTotals(sessions, now), [sessions, now]);
  const distance = formatDistance(week.distanceM, distanceUnit, 1);
  const caption =
    week.sessionCount === 0
      ? 'No paddles so far'
      : `${formatCount(week.sessionCount, 'paddle')} · ${formatHoursAndMinutes(week.movingSec)}`;

  return (
    <Touchable
      aria-label={`Progress. This week: ${joinQuantity(distance)}, ${caption}`}
      onPress={() => router.navigate('/progress')}
    >
      <Surface>
        <View style={styles.header}>
          <AppText variant="label" color="textSecondary" style={styles.title}>
            This week
          </AppText>
          <AppText variant="captionStrong" color="accent">
            Progress
          </AppText>
          <Icon name="chevron-right" size={18} color="accent" />
        </View>
        <View style={styles.body}>
          <View style={styles.totals}>
            <QuantityText {...distance} fontSize={isNarrow ? 46 : 56} maxFontScale={1} />
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          </View>
          <WeekBars week={week} />
        </View>
      </Surface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  body: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  totals: { flex: 1.25 },
});
