import { useGetMyBookingsQuery } from "../../api/bookingsApi";
import { useGetReceiptsQuery } from "../../api/paymentsApi";

const pollingIntervalMs = 10_000;

/** Refetches the booking and its receipts while `isEnabled`, so that a late settlement is not paid again. */
export function useBalancePolling(bookingId: string, isEnabled: boolean) {
  const options = { skip: !isEnabled, pollingInterval: pollingIntervalMs, skipPollingIfUnfocused: true };
  useGetMyBookingsQuery(undefined, options);
  useGetReceiptsQuery(bookingId, options);
}
