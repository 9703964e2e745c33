import type { DocumentReference } from 'firebase-admin/firestore';

import type { Coordinate } from '@/domain/geo';
import { parseJson } from '@/domain/json';
import { forecastSchema, type Forecast } from '@/domain/weather/weather-report';

import { firestore } from '../firebase-admin';

const CACHE_LIFETIME_MS = 10 * 60_000;

function getCacheDocument({ lat, lon }: Coordinate): DocumentReference {
  return firestore.collection('weatherCache').doc(`${lat},${lon}`);
}

/** Returns null when the entry for `coordinate` is absent, invalid or expired. */
export async function readCachedForecast(
  coordinate: Coordinate,
  now: number,
): Promise<Forecast | null> {
  const json: unknown = (await getCacheDocument(coordinate).get()).get('forecastJson');
  const forecast = typeof json === 'string' ? parseJson(json, forecastSchema) : undefined;
  return forecast && now - forecast.fetchedAt < CACHE_LIFETIME_MS ? forecast : null;
}

export async function writeCachedForecast(forecast: Forecast): Promise<void> {
  await getCacheDocument(forecast).set({
    // As one string, the hourly readings create no index entries of their own.
    forecastJson: JSON.stringify(forecast),
    // The field of the collection's time-to-live policy.
    expiresAt: new Date(forecast.fetchedAt + CACHE_LIFETIME_MS),
  });
}
