import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Touchable } from '@/components/ui/Touchable';
import { touchTargets } from '@/themes/tokens';

import { useSyncSummary } from './use-sync-summary';

export function SyncBadge(): ReactNode {
  const { kind, badge, icon, tone } = useSyncSummary();
  return (
    <Touchable
      aria-label={badge}
      accessibilityHint="Opens your account"
      onPress={() => router.navigate('/account')}
      style={styles.target}
    >
      <Badge label={badge} icon={icon} tone={kind === 'upToDate' ? 'textSecondary' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTargets.standard, justifyContent: 'center' },
});
