import { createContext, useEffect, useState } from "react";
import { AppState, Platform } from "react-native";

/** False inside a modal that cannot take the keyboard yet. A field that is focused earlier shows no keyboard. */
export const WindowFocusContext = createContext(true);

/** Pass `onShow` to the `Modal`. */
export function useModalWindowFocus() {
  const [hasWindowFocus, setHasWindowFocus] = useState(false);
  // On Android, `onShow` precedes the window focus, which the modal takes from the activity.
  const usesBlurEvent = Platform.OS === "android";

  useEffect(() => {
    if (!usesBlurEvent) return;
    const subscription = AppState.addEventListener("blur", () => setHasWindowFocus(true));
    return () => subscription.remove();
  }, [usesBlurEvent]);

  return { hasWindowFocus, onShow: usesBlurEvent ? undefined : () => setHasWindowFocus(true) };
}
