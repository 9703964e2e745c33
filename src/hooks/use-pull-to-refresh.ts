import type { RefreshControlProps } from 'react-native';

import { useTheme } from '@/themes/theme-context';

import { useAsyncAction } from './use-async-action';

/** Returns themed props for a RefreshControl that spins until `refreshContent` settles. */
export function usePullToRefresh(refreshContent: () => Promise<unknown>): RefreshControlProps {
  const { colors } = useTheme();
  const [onRefresh, refreshing] = useAsyncAction(refreshContent, 'Couldn’t refresh. Try again.');
  return {
    onRefresh,
    refreshing,
    tintColor: colors.textSecondary,
    colors: [colors.accent],
    progressBackgroundColor: colors.control,
  };
}
