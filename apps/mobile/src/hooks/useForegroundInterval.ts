import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";

/** Calls `callback` on mount, on each return to the foreground, and every `intervalMs` in the foreground. */
export function useForegroundInterval(callback: () => unknown, intervalMs: number): void {
  const [appState, setAppState] = useState(AppState.currentState);
  const isInBackground = appState === "background";
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", setAppState);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isInBackground) return;
    runCallback();
    const timer = setInterval(() => runCallback(), intervalMs);
    return () => clearInterval(timer);
  }, [isInBackground, intervalMs]);
}
