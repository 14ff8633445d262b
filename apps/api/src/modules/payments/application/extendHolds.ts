import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { updateBooking } from "../../bookings/index.ts";
import { getOutageHoldExpiry } from "../domain/checkoutDeadlines.ts";
import type { PaymentRow } from "../infrastructure/tables.ts";
import { lockCheckout } from "./settlement.ts";

/** Gives the unpaid card bookings of a checkout time to be paid after a gateway failure. It never shortens a hold. */
export function extendHolds({ database, clock }: Dependencies, payment: PaymentRow): Promise<void> {
  const expiresAt = getOutageHoldExpiry(clock.now());
  return runTransaction(database, async (transaction) => {
    for (const { booking } of await lockCheckout(transaction, payment)) {
      if (booking.method === "card" && booking.expiresAt !== null && booking.expiresAt < expiresAt) {
        await updateBooking(transaction, booking.id, { expiresAt });
      }
    }
  });
}
