import type { PaddleType, Session } from '../session/session';
import type { DistanceUnit } from '../settings';
import {
  formatCount,
  formatDistance,
  formatDuration,
  formatShortDistance,
  joinQuantity,
} from '../units';
import {
  listEarlierSessionsOfType,
  listSessionBests,
  type BestCategory,
  type SessionBest,
} from './personal-bests';

/** Below this distance, a gain is shown in metres or feet. */
const MAX_SHORT_GAIN_M = 300;

/** The paddle type before a noun: "Your longest crew paddle". */
export const PADDLE_TYPE_MODIFIERS: Record<PaddleType, string> = {
  kayak: 'kayak',
  crew: 'crew',
  sup: 'SUP',
};

/** Race distances are metric, whatever the distance unit. */
export function formatBestCategory(category: BestCategory): string {
  if (category === 'longest') return 'Longest';
  return category < 1000 ? `${category} m` : `${category / 1000} km`;
}

export function formatBestTime(durationSec: number): string {
  return formatDuration(Math.round(durationSec));
}

function formatTimeGain(durationSec: number, previousDurationSec: number): string {
  // The difference of the rounded times agrees with the times that Progress shows.
  const gainSec = Math.round(previousDurationSec) - Math.round(durationSec);
  if (gainSec === 0) return 'under a second';
  if (gainSec < 120) return formatCount(gainSec, 'second');
  return formatCount(Math.round(gainSec / 60), 'minute');
}

function formatDistanceGain(gainM: number, unit: DistanceUnit): string {
  if (gainM < MAX_SHORT_GAIN_M) return formatShortDistance(gainM, unit);
  return joinQuantity(formatDistance(gainM, unit));
}

/** Returns `Your fastest kayak 1 km` or `Your longest SUP paddle`. */
function formatBestTitle(category: BestCategory, type: PaddleType): string {
  return category === 'longest'
    ? `Your longest ${PADDLE_TYPE_MODIFIERS[type]} paddle`
    : `Your fastest ${PADDLE_TYPE_MODIFIERS[type]} ${formatBestCategory(category)}`;
}

/** Returns `6:04, 9 seconds faster than before`. */
function describeImprovement(
  { category, value, previousValue }: SessionBest,
  unit: DistanceUnit,
): string {
  const isLongest = category === 'longest';
  const result = isLongest ? joinQuantity(formatDistance(value, unit)) : formatBestTime(value);
  if (previousValue === null) return `${result}, your first at this distance`;
  return isLongest
    ? `${result}, ${formatDistanceGain(value - previousValue, unit)} further than before`
    : `${result}, ${formatTimeGain(value, previousValue)} faster than before`;
}

/** Describes each best that `session` holds. The first session of a type gets one description. */
export function describeSessionBests(
  sessions: readonly Session[],
  session: Session,
  unit: DistanceUnit,
): { title: string; subtitle: string }[] {
  const bests = listSessionBests(sessions, session);
  if (bests.length > 0 && listEarlierSessionsOfType(sessions, session).length === 0) {
    const subtitle = bests.map(({ category }) => formatBestCategory(category)).join(' · ');
    return [
      { title: `Your first ${PADDLE_TYPE_MODIFIERS[session.type]} personal bests`, subtitle },
    ];
  }
  return bests.map((best) => ({
    title: formatBestTitle(best.category, session.type),
    subtitle: describeImprovement(best, unit),
  }));
}
