import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';

export function FinishDialog({
  onSave,
  onClose,
}: {
  onSave: () => void;
  onClose: () => void;
}): ReactNode {
  const handleSave = (): void => {
    onClose();
    onSave();
  };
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
