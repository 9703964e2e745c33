import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import type { Coordinate } from '@/domain/geo';
import { FORECAST_HOUR_COUNT, type Forecast } from '@/domain/weather/weather-report';

import { FORECAST_VARIABLES, parseForecastResponse } from './forecast-response';
import type { ProviderConfig } from './provider-config';

const PROVIDER_TIMEOUT_MS = 8000;

export function buildForecastUrl(
  { baseUrl, apiKey }: ProviderConfig,
  { lat, lon }: Coordinate,
): string {
  const query = new URLSearchParams({
    latitude: String(lat),
    longitude: String(lon),
    current: FORECAST_VARIABLES.join(','),
    hourly: FORECAST_VARIABLES.join(','),
    forecast_hours: String(FORECAST_HOUR_COUNT),
    wind_speed_unit: 'ms',
    timeformat: 'unixtime',
  });
  if (apiKey) query.set('apikey', apiKey);
  return `${baseUrl}/v1/forecast?${query.toString()}`;
}

async function fetchJson(url: string, signal: AbortSignal): Promise<unknown> {
  const response = await fetch(url, { signal });
  if (response.ok) return response.json();
  if (response.status === 429) {
    throw new HttpsError('resource-exhausted', 'The forecast provider returned status 429');
  }
  throw new Error(`Status ${response.status}: ${await response.text()}`);
}

/** @throws HttpsError whose message never contains the provider's URL, key or response. */
export async function fetchProviderForecast(
  config: ProviderConfig,
  coordinate: Coordinate,
  now: number,
): Promise<Forecast> {
  const signal = AbortSignal.timeout(PROVIDER_TIMEOUT_MS);
  try {
    const body = await fetchJson(buildForecastUrl(config, coordinate), signal);
    const { attribution } = config;
    return { ...coordinate, ...parseForecastResponse(body), fetchedAt: now, attribution };
  } catch (error) {
    logger.warn('The forecast request failed', { cause: String(error) });
    if (error instanceof HttpsError) throw error;
    throw signal.aborted
      ? new HttpsError('deadline-exceeded', `No forecast within ${PROVIDER_TIMEOUT_MS} ms`)
      : new HttpsError('unavailable', 'The forecast provider returned no valid forecast');
  }
}
