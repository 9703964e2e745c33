import { onCall, type CallableOptions } from 'firebase-functions/https';
import { z } from 'zod';

import { coordinateSchema, utcOffsetSchema } from '@/domain/session/session';
import { computeSunTimes, type SunTimes } from '@/domain/sun-times';
import { roundCoordinate, type Forecast } from '@/domain/weather/weather-report';

import { parseRequest } from '../callable-request';
import { readCachedForecast, writeCachedForecast } from './forecast-cache';
import { fetchProviderForecast } from './forecast-provider';
import { readProviderConfig } from './provider-config';
import { consumeInstanceQuota, consumeProviderQuota } from './quotas';

/** Both functions accept callers who are signed out, so these options bound their cost. */
const PUBLIC_FUNCTION_OPTIONS: CallableOptions<unknown> = {
  maxInstances: 2,
  concurrency: 20,
  memory: '256MiB',
  timeoutSeconds: 20,
};

const sunTimesRequestSchema = coordinateSchema.extend({
  time: z.int().min(0).max(Date.UTC(2100, 0)),
  utcOffsetMin: utcOffsetSchema,
});

export const getForecast = onCall(PUBLIC_FUNCTION_OPTIONS, async (request): Promise<Forecast> => {
  const coordinate = roundCoordinate(parseRequest(request, coordinateSchema));
  const config = readProviderConfig(process.env);
  const now = Date.now();

  consumeInstanceQuota(now);
  const cachedForecast = await readCachedForecast(coordinate, now);
  if (cachedForecast) return cachedForecast;

  await consumeProviderQuota(now);
  const forecast = await fetchProviderForecast(config, coordinate, now);
  await writeCachedForecast(forecast);
  return forecast;
});

export const getSunTimes = onCall(PUBLIC_FUNCTION_OPTIONS, (request): SunTimes => {
  const { time, utcOffsetMin, ...coordinate } = parseRequest(request, sunTimesRequestSchema);
  return computeSunTimes(roundCoordinate(coordinate), time, utcOffsetMin);
});
