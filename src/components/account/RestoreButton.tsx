import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useAccountState } from '@/hooks/use-account-state';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsOnline } from '@/hooks/use-is-online';
import { useRuntime } from '@/hooks/use-runtime';

/** Replaces unreadable sessions with their cloud copies. Renders nothing while that is impossible. */
export function RestoreButton({ onRestored }: { onRestored?: () => void }): ReactNode {
  const { sync } = useRuntime();
  const { status } = useAccountState();
  const isOnline = useIsOnline();
  const [restoreSessions, isRestoring] = useAsyncAction(
    () => sync.restoreSessions().then(onRestored),
    'Couldn’t restore your paddles. Check that your phone has free space, then try again.',
  );
  if (status !== 'signedIn' || !isOnline) return null;
  return (
    <Button
      icon="cloud-download-outline"
      label="Restore from backup"
      isBusy={isRestoring}
      onPress={restoreSessions}
    />
  );
}
