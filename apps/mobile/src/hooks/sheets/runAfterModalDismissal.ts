import { Platform } from "react-native";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

/**
 * Runs `action` when the modal that React is unmounting has left the screen. iOS ignores a modal, a picker or
 * a share sheet that is presented earlier.
 *
 * An unmounted `Modal` never calls `onDismiss`, so this follows the unmount through the UI thread's own queue.
 * The order therefore holds however busy either thread is.
 */
export function runAfterModalDismissal(action: () => void): void {
  if (Platform.OS !== "ios") return action();

  // By the next JavaScript frame, React has queued the unmount on the UI thread.
  requestAnimationFrame(() =>
    scheduleOnUI(() => {
      "worklet";
      // A dismissal without animation completes with the first frame, before the callback of the second.
      requestAnimationFrame(() => requestAnimationFrame(() => scheduleOnRN(action)));
    })
  );
}
