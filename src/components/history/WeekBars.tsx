import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { WeekTotals } from '@/domain/history/history-totals';
import { useTheme } from '@/themes/theme-context';
import { radii, spacing } from '@/themes/tokens';

const DAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const MAX_BAR_HEIGHT = 46;
const MIN_BAR_HEIGHT = 5;

/** Distance by weekday. Screen readers skip it, because the card states the totals. */
export function WeekBars({ week }: { week: WeekTotals }): ReactNode {
  const { colors } = useTheme();
  const maxDistanceM = Math.max(1, ...week.dailyDistancesM);
  return (
    <View aria-hidden style={styles.chart}>
      {week.dailyDistancesM.map((distanceM, dayIndex) => {
        const height = Math.max(MIN_BAR_HEIGHT, (distanceM / maxDistanceM) * MAX_BAR_HEIGHT);
        const backgroundColor = distanceM > 0 ? colors.accent : colors.border;
        return (
          <View key={dayIndex} style={styles.day}>
            <View style={[styles.bar, { height, backgroundColor }]} />
            <AppText
              variant="small"
              color={dayIndex === week.todayIndex ? 'accent' : 'textSecondary'}
              maxFontSizeMultiplier={1.1}
            >
              {DAY_INITIALS[dayIndex]}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flex: 1, flexDirection: 'row', alignItems: 'flex-end' },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  bar: { width: '64%', borderRadius: radii.pill },
});
