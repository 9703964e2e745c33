import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { ListRow } from '@/components/ui/ListRow';
import { Metric } from '@/components/ui/Metric';
import type { SunTimes } from '@/domain/sun-times';
import {
  listSunEvents,
  POLAR_OUTLOOKS,
  type SunEventName,
} from '@/domain/weather/daylight-outlook';
import { formatClockTime } from '@/domain/weather/weather-labels';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { spacing } from '@/themes/tokens';

const EVENT_LABELS: Record<SunEventName, string> = {
  civilBegin: 'First light',
  sunrise: 'Sunrise',
  sunset: 'Sunset',
  civilEnd: 'Last light',
};
const NARROW_EVENT_LABELS = { ...EVENT_LABELS, civilBegin: 'Dawn', civilEnd: 'Dusk' };

/** Shows the events that occur on the day, in time order. High latitudes have fewer than four. */
export function SunTimesCard({ sunTimes }: { sunTimes: SunTimes }): ReactNode {
  const { isNarrow } = useCompactLayout();
  const labels = isNarrow ? NARROW_EVENT_LABELS : EVENT_LABELS;
  const events = listSunEvents(sunTimes);
  return (
    <ListGroup>
      {sunTimes.polarPeriod === 'day' && (
        <ListItem icon="weather-sunny" tone="warning" {...POLAR_OUTLOOKS.day} />
      )}
      {sunTimes.polarPeriod === 'night' && (
        <ListItem icon="weather-night" {...POLAR_OUTLOOKS.night} />
      )}
      {events.length > 0 && (
        <ListRow style={styles.row}>
          {events.map(({ name, time }) => (
            <Metric
              key={name}
              label={labels[name]}
              value={formatClockTime(time)}
              fontSize={isNarrow ? 24 : 28}
              align="center"
              style={styles.event}
            />
          ))}
        </ListRow>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  event: { flex: 1 },
});
