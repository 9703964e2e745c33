import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { RecordingSnapshot } from '@/domain/recording/recording';
import { hasRoute } from '@/domain/recording/recording-status';

interface ShortSessionDialogProps {
  recording: RecordingSnapshot;
  onKeep: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

export function ShortSessionDialog({
  recording,
  onKeep,
  onDiscard,
  onClose,
}: ShortSessionDialogProps): ReactNode {
  const message = hasRoute(recording)
    ? 'It lasted less than a minute.'
    : 'GPS did not record a route for it.';
  const closeAndRun = (action: () => void): void => {
    onClose();
    action();
  };
  return (
    <Dialog
      icon="timer-sand"
      tone="warning"
      title="Discard this paddle?"
      message={message}
      onDismiss={onClose}
    >
      <Button variant="danger" label="Discard" onPress={() => closeAndRun(onDiscard)} />
      <Button variant="secondary" label="Keep" onPress={() => closeAndRun(onKeep)} />
      <Button variant="text" label="Go back" onPress={onClose} />
    </Dialog>
  );
}
