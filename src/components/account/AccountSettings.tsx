import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/themes/tokens';

import { useSyncSummary } from './use-sync-summary';

export function AccountSettings(): ReactNode {
  const { kind, icon, tone, title, detail, progress } = useSyncSummary();
  return (
    <ListGroup>
      <ListItem
        icon={icon}
        tone={tone}
        title={title}
        subtitle={detail}
        onPress={kind === 'unavailable' ? undefined : () => router.navigate('/account')}
      />
      {progress && (
        <View style={styles.progress}>
          <ProgressBar label={title} {...progress} />
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
