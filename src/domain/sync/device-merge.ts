import { applySessionEdit } from '../session/edit-session';
import { INITIAL_DEVICE_FIELDS } from '../session/session';
import type { Session, SessionRecord, SyncedSession } from '../session/session';
import { areRecordsEqual, compareVersions, mergeRecords } from './merge';
import type { SyncedRecord } from './synced-record';

function serializeEditableFields({ notes, type, flags }: SyncedSession): string {
  return JSON.stringify([notes, type, flags.map(({ id, label }) => [id, label])]);
}

/** A new session or a set-once field also makes `syncState` local, but only an edit moves `updatedAt`. */
function hasUnsentEdit(local: Session, syncedEditTime: string | undefined): boolean {
  return local.syncState === 'local' && isEdited(local) && local.updatedAt !== syncedEditTime;
}

function findConflictNotes(
  local: Session,
  remote: SyncedSession,
  syncedEditTime: string | undefined,
): string | null {
  const isEditLost =
    hasUnsentEdit(local, syncedEditTime) &&
    compareVersions(remote, local) > 0 &&
    serializeEditableFields(local) !== serializeEditableFields(remote);
  if (!isEditLost) return local.conflictNotes;
  // An edit that lost no notes must not replace the notes of an earlier conflict.
  return local.notes === remote.notes ? (local.conflictNotes ?? '') : local.notes;
}

/** A session's `updatedAt` equals its `endedAt` until the first edit. */
export function isEdited(session: SyncedSession): boolean {
  return session.updatedAt !== session.endedAt;
}

/** Returns the record to store for `remote` when the account has no copy on this device. */
export function createPulledRecord(remote: SyncedRecord, ownerUid: string): SessionRecord {
  return { ...remote, ...INITIAL_DEVICE_FIELDS, ownerUid, syncState: 'synced' };
}

/**
 * Merges the server's record into this device's. The result stays queued when it has anything that
 * `remote` lacks. `syncedEditTime` is the `updatedAt` of the last edit that both sides had.
 */
export function mergeRemoteRecord(
  local: SessionRecord,
  remote: SyncedRecord,
  syncedEditTime: string | undefined,
): SessionRecord {
  const merged = mergeRecords(local, remote);
  const syncState = areRecordsEqual(merged, remote) ? 'synced' : 'local';
  if (merged.deleted || local.deleted) {
    return { ...merged, ...INITIAL_DEVICE_FIELDS, ownerUid: local.ownerUid, syncState };
  }
  const conflictNotes = remote.deleted
    ? local.conflictNotes
    : findConflictNotes(local, remote, syncedEditTime);
  const isConflict = syncState === 'synced' && conflictNotes !== null;
  return { ...local, ...merged, conflictNotes, syncState: isConflict ? 'conflict' : syncState };
}

/** Accepts the version that won. */
export function dismissConflict(session: Session): Session {
  const syncState = session.syncState === 'conflict' ? 'synced' : session.syncState;
  return { ...session, syncState, conflictNotes: null };
}

/** Makes a new edit from the notes that lost. */
export function restoreConflictNotes(session: Session, now: number): Session {
  const notes = session.conflictNotes ?? session.notes;
  return applySessionEdit(dismissConflict(session), { notes }, now);
}
