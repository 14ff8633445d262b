import { throttle } from "es-toolkit";
import { useEffect, useMemo } from "react";

/** Calls the memoised `callback` at most once per `intervalMs`. A call that is pending on unmount runs then. */
export function useThrottledCallback<Arguments extends unknown[]>(
  callback: (...values: Arguments) => void,
  intervalMs: number
) {
  const throttledCallback = useMemo(() => throttle(callback, intervalMs), [callback, intervalMs]);

  useEffect(
    () => () => {
      throttledCallback.flush();
      throttledCallback.cancel();
    },
    [throttledCallback]
  );

  return throttledCallback;
}
