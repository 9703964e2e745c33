import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListItem } from '@/components/ui/ListItem';
import { NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { useRuntime } from '@/hooks/use-runtime';

import { RefusedSessions } from './RefusedSessions';
import { SignOutDialog } from './SignOutDialog';
import { SyncCard } from './SyncCard';
import { useSyncSummary, type SyncSummary } from './use-sync-summary';

const SYNC_BUTTON_LABELS: Partial<Record<SyncSummary['kind'], string>> = {
  failed: 'Try again',
  syncing: 'Syncing',
};

export function AccountScreen({ email }: { email: string }): ReactNode {
  const { sync } = useRuntime();
  const summary = useSyncSummary();
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);
  return (
    <ScrollScreen
      header={<NavigationHeader title="Account" subtitle={email} />}
      footer={
        <Button
          icon="sync"
          label={SYNC_BUTTON_LABELS[summary.kind] ?? 'Sync now'}
          disabled={summary.kind === 'offline'}
          isBusy={summary.kind === 'syncing'}
          onPress={() => void sync.syncSessions()}
        />
      }
    >
      <SyncCard summary={summary} />
      <RefusedSessions />
      <Section title="Manage">
        <ListGroup>
          <ListItem
            icon="lock-reset"
            title="Reset password"
            subtitle="Get a link by email"
            onPress={() =>
              router.navigate({ pathname: '/account/reset-password', params: { email } })
            }
          />
          <ListItem
            icon="logout"
            title="Sign out"
            subtitle="Paddles stay on this phone"
            onPress={() => setIsSignOutOpen(true)}
          />
          <ListItem
            icon="account-remove-outline"
            tone="danger"
            title="Delete account"
            subtitle="Erases your cloud backup"
            onPress={() => router.navigate('/account/delete')}
          />
        </ListGroup>
      </Section>
      {isSignOutOpen && <SignOutDialog onClose={() => setIsSignOutOpen(false)} />}
    </ScrollScreen>
  );
}
