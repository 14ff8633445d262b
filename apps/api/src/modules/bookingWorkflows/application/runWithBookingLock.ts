import type { Booking } from "@rueda/shared/schemas/bookings";

import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { loadBookingView, lockBooking, type BookingRow } from "../../bookings/index.ts";

/** Runs `work` in a transaction that holds the booking's lock, and returns the resulting booking. */
export function runWithBookingLock(
  { database, clock }: Dependencies,
  bookingId: string,
  work: (transaction: Transaction, booking: BookingRow, now: Date) => Promise<void>
): Promise<Booking> {
  const now = clock.now();
  return runTransaction(database, async (transaction) => {
    await work(transaction, await lockBooking(transaction, bookingId), now);
    // Read under the lock: after a concurrent claim or transfer, it would contain the new owner's `qrToken`.
    return loadBookingView(transaction, bookingId, now);
  });
}
