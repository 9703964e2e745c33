import { INITIAL_DEVICE_FIELDS, type Session, type Tombstone } from './session';

export type SessionEdit = Partial<
  Pick<Session, 'notes' | 'flags' | 'type' | 'strokeCount' | 'avgSpm'>
>;

/** Returns a timestamp later than `previousUpdatedAt`, even when the device clock is behind it. */
export function computeNextUpdatedAt(previousUpdatedAt: string, now: number): string {
  return new Date(Math.max(now, Date.parse(previousUpdatedAt) + 1)).toISOString();
}

export function applySessionEdit(session: Session, edit: SessionEdit, now: number): Session {
  return {
    ...session,
    ...edit,
    updatedAt: computeNextUpdatedAt(session.updatedAt, now),
    syncState: 'local',
  };
}

export function createTombstone(session: Session, now: number): Tombstone {
  return {
    ...INITIAL_DEVICE_FIELDS,
    id: session.id,
    ownerUid: session.ownerUid,
    remoteActivityId: session.remoteActivityId,
    healthSaved: session.healthSaved,
    updatedAt: computeNextUpdatedAt(session.updatedAt, now),
    deleted: true,
  };
}
