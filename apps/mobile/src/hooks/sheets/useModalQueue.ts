import { Mutex } from "es-toolkit";
import { createContext, use, useEffect, useState } from "react";

import { runAfterModalDismissal } from "./runAfterModalDismissal";

/** iOS presents one modal at a time over the app, and one over each modal. Each presenter has a lock. */
export const PresenterLockContext = createContext(new Mutex());

/** Returns true once every earlier modal of the same presenter has been dismissed. */
export function useModalQueue(): boolean {
  const lock = use(PresenterLockContext);
  const [hasLock, setHasLock] = useState(false);

  useEffect(() => {
    const acquisition = lock.acquire().then(() => setHasLock(true));
    return () => void acquisition.then(() => runAfterModalDismissal(() => lock.release()));
  }, [lock]);

  return hasLock;
}
