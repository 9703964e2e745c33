import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { computeDistanceM, type Coordinate } from '@/domain/geo';
import { DISTANCE_UNIT_METERS, formatInteger } from '@/domain/units';
import { isNearby } from '@/domain/weather/report-cache';
import { formatReportAge } from '@/domain/weather/weather-labels';
import { HOUR_MS, type WeatherReport } from '@/domain/weather/weather-report';
import { useSettings } from '@/hooks/use-settings';

/** From this age, the "as of" badge alone is too easy to miss. */
const MIN_WARNING_AGE_MS = 3 * HOUR_MS;

interface ReportWarningsProps {
  report: WeatherReport;
  position: Coordinate | null;
  now: number;
}

/** Warns that `report` is for another location or a much earlier time. */
export function ReportWarnings({ report, position, now }: ReportWarningsProps): ReactNode {
  const { distanceUnit } = useSettings();
  const isOld = now - report.fetchedAt >= MIN_WARNING_AGE_MS;
  const distance =
    position && !isNearby(report, position)
      ? formatInteger(computeDistanceM(report, position) / DISTANCE_UNIT_METERS[distanceUnit])
      : null;
  if (!isOld && distance === null) return null;

  return (
    <ListGroup>
      {distance !== null && (
        <ListItem
          icon="map-marker-alert-outline"
          tone="warning"
          title={`Report from ${distance} ${distanceUnit} away`}
          subtitle="The weather here may differ."
        />
      )}
      {isOld && (
        <ListItem
          icon="clock-alert-outline"
          tone="warning"
          title={`Report from ${formatReportAge(report.fetchedAt, now)} ago`}
          subtitle="The wind may have changed."
        />
      )}
    </ListGroup>
  );
}
