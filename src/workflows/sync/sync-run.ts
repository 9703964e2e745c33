import type { SessionRecord } from '@/domain/session/session';
import { mergeRemoteRecord } from '@/domain/sync/device-merge';
import { areRecordsEqual } from '@/domain/sync/merge';
import type { SyncedRecord } from '@/domain/sync/synced-record';
import type { CloudSync } from '@/services/cloud-sync/cloud-sync';
import type { RecordWrite } from '@/storage/session-repository';
import type { SessionStore } from '@/stores/session-store';

import type { SyncCheckpoint } from './sync-checkpoint';

export interface SyncProgress {
  direction: 'push' | 'pull';
  completedCount: number;
  totalCount: number;
}

/** What one push and pull for one account work with. */
export interface SyncRun {
  uid: string;
  cloudSync: CloudSync;
  sessionStore: SessionStore;
  checkpoint: SyncCheckpoint;
  /** Throws once `uid` is no longer signed in, or the engine has stopped. */
  throwIfCancelled: () => void;
  reportProgress: (progress: SyncProgress) => void;
}

/** Returns the write that merges `remote` into `local`, or none when nothing would change. */
export function planMergeWrites(
  { checkpoint }: SyncRun,
  local: SessionRecord,
  remote: SyncedRecord,
  chunks: readonly string[] = [],
): RecordWrite[] {
  const record = mergeRemoteRecord(local, remote, checkpoint.getValue().syncedEditTimes[local.id]);
  const isUnchanged =
    chunks.length === 0 && record.syncState === local.syncState && areRecordsEqual(record, local);
  return isUnchanged ? [] : [{ record, chunks }];
}
