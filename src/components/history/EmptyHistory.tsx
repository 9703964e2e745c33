import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { RefreshControl } from 'react-native';

import { ImportButton } from '@/components/transfer/ImportButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useSyncRefresh } from '@/hooks/use-sync-refresh';

import { HistoryHeader } from './HistoryHeader';

export function EmptyHistory(): ReactNode {
  return (
    <ScrollScreen refreshControl={<RefreshControl {...useSyncRefresh()} />}>
      <HistoryHeader />
      <EmptyState
        icon="kayaking"
        title="No paddles yet"
        message="Record your first paddle to see your route, pace and progress here."
      >
        <Button icon="play" label="Start" onPress={() => router.navigate('/record')} />
        <ImportButton />
      </EmptyState>
    </ScrollScreen>
  );
}
