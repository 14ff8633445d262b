import { useEffect, useState, type ReactNode } from "react";
import { Modal } from "react-native";

/** iOS ignores a modal that is presented while the previous one is still being dismissed. */
const DISMISSAL_DURATION_MS = 100;

let lastDismissalMs = -Infinity;

interface FullScreenModalProps {
  onRequestClose: () => void;
  children: ReactNode;
}

/** Open while mounted. Never unmount one together with a nested one: iOS then dismisses only the inner. */
export function FullScreenModal({ onRequestClose, children }: FullScreenModalProps) {
  const [isPresented, setIsPresented] = useState(false);

  useEffect(() => {
    const delayMs = Math.max(0, lastDismissalMs + DISMISSAL_DURATION_MS - performance.now());
    const timer = setTimeout(() => setIsPresented(true), delayMs);
    return () => {
      clearTimeout(timer);
      lastDismissalMs = performance.now();
    };
  }, []);

  if (!isPresented) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={() => onRequestClose()}
    >
      {children}
    </Modal>
  );
}
