import type { ReactNode } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import type { Session } from '@/domain/session/session';
import { getLocalStart, PADDLE_TYPE_NOUNS } from '@/domain/session/session-labels';
import { formatDistance, joinQuantity } from '@/domain/units';
import { useRuntime } from '@/hooks/use-runtime';
import { useSettings } from '@/hooks/use-settings';
import { useToast } from '@/hooks/use-toast';

interface DeleteSessionDialogProps {
  session: Session;
  onClose: () => void;
  /** Called before the session leaves the store. */
  onConfirm?: () => void;
  onDeleted?: () => void;
}

export function DeleteSessionDialog({
  session,
  onClose,
  onConfirm,
  onDeleted,
}: DeleteSessionDialogProps): ReactNode {
  const { sessionStore } = useRuntime();
  const showToast = useToast();
  const distance = joinQuantity(formatDistance(session.distanceM, useSettings().distanceUnit));
  const date = getLocalStart(session).format('D MMMM');
  const scope = session.ownerUid === null ? 'this phone' : 'all your phones';

  const deleteSession = (): void => {
    onClose();
    onConfirm?.();
    sessionStore
      .deleteSession(session.id)
      .then(onDeleted, () => showToast('Couldn’t delete this paddle. Try again.'));
  };

  return (
    <ConfirmDialog
      icon="trash-can-outline"
      title="Delete this paddle?"
      message={`Your ${distance} ${PADDLE_TYPE_NOUNS[session.type]} on ${date} will be removed from ${scope}. This can’t be undone.`}
      confirmLabel="Delete paddle"
      onConfirm={deleteSession}
      onDismiss={onClose}
    />
  );
}
