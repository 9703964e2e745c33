import { min, range } from 'd3-array';
import dayjs, { type Dayjs } from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';

import { computeSessionTotals, type SessionTotals } from '../history/history-totals';
import type { Session } from '../session/session';
import { getLocalDate } from '../session/session-labels';

dayjs.extend(isoWeek);

const DATE_FORMAT = 'YYYY-MM-DD';

/** Weeks run from Monday to Sunday. */
export type PeriodUnit = 'week' | 'month' | 'year';

export interface Period {
  unit: PeriodUnit;
  /** 0 for the current period, 1 for the one before it, and so on. */
  offset: number;
  start: Dayjs;
}

export type PeriodTotals = Period & SessionTotals;

function getPeriodStart(date: number | string, unit: PeriodUnit): Dayjs {
  return dayjs(date).startOf(unit === 'week' ? 'isoWeek' : unit);
}

/** Returns the `periodCount` periods that end with the one at `lastOffset`, oldest first. */
export function listPeriods(
  unit: PeriodUnit,
  now: number,
  lastOffset: number,
  periodCount: number,
): Period[] {
  const currentStart = getPeriodStart(now, unit);
  return range(lastOffset, lastOffset + periodCount)
    .reverse()
    .map((offset) => ({ unit, offset, start: currentStart.subtract(offset, unit) }));
}

/** Returns the offset of the period that contains the oldest of `sessions`, or 0 with none. */
export function computeOldestOffset(
  sessions: readonly Session[],
  unit: PeriodUnit,
  now: number,
): number {
  const oldestStart = getPeriodStart(min(sessions, getLocalDate) ?? now, unit);
  return Math.max(0, Math.round(getPeriodStart(now, unit).diff(oldestStart, unit, true)));
}

/** Totals each period, by the local date on which each session started. */
export function computePeriodTotals(
  sessions: readonly Session[],
  periods: readonly Period[],
): PeriodTotals[] {
  const dates = sessions.map(getLocalDate);
  return periods.map((period) => {
    const startDate = period.start.format(DATE_FORMAT);
    const endDate = period.start.add(1, period.unit).format(DATE_FORMAT);
    const periodSessions = sessions.filter(
      (_, index) => dates[index] >= startDate && dates[index] < endDate,
    );
    return { ...period, ...computeSessionTotals(periodSessions) };
  });
}
