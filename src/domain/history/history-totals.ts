import { groups, range, sum } from 'd3-array';
import dayjs from 'dayjs';
import isoWeek from 'dayjs/plugin/isoWeek';

import type { Session } from '../session/session';
import { getLocalDate } from '../session/session-labels';

dayjs.extend(isoWeek);

export interface SessionTotals {
  distanceM: number;
  movingSec: number;
  sessionCount: number;
}

export interface WeekTotals extends SessionTotals {
  /** Monday to Sunday. */
  dailyDistancesM: number[];
  todayIndex: number;
}

interface MonthGroup {
  /** `YYYY-MM`. */
  month: string;
  sessions: Session[];
}

export function computeSessionTotals(sessions: readonly Session[]): SessionTotals {
  return {
    distanceM: sum(sessions, (session) => session.distanceM),
    movingSec: sum(sessions, (session) => session.movingSec),
    sessionCount: sessions.length,
  };
}

/** Totals the Monday-to-Sunday week that contains `now`, by each session's own local date. */
export function computeWeekTotals(sessions: readonly Session[], now: number): WeekTotals {
  const monday = dayjs(now).startOf('isoWeek');
  const sessionsByDate = new Map(groups(sessions, getLocalDate));
  const dailySessions = range(7).map(
    (dayIndex) => sessionsByDate.get(monday.add(dayIndex, 'day').format('YYYY-MM-DD')) ?? [],
  );
  return {
    ...computeSessionTotals(dailySessions.flat()),
    dailyDistancesM: dailySessions.map(
      (daySessions) => computeSessionTotals(daySessions).distanceM,
    ),
    todayIndex: dayjs(now).isoWeekday() - 1,
  };
}

/** Groups `sessions` by local month and keeps their order. */
export function groupSessionsByMonth(sessions: readonly Session[]): MonthGroup[] {
  return groups(sessions, (session) => getLocalDate(session).slice(0, 7)).map(
    ([month, monthSessions]) => ({ month, sessions: monthSessions }),
  );
}
