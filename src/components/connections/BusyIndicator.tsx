import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/themes/theme-context';

/** The accessory of a ListItem whose text says what is in progress. */
export function BusyIndicator(): ReactNode {
  return <ActivityIndicator color={useTheme().colors.accent} aria-hidden />;
}
