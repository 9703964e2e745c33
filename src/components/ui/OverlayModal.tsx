import type { ReactNode } from 'react';
import { Modal } from 'react-native';

interface OverlayModalProps {
  /** Called by Android's back button. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A transparent Modal that also covers the system bars. It is visible while mounted. */
export function OverlayModal({ onDismiss, children }: OverlayModalProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
