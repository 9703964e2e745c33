import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { NoticeCard } from '@/components/ui/NoticeCard';
import { formatCount } from '@/domain/units';
import { useRuntime } from '@/hooks/use-runtime';

export function UnreadableSettingsNotice(): ReactNode {
  const unreadableCount = useStore(
    useRuntime().settingsStore.state,
    (state) => state.unreadableNames.length,
  );
  if (unreadableCount === 0) return null;
  return (
    <NoticeCard
      icon="cog-off-outline"
      title={`${formatCount(unreadableCount, 'setting')} couldn’t be read`}
      message="The standard choice applies for now. Check your settings below."
    />
  );
}
