import { getTimes } from 'suncalc';
import { z } from 'zod';

import type { Coordinate } from './geo';

/** Times are epoch milliseconds. At high latitudes each one can be null on its own. */
export const sunTimesSchema = z.object({
  civilBegin: z.int().nullable(),
  sunrise: z.int().nullable(),
  sunset: z.int().nullable(),
  civilEnd: z.int().nullable(),
  /** Set when the sun stays above (`day`) or below (`night`) the horizon for the whole day. */
  polarPeriod: z.enum(['day', 'night']).nullable(),
});

export type SunTimes = z.infer<typeof sunTimesSchema>;

function getPolarPeriod(times: ReturnType<typeof getTimes>): SunTimes['polarPeriod'] {
  if (times.alwaysUp) return 'day';
  if (times.alwaysDown) return 'night';
  return null;
}

/**
 * Returns the sun times within the calendar day that contains `time` at `utcOffsetMin`.
 * Where the sun sets after midnight, `sunset` is earlier than `sunrise`.
 */
export function computeSunTimes(
  { lat, lon }: Coordinate,
  time: number,
  utcOffsetMin: number,
): SunTimes {
  const times = getTimes(new Date(time), lat, lon, 0, utcOffsetMin);
  return {
    civilBegin: times.dawn?.getTime() ?? null,
    sunrise: times.sunrise?.getTime() ?? null,
    sunset: times.sunset?.getTime() ?? null,
    civilEnd: times.dusk?.getTime() ?? null,
    polarPeriod: getPolarPeriod(times),
  };
}
