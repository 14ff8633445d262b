import { useEffect, useEffectEvent, useRef, useState } from "react";

import { useToast } from "../useToast";

/**
 * Holds the error that a sheet shows. The refetch after a refusal can unmount the sheet, and a toast then
 * shows the error instead. Call `clearError` before each attempt and when the user closes the sheet.
 */
export function useSheetError() {
  const { showError } = useToast();
  const [error, setError] = useState<unknown>();
  // A state update that is batched with the unmount is never rendered, so the cleanup reads this ref.
  const latestError = useRef<unknown>(undefined);
  const isMounted = useRef(false);

  const showLatestError = useEffectEvent(() => {
    if (latestError.current) showError(latestError.current);
  });
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      showLatestError();
    };
  }, []);

  function storeError(newError: unknown) {
    latestError.current = newError;
    setError(newError);
  }

  return {
    error,
    reportError: (newError: unknown) => (isMounted.current ? storeError(newError) : showError(newError)),
    clearError: () => storeError(undefined)
  };
}
