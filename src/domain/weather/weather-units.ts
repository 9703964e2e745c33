import type { Settings } from '../settings';
import { DISTANCE_UNIT_METERS, MISSING_VALUE, type Quantity } from '../units';

export type WindUnit = Settings['windUnit'];
export type TemperatureUnit = Settings['temperatureUnit'];

const METERS_PER_NAUTICAL_MILE = 1852;

export const WIND_UNIT_MPS: Record<WindUnit, number> = {
  kmh: DISTANCE_UNIT_METERS.km / 3600,
  mph: DISTANCE_UNIT_METERS.mi / 3600,
  knots: METERS_PER_NAUTICAL_MILE / 3600,
  mps: 1,
};

export const WIND_UNIT_LABELS: Record<WindUnit, string> = {
  kmh: 'km/h',
  mph: 'mph',
  knots: 'knots',
  mps: 'm/s',
};

export const TEMPERATURE_UNIT_LABELS: Record<TemperatureUnit, string> = {
  celsius: '°C',
  fahrenheit: '°F',
};

/** Metres per second have one fractional digit. Other units are whole numbers. */
export function formatWindSpeed(speedMps: number | null, windUnit: WindUnit): Quantity {
  const unit = WIND_UNIT_LABELS[windUnit];
  if (speedMps === null) return { value: MISSING_VALUE, unit };
  const value = (speedMps / WIND_UNIT_MPS[windUnit]).toFixed(windUnit === 'mps' ? 1 : 0);
  return { value, unit: windUnit === 'knots' && value === '1' ? 'knot' : unit };
}

export function formatTemperature(tempC: number, temperatureUnit: TemperatureUnit): Quantity {
  const degrees = temperatureUnit === 'celsius' ? tempC : tempC * 1.8 + 32;
  // toFixed(0) would return "-0" just below zero.
  return { value: String(Math.round(degrees)), unit: TEMPERATURE_UNIT_LABELS[temperatureUnit] };
}
