import { Mutex } from "es-toolkit";
import { useState, type ReactNode } from "react";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { PresenterLockContext, useModalQueue } from "../../hooks/sheets/useModalQueue";
import { useModalWindowFocus, WindowFocusContext } from "../../hooks/sheets/useModalWindowFocus";

interface FullScreenModalProps {
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Open while mounted. It waits until any other open modal closes, unless it is among that modal's children.
 * Never unmount one together with a nested one: iOS then dismisses only the inner.
 */
export function FullScreenModal({ onRequestClose, children }: FullScreenModalProps) {
  const canPresent = useModalQueue();
  const [nestedLock] = useState(() => new Mutex());
  const { hasWindowFocus, onShow } = useModalWindowFocus();

  if (!canPresent) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onShow={onShow}
      onRequestClose={() => onRequestClose()}
    >
      <PresenterLockContext value={nestedLock}>
        <WindowFocusContext value={hasWindowFocus}>
          {/* On Android, a modal is outside the app's own gesture root. */}
          <GestureHandlerRootView>{children}</GestureHandlerRootView>
        </WindowFocusContext>
      </PresenterLockContext>
    </Modal>
  );
}
