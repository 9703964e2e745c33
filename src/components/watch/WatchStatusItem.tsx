import type { ReactNode } from 'react';

import { ListItem, type ListItemProps } from '@/components/ui/ListItem';
import { useRuntime } from '@/hooks/use-runtime';
import { useWatchState } from '@/hooks/use-watch-state';
import type { WatchStatus } from '@/services/watch-link/watch-link';

const STATUS_ITEMS: Record<WatchStatus, ListItemProps> = {
  unknown: { icon: 'watch', tone: 'textSecondary', title: 'Looking for your watch…' },
  unsupported: {
    icon: 'link-variant-off',
    tone: 'textSecondary',
    title: 'Watch not available',
    subtitle: 'This phone can’t pair with a watch',
  },
  unpaired: {
    icon: 'watch',
    tone: 'textSecondary',
    title: 'No watch paired',
    subtitle: 'Pair one to count strokes and leave your phone ashore',
  },
  appMissing: {
    icon: 'watch-import',
    tone: 'warning',
    title: 'Wakeline isn’t on your watch',
    subtitle: 'Install it from your watch’s app store',
  },
  unreachable: {
    icon: 'watch',
    title: 'Watch paired',
    subtitle: 'Paddles arrive when your watch is near this phone',
  },
  reachable: {
    icon: 'watch',
    tone: 'success',
    title: 'Watch connected',
    subtitle: 'Paddles sync automatically',
  },
};

export function WatchStatusItem(): ReactNode {
  const { watch } = useRuntime();
  const { status, hasLinkError } = useWatchState();
  if (!hasLinkError) return <ListItem accessible {...STATUS_ITEMS[status]} />;
  return (
    <ListItem
      icon="sync-alert"
      tone="warning"
      title="Watch didn’t sync"
      subtitle="It keeps your paddles until it does"
      actionLabel="Try again"
      onPress={() => void watch.syncWatch()}
    />
  );
}
