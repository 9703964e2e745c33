import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { formatCount } from '@/domain/units';
import { isSunUp } from '@/domain/weather/daylight-outlook';
import { listUpcomingHours, type WeatherReport } from '@/domain/weather/weather-report';
import { WIND_UNIT_LABELS } from '@/domain/weather/weather-units';
import { useSettings } from '@/hooks/use-settings';

import { HourlyRow } from './HourlyRow';

const ROW_COUNT = 24;
/** With a lower full scale, a light breeze would fill the bars. */
const MIN_FULL_SCALE_MPS = 11;

export function HourlyForecast({ report, now }: { report: WeatherReport; now: number }): ReactNode {
  const { windUnit } = useSettings();
  const hours = listUpcomingHours(report, now, ROW_COUNT);
  if (hours.length === 0) return null;

  const speedsMps = hours.flatMap(({ windMps, gustMps }) => [windMps ?? 0, gustMps ?? 0]);
  const fullScaleMps = Math.max(MIN_FULL_SCALE_MPS, ...speedsMps);
  return (
    <Section
      title={`Next ${formatCount(hours.length, 'hour')}`}
      detail={`wind / gusts, ${WIND_UNIT_LABELS[windUnit]}`}
    >
      <ListGroup>
        {hours.map((hour) => (
          <HourlyRow
            key={hour.time}
            hour={hour}
            isDaytime={isSunUp(report, hour.time)}
            fullScaleMps={fullScaleMps}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
