import { PAYMENT_RETURN_URL } from "@rueda/shared/schemas/payments";

/**
 * Android also delivers the checkout's return URL as a deep link. Returning null keeps the current screen.
 * After a cold start `useCheckoutReturn` follows it, because the Unlock screen would discard a redirect.
 */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(PAYMENT_RETURN_URL) ? null : path;
}
