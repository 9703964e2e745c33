import { ascending, min } from 'd3-array';

import { syncedRecordSchema, type SyncedRecord } from './synced-record';

/** Returns the same text on every device. It ignores device fields and the set-once fields. */
function serializeVersion(record: SyncedRecord): string {
  return JSON.stringify(
    syncedRecordSchema.parse({ ...record, remoteActivityId: null, healthSaved: false }),
  );
}

/**
 * Orders two versions of one session: by `updatedAt`, then a tombstone over a session, then by
 * content. The result is positive when `first` wins, and 0 only for the same version.
 */
export function compareVersions(first: SyncedRecord, second: SyncedRecord): number {
  return (
    ascending(first.updatedAt, second.updatedAt) ||
    ascending(first.deleted, second.deleted) ||
    ascending(serializeVersion(first), serializeVersion(second))
  );
}

/** True when both are the same version and have the same set-once fields. */
export function areRecordsEqual(first: SyncedRecord, second: SyncedRecord): boolean {
  return (
    first.remoteActivityId === second.remoteActivityId &&
    first.healthSaved === second.healthSaved &&
    compareVersions(first, second) === 0
  );
}

/**
 * Returns the winning version with the set-once fields of both. The operation is commutative,
 * associative and idempotent, so devices converge in any order of delivery.
 */
export function mergeRecords(first: SyncedRecord, second: SyncedRecord): SyncedRecord {
  const winner = compareVersions(first, second) >= 0 ? first : second;
  return {
    ...winner,
    remoteActivityId: min([first, second], (record) => record.remoteActivityId) ?? null,
    healthSaved: first.healthSaved || second.healthSaved,
  };
}
