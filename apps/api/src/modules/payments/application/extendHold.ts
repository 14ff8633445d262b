import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { lockBooking, updateBooking } from "../../bookings/index.ts";
import { getOutageHoldExpiry } from "../domain/checkoutDeadlines.ts";

/** Gives an unpaid card booking time to be paid after a gateway failure. It never shortens a hold. */
export function extendHold({ database, clock }: Dependencies, bookingId: string): Promise<void> {
  const expiresAt = getOutageHoldExpiry(clock.now());
  return runTransaction(database, async (transaction) => {
    const booking = await lockBooking(transaction, bookingId);
    if (booking.method === "card" && booking.expiresAt !== null && booking.expiresAt < expiresAt) {
      await updateBooking(transaction, bookingId, { expiresAt });
    }
  });
}
