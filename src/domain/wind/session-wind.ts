import { least, max, sum } from 'd3-array';

import { RADIANS_PER_DEGREE } from '../geo';
import type { Session, Wind } from '../session/session';
import { isNearby, MAX_FRESH_AGE_MS } from '../weather/report-cache';
import { listCoveringHours, type Forecast, type WindReading } from '../weather/weather-report';

/** Returns the mean speed, the speed-weighted mean direction and the highest gust. */
function computeMeanWind(readings: readonly WindReading[]): Wind | null {
  const vectors = readings.flatMap(({ windMps, windDirDeg }) =>
    windMps === null || windDirDeg === null
      ? []
      : [{ windMps, angleRad: windDirDeg * RADIANS_PER_DEGREE }],
  );
  if (vectors.length === 0) return null;
  const east = sum(vectors, ({ windMps, angleRad }) => windMps * Math.sin(angleRad));
  const north = sum(vectors, ({ windMps, angleRad }) => windMps * Math.cos(angleRad));
  return {
    windMps: sum(vectors, ({ windMps }) => windMps) / vectors.length,
    windDirDeg: Math.round(Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360,
    gustMps: max(readings, ({ gustMps }) => gustMps) ?? null,
  };
}

/**
 * Returns the forecast wind over the hours of a session. A forecast qualifies when it is near the
 * first point, was not stale at the start, and begins no later than halfway through the session.
 */
export function computeSessionWind(
  forecasts: readonly Forecast[],
  { startedAt, endedAt, firstPoint }: Pick<Session, 'startedAt' | 'endedAt' | 'firstPoint'>,
): Wind | null {
  if (!firstPoint) return null;
  const startTime = Date.parse(startedAt);
  const endTime = Date.parse(endedAt);
  const candidates = forecasts
    .filter((forecast) => isNearby(forecast, firstPoint))
    .filter(({ fetchedAt }) => startTime - fetchedAt <= MAX_FRESH_AGE_MS)
    .filter(({ hourly }) => hourly[0].time <= (startTime + endTime) / 2);
  const forecast = least(candidates, ({ fetchedAt }) => Math.abs(fetchedAt - startTime));
  return forecast ? computeMeanWind(listCoveringHours(forecast, startTime, endTime)) : null;
}
