import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

import type { IconName } from '@/components/ui/Icon';
import { formatCount, formatInteger } from '@/domain/units';
import type { Tone } from '@/themes/theme';
import type { SyncProgress } from '@/workflows/sync/sync-run';
import type { SyncStatus } from '@/workflows/sync/sync-status';

dayjs.extend(relativeTime);

const JUST_NOW_MS = 60_000;

export const SYNC_STATUS_APPEARANCE: Record<SyncStatus['kind'], { icon: IconName; tone: Tone }> = {
  unavailable: { icon: 'cloud-off-outline', tone: 'textSecondary' },
  signedOut: { icon: 'cloud-upload-outline', tone: 'accent' },
  signInNeeded: { icon: 'account-lock-outline', tone: 'warning' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  syncing: { icon: 'cloud-sync-outline', tone: 'accent' },
  failed: { icon: 'cloud-alert-outline', tone: 'danger' },
  refused: { icon: 'cloud-alert-outline', tone: 'warning' },
  upToDate: { icon: 'cloud-check-outline', tone: 'success' },
};

const FAILURE_DETAILS = {
  unreachable: 'Can’t reach Wakeline. Your paddles are safe here.',
  server: 'A problem on our side. Your paddles are safe here.',
  storage: 'Free up some space on this phone, then try again.',
};

export interface SyncStatusText {
  /** Fits beside History's title. */
  badge: string;
  title: string;
  detail: string;
}

function describeQueue(queuedCount: number, emptyText: string): string {
  return queuedCount > 0 ? `${formatCount(queuedCount, 'change')} waiting to sync` : emptyText;
}

function describeProgress(progress: SyncProgress | null): SyncStatusText {
  if (!progress) return { badge: 'Syncing', title: 'Syncing', detail: 'Checking for changes' };
  const { direction, completedCount, totalCount } = progress;
  const counts = `${formatInteger(completedCount)} of ${formatInteger(totalCount)}`;
  return {
    badge: totalCount > 1 ? `Syncing ${counts}` : 'Syncing',
    title: direction === 'push' ? 'Backing up your paddles' : 'Fetching your paddles',
    detail: `${counts} done`,
  };
}

function describeSyncedCount(sessionCount: number): string {
  if (sessionCount === 0) return 'Up to date';
  return sessionCount === 1
    ? '1 paddle synced'
    : `All ${formatCount(sessionCount, 'paddle')} synced`;
}

function describeLastSync(lastSyncTime: number, now: number): string {
  const isRecent = now - lastSyncTime < JUST_NOW_MS;
  return `Last synced ${isRecent ? 'just now' : dayjs(lastSyncTime).from(now)}`;
}

export function describeSyncStatus(
  status: SyncStatus,
  sessionCount: number,
  now: number,
): SyncStatusText {
  switch (status.kind) {
    case 'unavailable':
      return {
        badge: 'Sync unavailable',
        title: 'Sync is unavailable',
        detail: 'This version keeps your paddles on this phone only.',
      };
    case 'signedOut':
      return {
        badge: 'Sign in to sync',
        title: 'Sign in to sync',
        detail: describeQueue(status.queuedCount, 'Back up your paddles'),
      };
    case 'signInNeeded':
      return {
        badge: 'Sign in again',
        title: 'Sign in again',
        detail: describeQueue(status.queuedCount, 'Sync is paused until you do'),
      };
    case 'offline':
      return {
        badge:
          status.queuedCount > 0
            ? `Offline · ${formatInteger(status.queuedCount)} waiting`
            : 'Offline',
        title: 'You’re offline',
        detail: describeQueue(status.queuedCount, 'Nothing is waiting to sync'),
      };
    case 'syncing':
      return describeProgress(status.progress);
    case 'failed':
      return {
        badge: 'Sync failed',
        title: 'Sync failed',
        detail: FAILURE_DETAILS[status.failure],
      };
    case 'refused':
      return {
        badge: `${formatInteger(status.refusedCount)} not synced`,
        title: `${formatCount(status.refusedCount, 'paddle')} can’t sync`,
        detail: 'Everything else is up to date',
      };
    case 'upToDate':
      return {
        badge: 'Synced',
        title: describeSyncedCount(sessionCount),
        detail: describeLastSync(status.lastSyncTime, now),
      };
  }
}
