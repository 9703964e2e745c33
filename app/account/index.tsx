import type { ReactNode } from 'react';

import { AccountScreen } from '@/components/account/AccountScreen';
import { SignInScreen } from '@/components/account/SignInScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { navigateBack, NavigationHeader } from '@/components/ui/NavigationHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useAccountState } from '@/hooks/use-account-state';
import { useSyncStatus } from '@/hooks/use-sync-status';

export default function AccountRoute(): ReactNode {
  const { user } = useAccountState();
  const { kind } = useSyncStatus();
  if (kind === 'unavailable') {
    return (
      <ScrollScreen header={<NavigationHeader title="Account" />}>
        <EmptyState
          icon="cloud-off-outline"
          tone="textSecondary"
          title="Sync is unavailable"
          message="This version of Wakeline keeps your paddles on this phone only. Export them as GPX to keep a copy."
        >
          <Button variant="secondary" label="Go back" onPress={navigateBack} />
        </EmptyState>
      </ScrollScreen>
    );
  }
  if (!user || kind === 'signInNeeded') return <SignInScreen expiredEmail={user?.email} />;
  return <AccountScreen email={user.email} />;
}
