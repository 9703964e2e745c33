import { range } from 'd3-array';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Coordinate } from '@/domain/geo';
import { computeSunTimes, type SunTimes } from '@/domain/sun-times';
import {
  FORECAST_HOUR_COUNT,
  HOUR_MS,
  type Forecast,
  type WeatherCondition,
  type WeatherReading,
} from '@/domain/weather/weather-report';
import { WIND_UNIT_MPS } from '@/domain/weather/weather-units';
import { WeatherNotConfiguredError, type WeatherSource } from '@/services/weather/weather-source';

import type { FakeEnvironment } from './fake-environment';

export const FORECAST_MODES = [
  'complete',
  'missingValues',
  'noResponse',
  'error',
  'notConfigured',
] as const;
export const SUN_MODES = ['complete', 'polarDay', 'polarNight', 'noResponse', 'error'] as const;

interface FakeWeatherModes {
  forecast: (typeof FORECAST_MODES)[number];
  sun: (typeof SUN_MODES)[number];
}

export interface FakeWeatherSource extends WeatherSource {
  /** Selects the outcome of later requests. */
  modes: StoreApi<FakeWeatherModes>;
  /** The argument of each `fetchForecast` call. */
  forecastRequests: Coordinate[];
}

const JUNE_SOLSTICE = Date.UTC(2026, 5, 21);
const DECEMBER_SOLSTICE = Date.UTC(2026, 11, 21);

type Row = [windKmh: number, gustKmh: number, dirDeg: number, tempC: number, WeatherCondition];

/** One row for each hour, from 00:00 and again from 12:00 UTC. */
const HOURLY_ROWS: readonly Row[] = [
  [14, 24, 225, 18, 'partlyCloudy'],
  [16, 27, 230, 19, 'partlyCloudy'],
  [20, 33, 240, 19, 'overcast'],
  [25, 40, 250, 17, 'showers'],
  [22, 35, 260, 16, 'rain'],
  [16, 26, 265, 16, 'overcast'],
  [11, 18, 270, 16, 'clear'],
  [8, 13, 270, 15, 'clear'],
  [6, 10, 260, 14, 'clear'],
  [7, 12, 245, 14, 'clear'],
  [10, 17, 235, 16, 'partlyCloudy'],
  [14, 24, 225, 18, 'partlyCloudy'],
];

const MISSING_READING: WeatherReading = {
  tempC: null,
  windMps: null,
  windDirDeg: null,
  gustMps: null,
  condition: null,
};

/** With `hasMissingValues`, every third hour has no values. */
function getReading(time: number, hasMissingValues: boolean): WeatherReading {
  const rowIndex = Math.floor(time / HOUR_MS) % HOURLY_ROWS.length;
  if (hasMissingValues && rowIndex % 3 === 2) return MISSING_READING;
  const [windKmh, gustKmh, windDirDeg, tempC, condition] = HOURLY_ROWS[rowIndex];
  const [windMps, gustMps] = [windKmh, gustKmh].map((speedKmh) => speedKmh * WIND_UNIT_MPS.kmh);
  return { tempC, windMps, windDirDeg, gustMps, condition };
}

function createForecast(coordinate: Coordinate, now: number, hasMissingValues: boolean): Forecast {
  const times = range(FORECAST_HOUR_COUNT).map((index) => now - (now % HOUR_MS) + index * HOUR_MS);
  return {
    ...coordinate,
    fetchedAt: now,
    current: getReading(now, hasMissingValues),
    hourly: times.map((time) => ({ time, ...getReading(time, hasMissingValues) })),
    attribution: 'Sample forecast data',
  };
}

export function createFakeWeatherSource({
  clock,
  connectivity,
}: FakeEnvironment): FakeWeatherSource {
  const modes = createStore<FakeWeatherModes>(() => ({ forecast: 'complete', sun: 'complete' }));
  const forecastRequests: Coordinate[] = [];

  const simulateRequest = async (mode: FakeWeatherModes['forecast' | 'sun']): Promise<void> => {
    if (!connectivity.isOnline()) throw new Error('The device is offline');
    if (mode === 'error') throw new Error('The mode is "error"');
    if (mode === 'notConfigured') throw new WeatherNotConfiguredError('The provider URL is unset');
    if (mode === 'noResponse') await new Promise(() => undefined);
  };

  return {
    modes,
    forecastRequests,

    async fetchForecast(coordinate) {
      const mode = modes.getState().forecast;
      forecastRequests.push(coordinate);
      await simulateRequest(mode);
      return createForecast(coordinate, clock.getTime(), mode === 'missingValues');
    },

    async fetchSunTimes(coordinate, time, utcOffsetMin): Promise<SunTimes> {
      const mode = modes.getState().sun;
      await simulateRequest(mode);
      const arctic = { lat: 70, lon: coordinate.lon };
      if (mode === 'polarDay') return computeSunTimes(arctic, JUNE_SOLSTICE, utcOffsetMin);
      if (mode === 'polarNight') return computeSunTimes(arctic, DECEMBER_SOLSTICE, utcOffsetMin);
      return computeSunTimes(coordinate, time, utcOffsetMin);
    },
  };
}
