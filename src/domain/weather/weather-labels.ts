import dayjs from 'dayjs';

import { getCompassPoint } from '../compass';
import { formatCount, joinQuantity } from '../units';
import {
  HOUR_MS,
  type WeatherCondition,
  type WeatherReading,
  type WindReading,
} from './weather-report';
import {
  formatTemperature,
  formatWindSpeed,
  type TemperatureUnit,
  type WindUnit,
} from './weather-units';
import { getWindDirectionDeg } from './wind-strength';

const CONDITION_LABELS: Record<WeatherCondition, string> = {
  clear: 'Clear',
  partlyCloudy: 'Partly cloudy',
  overcast: 'Overcast',
  fog: 'Fog',
  drizzle: 'Drizzle',
  rain: 'Rain',
  snow: 'Snow',
  showers: 'Showers',
  snowShowers: 'Snow showers',
  thunderstorm: 'Thunderstorm',
};

/** Returns `HH:mm` in the device's time zone. */
export function formatClockTime(time: number): string {
  return dayjs(time).format('HH:mm');
}

/** Returns `12:40`, or `12 Jun, 12:40` on another day, with the year when that differs too. */
export function formatReportTime(fetchedAt: number, now: number): string {
  const date = dayjs(fetchedAt);
  if (date.isSame(now, 'day')) return formatClockTime(fetchedAt);
  return date.format(date.isSame(now, 'year') ? 'D MMM, HH:mm' : 'D MMM YYYY, HH:mm');
}

/** Returns `45 minutes`, `3 hours` or `2 days`. */
export function formatReportAge(fetchedAt: number, now: number): string {
  const ageHours = Math.abs(now - fetchedAt) / HOUR_MS;
  if (ageHours >= 48) return formatCount(Math.round(ageHours / 24), 'day');
  if (ageHours >= 2) return formatCount(Math.round(ageHours), 'hour');
  return formatCount(Math.round(ageHours * 60), 'minute');
}

/** Returns `14 km/h from the southwest`. */
export function describeWind(wind: WindReading, windUnit: WindUnit): string {
  if (wind.windMps === null) return 'unknown';
  const speed = joinQuantity(formatWindSpeed(wind.windMps, windUnit));
  const directionDeg = getWindDirectionDeg(wind);
  return directionDeg === null ? speed : `${speed} from the ${getCompassPoint(directionDeg).name}`;
}

export function describeGusts({ gustMps }: WindReading, windUnit: WindUnit): string {
  if (gustMps === null) return 'No gust data';
  return `Gusts to ${joinQuantity(formatWindSpeed(gustMps, windUnit))}`;
}

/** Returns `18°C · Partly cloudy`. */
export function describeConditions(
  { tempC, condition }: WeatherReading,
  temperatureUnit: TemperatureUnit,
): string {
  const temperature = tempC === null ? null : formatTemperature(tempC, temperatureUnit);
  const parts = [
    temperature ? temperature.value + temperature.unit : 'No temperature',
    condition && CONDITION_LABELS[condition],
  ];
  return parts.filter(Boolean).join(' · ');
}

/** Returns the whole reading as one text, for screen readers. */
export function describeReading(
  reading: WeatherReading,
  { windUnit, temperatureUnit }: { windUnit: WindUnit; temperatureUnit: TemperatureUnit },
): string {
  return [
    `Wind ${describeWind(reading, windUnit)}`,
    describeGusts(reading, windUnit),
    describeConditions(reading, temperatureUnit),
  ].join('. ');
}
