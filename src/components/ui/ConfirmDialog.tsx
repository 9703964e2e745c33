import type { ReactNode } from 'react';

import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

interface ConfirmDialogProps extends Omit<DialogProps, 'children' | 'tone'> {
  confirmLabel: string;
  onConfirm: () => void;
}

/** Confirms an action that cannot be undone. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog tone="danger" {...dialogProps}>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="secondary" label="Cancel" onPress={dialogProps.onDismiss} />
    </Dialog>
  );
}
