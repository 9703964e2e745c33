import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { ListRow } from '@/components/ui/ListRow';
import { Metric } from '@/components/ui/Metric';
import type { TrackPoint } from '@/domain/series/series';
import type { Wind } from '@/domain/session/session';
import { formatDistance, formatPace, joinQuantity } from '@/domain/units';
import { describeGusts, describeWind } from '@/domain/weather/weather-labels';
import { getWindDirectionDeg } from '@/domain/weather/wind-strength';
import { computeWindPaces, type WindSector } from '@/domain/wind/wind-paces';
import { useSettings } from '@/hooks/use-settings';
import { spacing } from '@/themes/tokens';

import { getWindTone } from './wind-tone';

const SECTOR_LABELS: Record<WindSector, string> = {
  into: 'Into it',
  across: 'Across it',
  with: 'With it',
};

interface SessionWindProps {
  wind: Wind;
  /** Empty while the series load. */
  points: readonly TrackPoint[];
}

/** The forecast wind of a session, and the average pace into, across and with it. */
export function SessionWind({ wind, points }: SessionWindProps): ReactNode {
  const { distanceUnit, paceUnit, windUnit } = useSettings();
  const directionDeg = getWindDirectionDeg(wind);
  const paces = useMemo(
    () => (directionDeg === null ? [] : computeWindPaces(points, directionDeg)),
    [points, directionDeg],
  );
  return (
    <ListGroup>
      <ListItem
        icon="weather-windy"
        tone={getWindTone(wind)}
        title={`Wind ${describeWind(wind, windUnit)}`}
        subtitle={`${describeGusts(wind, windUnit)} · forecast`}
      />
      {paces.length > 0 && (
        <ListRow style={styles.row}>
          {paces.map(({ sector, distanceM, paceSecPerKm }) => (
            <View key={sector} style={styles.sector}>
              <Metric
                label={SECTOR_LABELS[sector]}
                {...formatPace(paceSecPerKm, paceUnit)}
                fontSize={28}
              />
              <AppText variant="caption" color="textSecondary">
                {joinQuantity(formatDistance(distanceM, distanceUnit, 1))}
              </AppText>
            </View>
          ))}
        </ListRow>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end', gap: spacing.sm, paddingVertical: spacing.md },
  sector: { flex: 1 },
});
