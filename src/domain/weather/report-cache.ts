import { computeDistanceM, type Coordinate } from '../geo';
import { findNearestHour, HOUR_MS, type Forecast, type WeatherReport } from './weather-report';

export const MAX_FRESH_AGE_MS = 30 * 60_000;
const MAX_NEARBY_DISTANCE_M = 5000;

// Earlier reports give their wind to a long paddle, or to a watch session that arrives days late.
const MAX_CACHED_AGE_MS = 7 * 24 * HOUR_MS;
const MAX_CACHED_REPORT_COUNT = 48;

export function isFresh({ fetchedAt }: Forecast, time: number): boolean {
  // The age is negative after the device clock is set back.
  return Math.abs(time - fetchedAt) <= MAX_FRESH_AGE_MS;
}

export function isNearby(first: Coordinate, second: Coordinate): boolean {
  return computeDistanceM(first, second) <= MAX_NEARBY_DISTANCE_M;
}

function buildCacheKey({ lat, lon, fetchedAt }: Forecast): string {
  return `${lat},${lon},${Math.floor(fetchedAt / MAX_FRESH_AGE_MS)}`;
}

/**
 * Returns the cache with `report` first. It holds one report for each coordinate and half hour,
 * so that repeated refreshes do not evict the report from the start of a paddle.
 */
export function addReport(
  reports: readonly WeatherReport[],
  report: WeatherReport,
): WeatherReport[] {
  const retainedReports = reports
    .filter((cached) => buildCacheKey(cached) !== buildCacheKey(report))
    .filter((cached) => report.fetchedAt - cached.fetchedAt <= MAX_CACHED_AGE_MS);
  return [report, ...retainedReports].slice(0, MAX_CACHED_REPORT_COUNT);
}

/** Returns the newest report that is near `position` and whose hours cover `time`. */
export function findLocalReport(
  reports: readonly WeatherReport[],
  position: Coordinate | null,
  time: number,
): WeatherReport | undefined {
  if (!position) return undefined;
  return reports.find((report) => isNearby(report, position) && findNearestHour(report, time));
}
