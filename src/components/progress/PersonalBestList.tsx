import { router } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { QuantityText } from '@/components/ui/QuantityText';
import { Section } from '@/components/ui/Section';
import { Surface } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import { formatBestCategory, formatBestTime } from '@/domain/progress/personal-best-labels';
import {
  listPersonalBests,
  type BestCategory,
  type CategoryResult,
} from '@/domain/progress/personal-bests';
import type { PaddleType, Session } from '@/domain/session/session';
import { getLocalStart, PADDLE_TYPE_LABELS } from '@/domain/session/session-labels';
import { computePace } from '@/domain/track/pace';
import {
  formatDistance,
  formatHoursAndMinutes,
  formatPace,
  joinQuantity,
  MISSING_VALUE,
} from '@/domain/units';
import { useSettings } from '@/hooks/use-settings';
import { spacing } from '@/themes/tokens';

interface ResultCardProps {
  category: BestCategory;
  result: CategoryResult;
}

function ResultCard({ category, result: { session, value } }: ResultCardProps): ReactNode {
  const { distanceUnit, paceUnit } = useSettings();
  const title = formatBestCategory(category);
  const date = getLocalStart(session).format('D MMM YYYY');
  const isLongest = category === 'longest';
  const quantity = isLongest
    ? formatDistance(session.distanceM, distanceUnit)
    : { value: formatBestTime(value), unit: '' };
  const detail = isLongest
    ? formatHoursAndMinutes(session.movingSec)
    : joinQuantity(formatPace(computePace(value, category), paceUnit));

  return (
    <Touchable
      aria-label={`${PADDLE_TYPE_LABELS[session.type]}, ${title}: ${joinQuantity(quantity).trim()}, ${date}`}
      onPress={() => router.navigate(`/session/${session.id}`)}
      style={styles.cell}
    >
      <Surface style={styles.card}>
        <View style={styles.titleRow}>
          <Icon name="trophy" size={16} color="personalBest" />
          <AppText variant="captionStrong" color="personalBest" style={styles.title}>
            {title}
          </AppText>
          <Icon name="chevron-right" size={18} color="textSecondary" />
        </View>
        <QuantityText {...quantity} fontSize={32} maxFontScale={1} />
        <AppText variant="captionStrong">{detail}</AppText>
        <AppText variant="caption" color="textSecondary">
          {date}
        </AppText>
      </Surface>
    </Touchable>
  );
}

function NoResultCard({ category }: { category: BestCategory }): ReactNode {
  const title = formatBestCategory(category);
  return (
    <View accessible aria-label={`${title}: not paddled yet`} style={styles.cell}>
      <Surface style={styles.card}>
        <View style={styles.titleRow}>
          <Icon name="trophy-outline" size={16} color="textSecondary" />
          <AppText variant="captionStrong" color="textSecondary">
            {title}
          </AppText>
        </View>
        <QuantityText value={MISSING_VALUE} fontSize={32} color="textSecondary" maxFontScale={1} />
        <AppText variant="caption" color="textSecondary">
          Not paddled yet
        </AppText>
      </Surface>
    </View>
  );
}

interface PersonalBestListProps {
  sessions: readonly Session[];
  type: PaddleType;
}

export function PersonalBestList({ sessions, type }: PersonalBestListProps): ReactNode {
  const bests = useMemo(() => listPersonalBests(sessions, type), [sessions, type]);
  return (
    <Section title={`${PADDLE_TYPE_LABELS[type]} personal bests`}>
      <View style={styles.grid}>
        {bests.map(({ category, result }) =>
          result ? (
            <ResultCard key={category} category={category} result={result} />
          ) : (
            <NoResultCard key={category} category={category} />
          ),
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1, paddingVertical: spacing.md, paddingRight: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flex: 1 },
});
