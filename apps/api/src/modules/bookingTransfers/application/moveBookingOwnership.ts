import { AppError } from "../../../appError.ts";
import type { Transaction } from "../../../database/connection.ts";
import { isUniqueViolation } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishAccessChange } from "../../../realtime/signals.ts";
import {
  findActiveBooking,
  generateQrToken,
  requireActiveStatus,
  updateBooking,
  type BookingRow
} from "../../bookings/index.ts";
import { recordReplacedCode } from "../../checkIn/index.ts";
import { deleteLocationShare } from "../../locations/index.ts";
import { requireNoPendingPayment } from "../../payments/index.ts";
import { releaseRoomAssignment } from "../../roomAssignments/index.ts";
import { findUserWaitlistRow, removeWaitlistEntry } from "../../waitlist/index.ts";

function createRecipientBookedError(recipientId: string): AppError {
  return new AppError(
    "RECIPIENT_ALREADY_BOOKED",
    `user ${recipientId} already has an active booking for the event`
  );
}

export async function requireTransferable(
  transaction: Transaction,
  booking: BookingRow,
  recipientId: string
): Promise<void> {
  requireActiveStatus(booking);
  if (booking.checkedInAt)
    throw new AppError("BOOKING_CHECKED_IN", `booking ${booking.id} is already checked in`);
  if (await findActiveBooking(transaction, booking.eventId, recipientId))
    throw createRecipientBookedError(recipientId);
}

/** Money that is owed to the sender, or still being charged to them, must not pass to the recipient. */
async function requireSettledBalance(
  transaction: Transaction,
  { id, refundDueCents }: BookingRow
): Promise<void> {
  if (refundDueCents > 0) {
    throw new AppError("TRANSFER_REFUND_DUE", `booking ${id} has refundDueCents ${refundDueCents}`, {
      refundDueCents
    });
  }
  await requireNoPendingPayment(transaction, id);
}

/** Gives a locked booking to `recipientId`, with a new QR token and without the previous holder's room. */
export async function moveBookingOwnership(
  transaction: Transaction,
  dependencies: Dependencies,
  { booking, recipientId, actorId }: { booking: BookingRow; recipientId: string; actorId: string }
): Promise<void> {
  await requireTransferable(transaction, booking, recipientId);
  await requireSettledBalance(transaction, booking);
  await recordReplacedCode(transaction, booking);
  await releaseRoomAssignment(transaction, dependencies, booking, actorId);
  try {
    await updateBooking(transaction, booking.id, {
      userId: recipientId,
      qrToken: generateQrToken(),
      roommateName: null,
      cancellationRequestedAt: null,
      version: booking.version + 1
    });
  } catch (error) {
    throw isUniqueViolation(error) ? createRecipientBookedError(recipientId) : error;
  }
  await deleteLocationShare(transaction, booking);
  await publishAccessChange(transaction, booking.userId);

  const waitlistEntry = await findUserWaitlistRow(transaction, booking.eventId, recipientId);
  if (waitlistEntry) await removeWaitlistEntry(transaction, dependencies, waitlistEntry);
}
