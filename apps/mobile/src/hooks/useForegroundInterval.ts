import { useEffect, useEffectEvent } from "react";

import { useIsInBackground } from "./useIsInBackground";

/** Calls `callback` on mount, on each return to the foreground, and every `intervalMs` in the foreground. */
export function useForegroundInterval(callback: () => unknown, intervalMs: number): void {
  const isInBackground = useIsInBackground();
  const runCallback = useEffectEvent(callback);

  useEffect(() => {
    if (isInBackground) return;
    runCallback();
    const timer = setInterval(() => runCallback(), intervalMs);
    return () => clearInterval(timer);
  }, [isInBackground, intervalMs]);
}
