import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/themes/tokens';

/** The height that the tab bar covers, or null outside the tabs. */
export const TabBarHeightContext = createContext<number | null>(null);

/** Returns the padding that keeps content clear of the tab bar and the home indicator. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return (use(TabBarHeightContext) ?? insets.bottom) + spacing.md;
}
