import { ORIGIN, START_TIME } from './test-data';

export const MINUTE_MS = 60_000;

const READING = { tempC: 18, windMps: 5, windDirDeg: 225, gustMps: 7.5, condition: 'overcast' };

/** Returns a WeatherReport of 48 hours. `hours` replaces fields of its first hourly readings. */
export function createReport({ fetchedAt = START_TIME, hours = [], current, ...overrides } = {}) {
  const firstTime = new Date(fetchedAt).setUTCMinutes(0, 0, 0);
  return {
    ...ORIGIN,
    fetchedAt,
    current: { ...READING, ...current },
    hourly: Array.from({ length: 48 }, (_, index) => ({
      ...READING,
      time: firstTime + index * 60 * MINUTE_MS,
      ...hours[index],
    })),
    attribution: 'Test data',
    sun: null,
    ...overrides,
  };
}

/** Returns a provider's response with two hours, from START_TIME. */
export function createProviderResponse({ current, hourly, units } = {}) {
  const startSec = START_TIME / 1000;
  const declaredUnits = {
    time: 'unixtime',
    temperature_2m: '°C',
    wind_speed_10m: 'm/s',
    wind_direction_10m: '°',
    wind_gusts_10m: 'm/s',
    weather_code: 'wmo code',
    ...units,
  };
  return {
    utc_offset_seconds: 0,
    current_units: declaredUnits,
    current: {
      time: startSec + 900,
      interval: 900,
      temperature_2m: 17.5,
      wind_speed_10m: 4,
      wind_direction_10m: 225,
      wind_gusts_10m: 7,
      weather_code: 2,
      ...current,
    },
    hourly_units: declaredUnits,
    hourly: {
      time: [startSec, startSec + 3600],
      temperature_2m: [17, 18],
      wind_speed_10m: [3.5, 5],
      wind_direction_10m: [220, 240],
      wind_gusts_10m: [6, 9],
      weather_code: [0, 61],
      ...hourly,
    },
  };
}
