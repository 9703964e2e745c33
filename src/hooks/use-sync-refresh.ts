import type { RefreshControlProps } from 'react-native';

import { usePullToRefresh } from './use-pull-to-refresh';
import { useRuntime } from './use-runtime';

export function useSyncRefresh(): RefreshControlProps {
  const { sync } = useRuntime();
  return usePullToRefresh(() => sync.syncSessions());
}
