import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { RestoreButton } from '@/components/account/RestoreButton';
import { SyncBadge } from '@/components/account/SyncBadge';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { WatchImportNotice } from '@/components/watch/WatchImportNotice';
import { formatCount } from '@/domain/units';
import { useRecorderState } from '@/hooks/use-recorder-state';
import { useRuntime } from '@/hooks/use-runtime';

export function HistoryHeader(): ReactNode {
  const { sessionStore } = useRuntime();
  const unreadableCount =
    useStore(sessionStore.state, (state) => state.unreadableIds.length) +
    useRecorderState((state) => Number(state.hasUnreadableData));
  return (
    <>
      <ScreenTitle title="History" accessory={<SyncBadge />} />
      <WatchImportNotice />
      {unreadableCount > 0 && (
        <NoticeCard
          icon="file-alert-outline"
          title={`${formatCount(unreadableCount, 'paddle')} can’t be fully read`}
          message="The damaged data stays on this phone, and your other paddles aren’t affected."
        >
          <RestoreButton />
        </NoticeCard>
      )}
    </>
  );
}
