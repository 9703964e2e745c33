import { z } from 'zod';

import type { Coordinate } from '../geo';
import { quantizeValue } from '../series/series';
import { coordinateSchema } from '../session/session';
import { sunTimesSchema } from '../sun-times';

export const HOUR_MS = 3_600_000;
export const FORECAST_HOUR_COUNT = 48;

/** 0.01 degrees of latitude is 1.1 km. */
const COORDINATE_STEPS_PER_DEGREE = 100;

const conditionSchema = z.enum([
  'clear',
  'partlyCloudy',
  'overcast',
  'fog',
  'drizzle',
  'rain',
  'snow',
  'showers',
  'snowShowers',
  'thunderstorm',
]);

/** A value is null when the provider has none. */
const readingSchema = z.object({
  tempC: z.number().nullable(),
  windMps: z.number().nonnegative().nullable(),
  /** The direction that the wind comes from. */
  windDirDeg: z.number().min(0).max(360).nullable(),
  gustMps: z.number().nonnegative().nullable(),
  condition: conditionSchema.nullable(),
});

const hourlyReadingSchema = readingSchema.extend({ time: z.int() });

/** Times are epoch milliseconds. */
export const forecastSchema = coordinateSchema.extend({
  fetchedAt: z.int(),
  current: readingSchema,
  /** In ascending order, from the hour that contains `fetchedAt`. */
  hourly: z.array(hourlyReadingSchema).min(1).max(FORECAST_HOUR_COUNT),
  /** The credit that the provider's licence requires beside its data. */
  attribution: z.string(),
});

export const weatherReportSchema = forecastSchema.extend({
  /** Null when the separate request for sun times failed. */
  sun: sunTimesSchema.nullable(),
});

export type WeatherCondition = z.infer<typeof conditionSchema>;
export type WeatherReading = z.infer<typeof readingSchema>;
export type WindReading = Pick<WeatherReading, 'windMps' | 'windDirDeg' | 'gustMps'>;
export type HourlyReading = z.infer<typeof hourlyReadingSchema>;
export type Forecast = z.infer<typeof forecastSchema>;
export type WeatherReport = z.infer<typeof weatherReportSchema>;

/** Rounds to about 1 km, which hides the exact position and lets nearby callers share a forecast. */
export function roundCoordinate({ lat, lon }: Coordinate): Coordinate {
  return {
    lat: quantizeValue(lat, COORDINATE_STEPS_PER_DEGREE),
    lon: quantizeValue(lon, COORDINATE_STEPS_PER_DEGREE),
  };
}

/** Returns the first `hourCount` hourly readings after `time`. */
export function listUpcomingHours(
  forecast: Forecast,
  time: number,
  hourCount: number,
): HourlyReading[] {
  return forecast.hourly.filter((hour) => hour.time > time).slice(0, hourCount);
}

/** Returns each hourly reading that is the nearest to some time from `startTime` to `endTime`. */
export function listCoveringHours(
  forecast: Forecast,
  startTime: number,
  endTime: number,
): HourlyReading[] {
  return forecast.hourly.filter(
    ({ time }) => time > startTime - HOUR_MS / 2 && time <= endTime + HOUR_MS / 2,
  );
}

/** Returns undefined when the forecast does not cover `time`. */
export function findNearestHour(forecast: Forecast, time: number): HourlyReading | undefined {
  return listCoveringHours(forecast, time, time).at(0);
}
