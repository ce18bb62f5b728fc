import type { ReactNode } from 'react';
import { Modal } from 'react-native';

type Props = { label: string; onClose: () => void; children: ReactNode };

/** Lies over the whole window. Back and Escape ask it to close. */
export function Overlay({ label, onClose, children }: Props): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
