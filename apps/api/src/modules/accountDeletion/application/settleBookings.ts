import { getDeletionEffect, isBookingSettled } from "@rueda/shared/rules/accountDeletion";
import { getEventStatus } from "@rueda/shared/rules/eventTime";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { eraseContactDetails } from "../../accounts/index.ts";
import {
  clearHolderNameChanges,
  deleteUserStaffNotes,
  generateQrToken,
  lockActiveBookings,
  updateBooking
} from "../../bookings/index.ts";
import { closeBooking, saveCancellationRequest } from "../../bookingWorkflows/index.ts";
import { recordReplacedCode } from "../../checkIn/index.ts";
import { isRefundDueToPayer } from "../infrastructure/isRefundDueToPayer.ts";
import { listUserBookings } from "../infrastructure/listUserBookings.ts";

/** Cancels the user's unpaid bookings. One with money loses its QR code and waits for staff. */
export async function withdrawUserBookings(
  transaction: Transaction,
  dependencies: Dependencies,
  userId: string
): Promise<void> {
  const now = dependencies.clock.now();
  await lockActiveBookings(transaction, { userId });

  for (const { booking, event } of await listUserBookings(transaction, userId)) {
    const effect = getDeletionEffect(booking, getEventStatus(event, now));
    if (effect === "cancelled") {
      await closeBooking(transaction, dependencies, { booking, status: "cancelled", actorId: userId });
    } else if (effect === "cancellation_requested") {
      await recordReplacedCode(transaction, booking);
      await updateBooking(transaction, booking.id, { qrToken: generateQrToken() });
      await saveCancellationRequest(transaction, dependencies, booking);
    }
  }
}

/** Erases a deleted user's name, phone number and staff notes, unless staff still need them for a booking. */
export async function eraseContactIfSettled(
  transaction: Transaction,
  userId: string,
  now: Date
): Promise<void> {
  const rows = await listUserBookings(transaction, userId);
  if (!rows.every(({ booking, event }) => isBookingSettled(booking, getEventStatus(event, now)))) return;
  if (await isRefundDueToPayer(transaction, userId)) return;
  await eraseContactDetails(transaction, userId);
  await clearHolderNameChanges(transaction, userId);
  await deleteUserStaffNotes(transaction, userId);
}
