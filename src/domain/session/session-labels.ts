import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { PaddleType, Session, SessionSource } from './session';

dayjs.extend(utc);

type SessionStart = Pick<Session, 'startedAt' | 'utcOffsetMin'>;

export const PADDLE_TYPE_LABELS: Record<PaddleType, string> = {
  kayak: 'Kayak',
  crew: 'Crew',
  sup: 'SUP',
};

/** The paddle type as a noun inside a sentence: "Morning row". */
export const PADDLE_TYPE_NOUNS: Record<PaddleType, string> = {
  kayak: 'kayak',
  crew: 'row',
  sup: 'SUP',
};

export const SOURCE_LABELS: Record<SessionSource, string> = {
  phone: 'Phone',
  watch: 'Watch',
  import: 'Import',
};

function getWallClockTime({ startedAt, utcOffsetMin }: SessionStart): number {
  return Date.parse(startedAt) + utcOffsetMin * 60_000;
}

/** Returns `YYYY-MM-DD` where the session started. */
export function getLocalDate(session: SessionStart): string {
  return new Date(getWallClockTime(session)).toISOString().slice(0, 10);
}

/** Returns a UTC-mode date whose fields are the wall-clock time where the session started. */
export function getLocalStart(session: SessionStart): Dayjs {
  return dayjs.utc(getWallClockTime(session));
}

function getDayPeriod(hour: number): string {
  if (hour < 4 || hour >= 22) return 'Night';
  if (hour < 12) return 'Morning';
  return hour < 17 ? 'Afternoon' : 'Evening';
}

export function formatSessionTitle(session: SessionStart & Pick<Session, 'type'>): string {
  return `${getDayPeriod(getLocalStart(session).hour())} ${PADDLE_TYPE_NOUNS[session.type]}`;
}

export function formatSessionStart(session: SessionStart): string {
  return getLocalStart(session).format('ddd D MMM YYYY · HH:mm');
}

/** Returns the flag's label, or "Flag 3" for the unlabelled flag at `flagIndex` 2. */
export function formatFlagLabel({ label }: { label: string }, flagIndex: number): string {
  return label || `Flag ${flagIndex + 1}`;
}
