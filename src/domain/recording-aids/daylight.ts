import { least } from 'd3-array';

import type { Coordinate } from '../geo';
import { computeSunTimes } from '../sun-times';
import { formatHoursAndMinutes } from '../units';

const DAY_MS = 86_400_000;

type Daylight =
  { nextEvent: 'sunrise' | 'sunset'; remainingSec: number } | { nextEvent: null; isSunUp: boolean };

/** Returns the next sunrise or sunset at `position`, which can be on the next calendar day. */
export function computeDaylight(position: Coordinate, now: number): Daylight {
  const days = [now, now + DAY_MS].map((time) => computeSunTimes(position, time, 0));
  const upcomingEvents = days.flatMap((day) =>
    (['sunrise', 'sunset'] as const).flatMap((nextEvent) => {
      const eventTime = day[nextEvent];
      return eventTime !== null && eventTime > now
        ? [{ nextEvent, remainingSec: (eventTime - now) / 1000 }]
        : [];
    }),
  );
  return (
    least(upcomingEvents, (event) => event.remainingSec) ?? {
      nextEvent: null,
      isSunUp: days[1].polarPeriod === 'day',
    }
  );
}

export function formatDaylight(daylight: Daylight): string {
  if (daylight.nextEvent === null) return daylight.isSunUp ? 'No sunset today' : 'No sunrise today';
  const eventLabel = daylight.nextEvent === 'sunset' ? 'Sunset' : 'Sunrise';
  return `${eventLabel} in ${formatHoursAndMinutes(Math.max(60, daylight.remainingSec))}`;
}
