import { useStore } from 'zustand';

import { listQueuedRecords } from '@/workflows/sync/sync-queue';
import { computeSyncStatus, type SyncStatus } from '@/workflows/sync/sync-status';

import { useAccountState } from './use-account-state';
import { useIsOnline } from './use-is-online';
import { useRuntime } from './use-runtime';

export function useQueuedCount(): number {
  return useStore(useRuntime().sessionStore.state, (state) => listQueuedRecords(state).length);
}

export function useSyncStatus(): SyncStatus {
  const { sync } = useRuntime();
  return computeSyncStatus({
    accountStatus: useAccountState().status,
    engineState: useStore(sync.state),
    isOnline: useIsOnline(),
    queuedCount: useQueuedCount(),
  });
}
