import type { OfferTransferRequest, Transfer } from "@rueda/shared/schemas/bookingTransfers";

import { AppError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { findUserByEmail, lockActiveUser, requireActiveUser } from "../../accounts/index.ts";
import { lockBooking, recordBookingHistory, requireOwner, type BookingInput } from "../../bookings/index.ts";
import { notifyUsers } from "../../notifications/index.ts";
import { transferOfferedTexts } from "../domain/transferTexts.ts";
import { findTransfer, insertTransfer, requireTransfer } from "../infrastructure/transferRepository.ts";
import { requireTransferable } from "./moveBookingOwnership.ts";

export function offerTransfer(
  dependencies: Dependencies,
  { user, bookingId, id, email }: BookingInput & OfferTransferRequest
): Promise<Transfer> {
  const now = dependencies.clock.now();
  return runTransaction(dependencies.database, async (transaction) => {
    const account = await findUserByEmail(transaction, email);
    // Users are locked before the booking, as in account deletion.
    await requireActiveUser(transaction, user.id);
    const recipient = account && (await lockActiveUser(transaction, account.id));
    const booking = await lockBooking(transaction, bookingId);
    requireOwner(booking, user);
    const earlierTransfer = await findTransfer(transaction, id);
    if (earlierTransfer) {
      requireSameRequest(earlierTransfer, { bookingId, fromUserId: user.id, toEmail: email });
      return earlierTransfer;
    }

    if (!recipient) throw new AppError("RECIPIENT_NOT_FOUND", `email ${email} has no account`);
    await requireTransferable(transaction, booking, recipient.id);

    const isInserted = await insertTransfer(transaction, {
      id,
      bookingId,
      fromUserId: user.id,
      toUserId: recipient.id,
      createdAt: now.toISOString()
    });
    if (!isInserted) {
      throw new AppError("TRANSFER_IN_PROGRESS", `booking ${bookingId} already has an open transfer`);
    }
    await recordBookingHistory(transaction, { bookingId, action: "transfer_offered", actorId: user.id }, now);

    const transfer = await requireTransfer(transaction, id);
    await notifyUsers(transaction, dependencies, {
      userIds: [recipient.id],
      target: { kind: "transfer_offered", eventId: booking.eventId },
      getText: (language) => transferOfferedTexts[language](transfer)
    });
    return transfer;
  });
}
