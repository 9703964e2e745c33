import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import type { RecordingSnapshot } from '@/domain/recording/recording';
import { isShortRecording } from '@/domain/recording/recording-status';
import { hasRoute } from '@/domain/track/segments';

interface FinishDialogProps {
  recording: RecordingSnapshot;
  endTime: number;
  onSave: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

/**
 * Offers Discard only while the recording is short, so a prompt left open cannot discard a long
 * paddle. Both variants share one Dialog, because iOS cannot replace a Modal within one render.
 */
export function FinishDialog({
  recording,
  endTime,
  onSave,
  onDiscard,
  onClose,
}: FinishDialogProps): ReactNode {
  const handleSave = (): void => {
    onClose();
    onSave();
  };
  const handleDiscard = (): void => {
    onClose();
    onDiscard();
  };

  if (isShortRecording(recording, endTime)) {
    const message = hasRoute(recording.points)
      ? 'It lasted less than a minute.'
      : 'GPS didn’t record a route for it.';
    return (
      <Dialog
        icon="timer-sand"
        tone="warning"
        title="Discard this paddle?"
        message={message}
        onDismiss={onClose}
      >
        <Button variant="danger" label="Discard" onPress={handleDiscard} />
        <Button variant="secondary" label="Keep" onPress={handleSave} />
        <Button variant="text" label="Go back" onPress={onClose} />
      </Dialog>
    );
  }
  return (
    <Dialog
      icon="flag-checkered"
      title="Finish this paddle?"
      message="It will be saved to your history."
      onDismiss={onClose}
    >
      <Button size="large" label="Finish and save" onPress={handleSave} />
      <Button size="large" variant="secondary" label="Not yet" onPress={onClose} />
    </Dialog>
  );
}
