import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { generateQrToken, updateBooking, type BookingRow } from "../../bookings/index.ts";
import { findUserWaitlistRow, removeWaitlistEntry } from "../../waitlist/index.ts";

/**
 * The last step of a transfer and of a claim: gives a locked booking to the account `changes.userId`, with
 * a new QR token. Throws a unique violation when that account has an active booking for the event.
 */
export async function replaceBookingHolder(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: BookingRow,
  changes: Partial<BookingRow> & Pick<BookingRow, "userId" | "acceptedConditions" | "conditionsAcceptedAt">
): Promise<void> {
  await updateBooking(transaction, booking.id, {
    ...changes,
    isAttendeeRegistered: true,
    qrToken: generateQrToken(),
    version: booking.version + 1
  });

  const waitlistEntry = await findUserWaitlistRow(transaction, booking.eventId, changes.userId);
  if (waitlistEntry) await removeWaitlistEntry(transaction, dependencies, waitlistEntry);
}
