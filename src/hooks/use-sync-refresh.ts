import type { RefreshControlProps } from 'react-native';

import { usePullToRefresh } from './use-pull-to-refresh';

export function useSyncRefresh(): RefreshControlProps {
  return usePullToRefresh(() => Promise.resolve());
}
