import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { QuantityText } from '@/components/ui/QuantityText';
import { Surface } from '@/components/ui/Surface';
import { computeWeekTotals } from '@/domain/history/history-totals';
import type { Session } from '@/domain/session/session';
import { formatCount, formatDistance, formatHoursAndMinutes } from '@/domain/units';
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
  const caption =
    week.sessionCount === 0
      ? 'No paddles so far'
      : `${formatCount(week.sessionCount, 'paddle')} · ${formatHoursAndMinutes(week.movingSec)}`;

  return (
    <Surface>
      <AppText variant="label" color="textSecondary">
        This week
      </AppText>
      <View style={styles.body}>
        <View style={styles.totals}>
          <QuantityText
            {...formatDistance(week.distanceM, distanceUnit, 1)}
            fontSize={isNarrow ? 46 : 56}
            maxFontScale={1}
          />
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        </View>
        <WeekBars week={week} />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  totals: { flex: 1.25 },
});
