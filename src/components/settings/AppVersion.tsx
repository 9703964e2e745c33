import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';

export function AppVersion(): ReactNode {
  return (
    <AppText variant="caption" color="textSecondary" align="center">
      Wakeline {Constants.expoConfig?.version}
    </AppText>
  );
}
