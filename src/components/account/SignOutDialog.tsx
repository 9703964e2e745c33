import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { formatCount } from '@/domain/units';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useRuntime } from '@/hooks/use-runtime';
import { useQueuedCount } from '@/hooks/use-sync-status';
import { STORAGE_ERROR_MESSAGE } from '@/hooks/use-toast';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { account } = useRuntime();
  const queuedCount = useQueuedCount();
  const [signOut] = useAsyncAction(() => {
    onClose();
    return account.signOut();
  }, STORAGE_ERROR_MESSAGE);
  const consequence =
    queuedCount > 0
      ? `${formatCount(queuedCount, 'change')} will sync when you next sign in to this account.`
      : 'New ones won’t be backed up until you sign in again.';
  return (
    <Dialog
      icon="logout"
      title="Sign out?"
      message={`Your paddles stay on this phone. ${consequence}`}
      onDismiss={onClose}
    >
      <Button label="Sign out" onPress={signOut} />
      <Button variant="secondary" label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
