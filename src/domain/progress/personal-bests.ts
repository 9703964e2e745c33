import { ascending, descending, least } from 'd3-array';

import { BEST_EFFORT_DISTANCES_M, type PaddleType, type Session } from '../session/session';
import { MIN_PACE_DISTANCE_M } from '../track/pace';

/** The fastest time over a distance in metres, or the longest paddle. */
export type BestCategory = (typeof BEST_EFFORT_DISTANCES_M)[number] | 'longest';

const BEST_CATEGORIES: readonly BestCategory[] = [...BEST_EFFORT_DISTANCES_M, 'longest'];

export interface CategoryResult {
  session: Session;
  /** Whole metres in the `longest` category. Seconds, to a tenth, in the others. */
  value: number;
}

interface PersonalBest {
  category: BestCategory;
  /** Undefined until a session is long enough for the category. */
  result: CategoryResult | undefined;
}

/** A personal best that one session holds. */
export interface SessionBest {
  category: BestCategory;
  value: number;
  /** The best value of the earlier sessions, or null when none of them has one. */
  previousValue: number | null;
}

/** Values are rounded so that floating-point error cannot decide between equal sessions. */
function getCategoryValue(session: Session, category: BestCategory): number | null {
  if (category === 'longest') {
    return session.distanceM >= MIN_PACE_DISTANCE_M ? Math.round(session.distanceM) : null;
  }
  const effort = session.bestEfforts.find(({ distanceM }) => distanceM === category);
  return effort ? Math.round(effort.durationSec * 10) / 10 : null;
}

/** The earlier session wins a tie. */
function findBestResult(
  sessions: readonly Session[],
  category: BestCategory,
): CategoryResult | undefined {
  const compareValues = category === 'longest' ? descending : ascending;
  const results = sessions.flatMap((session) => {
    const value = getCategoryValue(session, category);
    return value === null ? [] : [{ session, value }];
  });
  return least(
    results,
    (first, second) =>
      compareValues(first.value, second.value) ||
      ascending(first.session.startedAt, second.session.startedAt),
  );
}

/** Returns the best of `type` in every category. Bests are never stored, so edits cannot outdate them. */
export function listPersonalBests(sessions: readonly Session[], type: PaddleType): PersonalBest[] {
  const typeSessions = sessions.filter((session) => session.type === type);
  return BEST_CATEGORIES.map((category) => ({
    category,
    result: findBestResult(typeSessions, category),
  }));
}

export function listEarlierSessionsOfType(
  sessions: readonly Session[],
  { type, startedAt }: Session,
): Session[] {
  return sessions.filter((other) => other.type === type && other.startedAt < startedAt);
}

/** Returns the personal bests that `session` holds among `sessions`. */
export function listSessionBests(sessions: readonly Session[], session: Session): SessionBest[] {
  const earlierSessions = listEarlierSessionsOfType(sessions, session);
  return listPersonalBests(sessions, session.type).flatMap(({ category, result }) => {
    if (result?.session.id !== session.id) return [];
    const previousValue = findBestResult(earlierSessions, category)?.value ?? null;
    return [{ category, value: result.value, previousValue }];
  });
}
