import { isFresh } from './report-cache';
import { describeGusts, describeWind, formatClockTime, formatReportAge } from './weather-labels';
import {
  findNearestHour,
  listUpcomingHours,
  type Forecast,
  type WindReading,
} from './weather-report';
import type { WindUnit } from './weather-units';

const TREND_HOUR_COUNT = 6;
const MIN_TREND_CHANGE_MPS = 1.5;

interface WindOutlook {
  wind: WindReading;
  title: string;
  subtitle: string;
}

/** An increase takes priority over an earlier decrease, because it is the hazard. */
function describeTrend(forecast: Forecast, currentMps: number, now: number): string | null {
  const changes = listUpcomingHours(forecast, now, TREND_HOUR_COUNT).flatMap(({ time, windMps }) =>
    windMps === null ? [] : [{ time, changeMps: windMps - currentMps }],
  );
  const increase = changes.find(({ changeMps }) => changeMps >= MIN_TREND_CHANGE_MPS);
  if (increase) return `building by ${formatClockTime(increase.time)}`;
  const decrease = changes.find(({ changeMps }) => changeMps <= -MIN_TREND_CHANGE_MPS);
  return decrease ? `easing by ${formatClockTime(decrease.time)}` : null;
}

/**
 * Describes the wind at `now` and its trend. A stale forecast gives its nearest hour and its age.
 * Returns null when the forecast has no wind speed for `now`.
 */
export function describeWindOutlook(
  forecast: Forecast,
  now: number,
  windUnit: WindUnit,
): WindOutlook | null {
  const isStale = !isFresh(forecast, now);
  const wind = isStale ? findNearestHour(forecast, now) : forecast.current;
  if (!wind || wind.windMps === null) return null;

  const details = [describeGusts(wind, windUnit), describeTrend(forecast, wind.windMps, now)];
  const lines = [details.filter(Boolean).join(', ')];
  if (isStale) lines.push(`Forecast from ${formatReportAge(forecast.fetchedAt, now)} ago`);
  return { wind, title: describeWind(wind, windUnit), subtitle: lines.join('\n') };
}
