import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SourceBadge } from '@/components/session/SourceBadge';
import { AppText } from '@/components/ui/AppText';
import { Icon, PADDLE_TYPE_ICONS } from '@/components/ui/Icon';
import { QuantityText } from '@/components/ui/QuantityText';
import { Surface } from '@/components/ui/Surface';
import { Touchable } from '@/components/ui/Touchable';
import type { Session } from '@/domain/session/session';
import { getLocalStart, PADDLE_TYPE_LABELS, SOURCE_LABELS } from '@/domain/session/session-labels';
import { formatDistance, formatDuration, formatPace, joinQuantity } from '@/domain/units';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useSettings } from '@/hooks/use-settings';
import { spacing } from '@/themes/tokens';

import { RoutePreview } from './RoutePreview';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];
/** More characters than this fit on the row only in the smaller font size. */
const MAX_REGULAR_CHARACTER_COUNT = 24;

interface SessionRowProps {
  session: Session;
  onPress: (session: Session) => void;
  onDelete: (session: Session) => void;
}

export const SessionRow = memo(function SessionRow({
  session,
  onPress,
  onDelete,
}: SessionRowProps): ReactNode {
  const { distanceUnit, paceUnit } = useSettings();
  const { isNarrow } = useCompactLayout();
  const typeLabel = PADDLE_TYPE_LABELS[session.type];
  const date = getLocalStart(session).format('ddd D MMM');
  const distance = formatDistance(session.distanceM, distanceUnit);
  const duration = formatDuration(session.movingSec);
  const pace = formatPace(session.avgPaceSecPerKm, paceUnit);
  const quantities = [joinQuantity(distance), duration, joinQuantity(pace)];
  const hasLongValues = quantities.join('').length > MAX_REGULAR_CHARACTER_COUNT;
  const textSize = { fontSize: (isNarrow ? 22 : 26) - (hasLongValues ? 5 : 0), maxFontScale: 1 };

  const heading = (
    <View style={styles.heading}>
      <Icon name={PADDLE_TYPE_ICONS[session.type]} size={20} color="accent" />
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.3}>
        {typeLabel}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.3}
        style={styles.grow}
      >
        {date}
      </AppText>
      <SourceBadge source={session.source} />
    </View>
  );

  return (
    <Touchable
      aria-label={[typeLabel, date, ...quantities, SOURCE_LABELS[session.source]].join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => onDelete(session)}
      onPress={() => onPress(session)}
    >
      <Surface style={styles.card}>
        {isNarrow && heading}
        <View style={styles.body}>
          <RoutePreview path={session.routePreview} size={isNarrow ? 44 : 60} />
          <View style={styles.details}>
            {!isNarrow && heading}
            <View style={styles.quantities}>
              <QuantityText {...distance} {...textSize} />
              <QuantityText value={duration} {...textSize} />
              <QuantityText {...pace} {...textSize} />
            </View>
          </View>
        </View>
      </Surface>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.sm },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  details: { flex: 1, gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  grow: { flex: 1 },
  quantities: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingRight: spacing.xs,
  },
});
