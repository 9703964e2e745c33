import type { AccountState } from '../account/account-manager';
import type { SyncFailure, SyncEngineState } from './sync-engine';
import type { SyncProgress } from './sync-run';

export type SyncStatus =
  | { kind: 'unavailable' }
  | { kind: 'signedOut'; queuedCount: number }
  | { kind: 'signInNeeded'; queuedCount: number }
  | { kind: 'offline'; queuedCount: number }
  | { kind: 'syncing'; progress: SyncProgress | null }
  | { kind: 'failed'; failure: Exclude<SyncFailure, 'unauthenticated'> }
  | { kind: 'refused'; refusedCount: number }
  | { kind: 'upToDate'; lastSyncTime: number };

interface SyncStatusInput {
  accountStatus: AccountState['status'];
  engineState: SyncEngineState;
  isOnline: boolean;
  queuedCount: number;
}

/** Returns the one status that History, Settings and Account show. */
export function computeSyncStatus(input: SyncStatusInput): SyncStatus {
  const { accountStatus, isOnline, queuedCount } = input;
  const { isSyncing, progress, failure, refusedSessions, lastSyncTime } = input.engineState;
  if (accountStatus === 'unavailable') return { kind: 'unavailable' };
  if (accountStatus === 'signedOut') return { kind: 'signedOut', queuedCount };
  if (accountStatus === 'expired' || failure === 'unauthenticated') {
    return { kind: 'signInNeeded', queuedCount };
  }
  if (!isOnline) return { kind: 'offline', queuedCount };
  if (isSyncing) return { kind: 'syncing', progress };
  if (failure) return { kind: 'failed', failure };
  if (refusedSessions.length > 0) return { kind: 'refused', refusedCount: refusedSessions.length };
  // A sync is about to start: after the debounce, or once the sign-in is confirmed.
  if (queuedCount > 0 || lastSyncTime === null) return { kind: 'syncing', progress: null };
  return { kind: 'upToDate', lastSyncTime };
}
