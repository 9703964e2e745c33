import type { IconName } from '@/components/ui/Icon';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSessions } from '@/hooks/use-sessions';
import { useSyncStatus } from '@/hooks/use-sync-status';
import type { Tone } from '@/themes/theme';
import type { SyncProgress } from '@/workflows/sync/sync-run';
import type { SyncStatus } from '@/workflows/sync/sync-status';

import {
  describeSyncStatus,
  SYNC_STATUS_APPEARANCE,
  type SyncStatusText,
} from './sync-status-text';

const CLOCK_INTERVAL_MS = 30_000;

export interface SyncSummary extends SyncStatusText {
  kind: SyncStatus['kind'];
  icon: IconName;
  tone: Tone;
  /** Null unless the sync is long enough for a progress bar. */
  progress: SyncProgress | null;
}

/** Returns the sync status as History, Settings and Account present it. */
export function useSyncSummary(): SyncSummary {
  const status = useSyncStatus();
  const text = describeSyncStatus(status, useSessions().length, useCurrentTime(CLOCK_INTERVAL_MS));
  const progress = status.kind === 'syncing' ? status.progress : null;
  return {
    ...text,
    ...SYNC_STATUS_APPEARANCE[status.kind],
    kind: status.kind,
    progress: progress && progress.totalCount > 1 ? progress : null,
  };
}
