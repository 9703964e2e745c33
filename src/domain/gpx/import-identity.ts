import { v5 as deriveUuid } from 'uuid';

import { computeDistanceM } from '../geo';
import { computeNextUpdatedAt } from '../session/edit-session';
import type { Session, SessionRecord } from '../session/session';

/** Changing it would give a file a different id from the one that earlier releases derived. */
const IMPORT_ID_NAMESPACE = 'b3f0c1de-6a57-4c0e-9d5b-7c2f8e41a9d3';

/** Other services round times to the second and coordinates to 5 or 6 decimals. */
const MAX_MATCH_INTERVAL_MS = 1000;
const MAX_MATCH_DISTANCE_M = 10;

type FirstPoint = NonNullable<Session['firstPoint']>;

interface StoredSessions {
  records: ReadonlyMap<string, SessionRecord>;
  ownerUid: string | null;
}

/** Returns the same id for the same first point on every device. */
export function deriveSessionId({ t, lat, lon }: FirstPoint): string {
  const name = [Math.floor(t / 1000), Math.round(lat * 1e5), Math.round(lon * 1e5)].join('/');
  return deriveUuid(name, IMPORT_ID_NAMESPACE);
}

/** Returns the one of `sessions`, from any source, that starts at the same time and position. */
export function findDuplicateSession(
  firstPoint: FirstPoint | null,
  sessions: readonly Session[],
): Session | undefined {
  return sessions.find(
    ({ firstPoint: storedPoint }) =>
      firstPoint &&
      storedPoint &&
      Math.abs(storedPoint.t - firstPoint.t) < MAX_MATCH_INTERVAL_MS &&
      computeDistanceM(storedPoint, firstPoint) <= MAX_MATCH_DISTANCE_M,
  );
}

/** Returns the record to store for an imported `session` that has no duplicate. */
export function createImportRecord(session: Session, stored: StoredSessions, now: number): Session {
  const { records, ownerUid } = stored;
  const previous = records.get(session.id);
  if (!previous) return { ...session, ownerUid };

  if (previous.ownerUid !== null && previous.ownerUid !== ownerUid) {
    // Another account on this phone imported the same file, and its record must stay.
    const id = deriveUuid(`owner/${ownerUid}`, session.id);
    return createImportRecord({ ...session, id }, stored, now);
  }
  // The session was deleted. It must win the merge against its tombstone on every device.
  return {
    ...session,
    ownerUid,
    remoteActivityId: previous.remoteActivityId,
    uploadState: previous.remoteActivityId === null ? 'none' : 'uploaded',
    healthSaved: previous.healthSaved,
    updatedAt: computeNextUpdatedAt(previous.updatedAt, now),
  };
}
