import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useRuntime } from '@/hooks/use-runtime';

import { openHistory } from './open-history';

const MISSING_STATE = {
  icon: 'map-marker-question-outline',
  title: 'Paddle not found',
  message: 'It may have been deleted here or on another phone, or belong to another account.',
} as const;

const UNREADABLE_STATE = {
  icon: 'database-alert-outline',
  tone: 'warning',
  title: 'Couldn’t read this paddle',
  message: 'It is still stored on this phone. An update to Wakeline may be able to open it.',
} as const;

export function UnavailableSession({ sessionId }: { sessionId: string }): ReactNode {
  const isUnreadable = useStore(useRuntime().sessionStore.state, (state) =>
    state.unreadableIds.includes(sessionId),
  );
  return (
    <ScrollScreen header={<NavigationHeader title="Paddle" />}>
      <EmptyState {...(isUnreadable ? UNREADABLE_STATE : MISSING_STATE)}>
        <Button label="View History" onPress={openHistory} />
      </EmptyState>
    </ScrollScreen>
  );
}
