import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { notifyBookingOwner, type BookingRow } from "../../bookings/index.ts";
import { formatEuros } from "../../notifications/index.ts";
import { bookingChangedTexts } from "../domain/changeTexts.ts";

/** Tells the owner the total of `booking` after a change by staff. */
export function notifyBookingChange(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: BookingRow
): Promise<void> {
  return notifyBookingOwner(transaction, dependencies, {
    booking,
    kind: "booking_changed",
    getText: (language, eventName) =>
      bookingChangedTexts[language]({ eventName, total: formatEuros(booking.totalCents, language) })
  });
}
