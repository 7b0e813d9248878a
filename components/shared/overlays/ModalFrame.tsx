import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal } from 'react-native';

export interface OverlayProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Holds and returns focus, closes on Back or Escape, and keeps its content above the keyboard. */
export function ModalFrame({ title, onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-canvas/80">
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}
