import { noop, withTimeout } from "es-toolkit";
import type { ErrorListener, UncaughtErrors } from "../types/system";

const LISTENER_TIMEOUT_MS = 1_000;

declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, reason: unknown) => void;
  }): void;
};

/** React Native tracks rejections only in a development build. */
function trackRejections(listener?: ErrorListener): void {
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled(_id, reason) {
      console.error("Unhandled promise rejection", reason);
      void listener?.(reason, "rejection");
    }
  });
}

export const uncaughtErrors: UncaughtErrors = {
  subscribeToErrors(listener) {
    const defaultHandler = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler(async (error, isFatal) => {
      await withTimeout(() => listener(error, isFatal ? "fatal" : "uncaught"), LISTENER_TIMEOUT_MS).catch(
        noop
      );
      defaultHandler(error, isFatal);
    });
    trackRejections(listener);

    return () => {
      ErrorUtils.setGlobalHandler(defaultHandler);
      trackRejections();
    };
  }
};
