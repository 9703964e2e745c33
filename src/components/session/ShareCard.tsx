import { useMemo, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { RouteLine } from '@/components/route-map/RouteLine';
import { AppText } from '@/components/ui/AppText';
import { Backdrop } from '@/components/ui/Backdrop';
import { Icon, PADDLE_TYPE_ICONS } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { QuantityText } from '@/components/ui/QuantityText';
import { buildRouteDrawing, type RouteGeometry } from '@/domain/map/route-geometry';
import { fitViewport } from '@/domain/map/viewport';
import type { Session } from '@/domain/session/session';
import { formatSessionTitle, getLocalStart } from '@/domain/session/session-labels';
import { formatDistance, formatDuration, formatPace } from '@/domain/units';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { useSettings } from '@/hooks/use-settings';
import { darkTheme } from '@/themes/theme';
import { ThemeContext } from '@/themes/theme-context';
import { spacing } from '@/themes/tokens';

import { WakelineMark } from './WakelineMark';

/** In points. A 3× screen captures it as 1080 × 1350 pixels. */
export const SHARE_CARD_SIZE = { width: 360, height: 450 };
const ESTIMATED_ROUTE_SIZE = { width: 312, height: 220 };
const ROUTE_PADDING_PX = 12;

interface ShareCardProps {
  session: Session;
  route: RouteGeometry | null;
  ref: Ref<View>;
}

function RoutePicture({ route }: { route: RouteGeometry }): ReactNode {
  const [size, handleLayout] = useLayoutSize(ESTIMATED_ROUTE_SIZE);
  const drawing = useMemo(
    () => buildRouteDrawing(route, fitViewport(route.bounds, size, ROUTE_PADDING_PX)),
    [route, size],
  );
  return (
    <View onLayout={handleLayout} style={StyleSheet.absoluteFill}>
      <Svg {...size}>
        <RouteLine drawing={drawing} />
      </Svg>
    </View>
  );
}

function HeadlineStats({ session }: { session: Session }): ReactNode {
  const { distanceUnit, paceUnit } = useSettings();
  const stats = [
    { label: 'Distance', ...formatDistance(session.distanceM, distanceUnit) },
    { label: 'Moving', value: formatDuration(session.movingSec) },
    { label: 'Avg pace', ...formatPace(session.avgPaceSecPerKm, paceUnit) },
  ];
  return (
    <View style={styles.row}>
      {stats.map(({ label, ...quantity }) => (
        <View key={label}>
          <QuantityText {...quantity} fontSize={29} maxFontScale={1} />
          <AppText variant="label" color="textSecondary" allowFontScaling={false}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** The image that is shared. It is the same in both themes and at every text size. */
export function ShareCard({ session, route, ref }: ShareCardProps): ReactNode {
  const typeIcon = PADDLE_TYPE_ICONS[session.type];
  return (
    <ThemeContext value={darkTheme}>
      <View ref={ref} collapsable={false} testID="share-card" style={styles.card}>
        <Backdrop />
        <View style={styles.row}>
          <View>
            <AppText variant="heading" allowFontScaling={false}>
              {formatSessionTitle(session)}
            </AppText>
            <AppText variant="caption" color="textSecondary" allowFontScaling={false}>
              {getLocalStart(session).format('dddd D MMMM YYYY')}
            </AppText>
          </View>
          <IconBadge icon={typeIcon} size={44} />
        </View>
        <View style={styles.picture}>
          {route ? (
            <RoutePicture route={route} />
          ) : (
            <Icon name={typeIcon} size={120} color="accent" />
          )}
        </View>
        <HeadlineStats session={session} />
        <View style={styles.brand}>
          <WakelineMark size={28} />
          <AppText variant="subheading" allowFontScaling={false}>
            Wakeline
          </AppText>
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { ...SHARE_CARD_SIZE, gap: spacing.md, padding: 20, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  picture: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: darkTheme.colors.border,
  },
});
