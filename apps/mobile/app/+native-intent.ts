import { PAYMENT_RETURN_URL } from "@rueda/shared/schemas/payments";

/** Android also delivers the checkout's return URL as a deep link. Returning null keeps the current screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return path.startsWith(PAYMENT_RETURN_URL) ? null : path;
}
