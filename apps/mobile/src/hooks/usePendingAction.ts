import { useRef, useState } from "react";

/** Tracks the promise that `action` returns, and ignores calls until that promise settles. */
export function usePendingAction(action: (() => unknown) | undefined) {
  // State updates are asynchronous, so only a ref blocks a second press in the same frame.
  const isLocked = useRef(false);
  const [isPending, setIsPending] = useState(false);

  function runAction() {
    if (isLocked.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;

    isLocked.current = true;
    setIsPending(true);
    void result.finally(() => {
      isLocked.current = false;
      setIsPending(false);
    });
  }

  return { runAction, isPending };
}
