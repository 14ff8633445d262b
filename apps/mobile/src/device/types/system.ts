import type { AppErrorKind } from "@rueda/shared/schemas/appErrors";

export interface CheckoutBrowser {
  /** Resolves when the user returns to the app, whether or not they paid. Only the server knows the outcome. */
  openCheckout(checkoutUrl: string): Promise<void>;
  /** Returns, once, the return URL of a checkout that an earlier process of the app opened. */
  takeLaunchReturnUrl(): string | null;
}

export interface Brightness {
  maximizeBrightness(): Promise<void>;
  /** Restores the level from before `maximizeBrightness`. Does nothing when it is already restored. */
  restoreBrightness(): Promise<void>;
}

export type HapticFeedback = "success" | "warning" | "error" | "selection";

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}

/** The screen stays on while at least one `tag` holds a lock. */
export interface KeepAwake {
  acquireLock(tag: string): Promise<void>;
  releaseLock(tag: string): Promise<void>;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  /** Opens the system share sheet. It also resolves when the user dismisses the sheet. */
  shareText(message: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export type ErrorListener = (error: unknown, kind: AppErrorKind) => Promise<void>;

export interface UncaughtErrors {
  /** A fatal error ends the app when `listener` has settled. Returns the unsubscribe function. */
  subscribeToErrors(listener: ErrorListener): () => void;
}
