import { sort } from 'd3-array';
import { getPosition } from 'suncalc';

import type { Coordinate } from '../geo';
import { computeSunTimes, type SunTimes } from '../sun-times';
import { formatClockTime } from './weather-labels';
import { HOUR_MS } from './weather-report';

const SUN_EVENT_NAMES = ['civilBegin', 'sunrise', 'sunset', 'civilEnd'] as const;

export type SunEventName = (typeof SUN_EVENT_NAMES)[number];

interface SunEvent {
  name: SunEventName;
  time: number;
}

interface DaylightOutlook {
  title: string;
  subtitle?: string;
}

export const POLAR_OUTLOOKS: Record<'day' | 'night', DaylightOutlook> = {
  day: { title: 'Midnight sun', subtitle: 'The sun doesn’t set today' },
  night: { title: 'Polar night', subtitle: 'The sun doesn’t rise today' },
};

const EVENT_PREFIXES: Record<SunEventName, string> = {
  civilBegin: 'Dark until',
  sunrise: 'Sunrise at',
  sunset: 'Sunset at',
  civilEnd: 'Light until',
};

export function isSunUp({ lat, lon }: Coordinate, time: number): boolean {
  return getPosition(new Date(time), lat, lon).altitude > 0;
}

/** Returns the events that occur, in time order. */
export function listSunEvents(sunTimes: SunTimes): SunEvent[] {
  const events = SUN_EVENT_NAMES.flatMap((name) => {
    const time = sunTimes[name];
    return time === null ? [] : [{ name, time }];
  });
  return sort(events, (event) => event.time);
}

function describeFirstEvent(
  events: readonly SunEvent[],
  names: readonly SunEventName[],
): string | undefined {
  const event = events.find(({ name }) => names.includes(name));
  return event && `${EVENT_PREFIXES[event.name]} ${formatClockTime(event.time)}`;
}

/** Describes the next sunset, or the next sunrise once it is dark. Either can be tomorrow's. */
export function describeDaylight(
  position: Coordinate,
  now: number,
  utcOffsetMin: number,
): DaylightOutlook {
  const today = computeSunTimes(position, now, utcOffsetMin);
  if (today.polarPeriod) return POLAR_OUTLOOKS[today.polarPeriod];

  const tomorrow = computeSunTimes(position, now + 24 * HOUR_MS, utcOffsetMin);
  const events = [today, tomorrow].flatMap(listSunEvents).filter(({ time }) => time > now);
  const isDusk = events.at(0)?.name === 'civilEnd';
  const title = isDusk ? 'The sun has set' : describeFirstEvent(events, ['sunrise', 'sunset']);
  return {
    title: title ?? 'No sunrise or sunset tomorrow',
    subtitle: describeFirstEvent(events, ['civilBegin', 'civilEnd']),
  };
}
