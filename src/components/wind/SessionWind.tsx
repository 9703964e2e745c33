import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { ListRow } from '@/components/ui/ListRow';
import { QuantityText } from '@/components/ui/QuantityText';
import type { TrackPoint } from '@/domain/series/series';
import type { Wind } from '@/domain/session/session';
import { formatDistance, formatPace, joinQuantity } from '@/domain/units';
import { describeGusts, describeWind } from '@/domain/weather/weather-labels';
import { getWindDirectionDeg } from '@/domain/weather/wind-strength';
import { computeWindPaces, type WindPace, type WindSector } from '@/domain/wind/wind-paces';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useSettings } from '@/hooks/use-settings';
import { spacing } from '@/themes/tokens';

import { getWindTone } from './wind-tone';

const SECTOR_LABELS: Record<WindSector, string> = {
  into: 'Into the wind',
  across: 'Across the wind',
  with: 'With the wind',
};

function PaceRow({ sector, distanceM, paceSecPerKm }: WindPace): ReactNode {
  const { distanceUnit, paceUnit } = useSettings();
  const { isNarrow } = useCompactLayout();
  const distance = joinQuantity(formatDistance(distanceM, distanceUnit, 1));
  const pace = formatPace(paceSecPerKm, paceUnit);
  return (
    <ListRow
      accessible
      aria-label={`${SECTOR_LABELS[sector]}: ${joinQuantity(pace)} over ${distance}`}
      style={styles.row}
    >
      <View style={isNarrow ? styles.stackedLabels : styles.labels}>
        <AppText>{SECTOR_LABELS[sector]}</AppText>
        <AppText variant="caption" color="textSecondary">
          {distance}
        </AppText>
      </View>
      <QuantityText {...pace} fontSize={24} />
    </ListRow>
  );
}

interface SessionWindProps {
  wind: Wind;
  /** Empty while the series load. */
  points: readonly TrackPoint[];
}

/** The forecast wind of a session, and the average pace into, across and with it. */
export function SessionWind({ wind, points }: SessionWindProps): ReactNode {
  const { windUnit } = useSettings();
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
      {paces.map((pace) => (
        <PaceRow key={pace.sector} {...pace} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48 },
  labels: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  stackedLabels: { flex: 1 },
});
