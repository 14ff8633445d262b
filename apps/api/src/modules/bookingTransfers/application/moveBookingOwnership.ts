import { getMaxRoleImbalance } from "@rueda/shared/rules/danceRoles";

import { AppError } from "../../../appError.ts";
import type { Transaction } from "../../../database/connection.ts";
import { isUniqueViolation } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { publishAccessChange } from "../../../realtime/signals.ts";
import { updateUnregisteredUser } from "../../accounts/index.ts";
import {
  deleteBookingAnswers,
  findActiveBooking,
  requireActiveStatus,
  type BookingRow
} from "../../bookings/index.ts";
import { recordReplacedCode } from "../../checkIn/index.ts";
import { requireEvent } from "../../events/index.ts";
import { deleteLocationShare } from "../../locations/index.ts";
import { requireNoPendingPayment } from "../../payments/index.ts";
import { releaseRoomAssignment } from "../../roomAssignments/index.ts";
import type { StoredTransfer } from "../infrastructure/transferRepository.ts";
import { replaceBookingHolder } from "./replaceBookingHolder.ts";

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

interface OwnershipMove {
  booking: BookingRow;
  transfer: StoredTransfer;
  actorId: string;
}

/** Gives a locked booking to the transfer's recipient, without the previous holder's room and answers. */
export async function moveBookingOwnership(
  transaction: Transaction,
  dependencies: Dependencies,
  { booking, transfer, actorId }: OwnershipMove
): Promise<void> {
  const { toUserId, acceptedConditions, conditionsAcceptedAt } = transfer;
  await requireTransferable(transaction, booking, toUserId);
  await requireSettledBalance(transaction, booking);
  await recordReplacedCode(transaction, booking);
  await releaseRoomAssignment(transaction, dependencies, booking, actorId);
  await deleteLocationShare(transaction, booking);
  await deleteBookingAnswers(transaction, booking.id);
  await publishAccessChange(transaction, booking.userId);
  if (!booking.isAttendeeRegistered) {
    // The name remains for that attendee's payments and replaced QR code.
    await updateUnregisteredUser(transaction, booking.userId, { phone: null, email: null, city: null });
  }

  // Where roles are balanced, the bed was sold to this role. Clearing it would let the role oversell.
  const isRoleKept = getMaxRoleImbalance(await requireEvent(transaction, booking.eventId)) !== null;
  try {
    await replaceBookingHolder(transaction, dependencies, booking, {
      userId: toUserId,
      acceptedConditions,
      conditionsAcceptedAt,
      roommateName: null,
      danceRole: isRoleKept ? booking.danceRole : null,
      cancellationRequestedAt: null,
      paymentReportedAt: null
    });
  } catch (error) {
    throw isUniqueViolation(error) ? createRecipientBookedError(toUserId) : error;
  }
}
