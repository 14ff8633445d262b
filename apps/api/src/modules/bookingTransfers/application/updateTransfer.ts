import type { User } from "@rueda/shared/schemas/accounts";
import type { Transfer, UpdateTransferRequest } from "@rueda/shared/schemas/bookingTransfers";

import { AppError, createNotFoundError } from "../../../appError.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedOutstanding } from "../../../preconditions.ts";
import { lockActiveUser } from "../../accounts/index.ts";
import {
  formatBookingReference,
  lockBooking,
  recordBookingHistory,
  requireAcceptedConditions
} from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
import { notifyStaff, notifyUsers } from "../../notifications/index.ts";
import { resolvePendingPayment } from "../../payments/index.ts";
import { approvalRequestTexts } from "../domain/approvalRequestTexts.ts";
import { canSetTransferState } from "../domain/transferRules.ts";
import { transferAcceptedTexts, transferApprovedTexts, transferEndedTexts } from "../domain/transferTexts.ts";
import { requireTransfer, updateOpenTransfer } from "../infrastructure/transferRepository.ts";
import { moveBookingOwnership, requireTransferable } from "./moveBookingOwnership.ts";

const endedOutcome = { action: "transfer_cancelled", texts: transferEndedTexts } as const;
const outcomesByState = {
  accepted: { action: "transfer_accepted", texts: transferAcceptedTexts },
  approved: { action: "transferred", texts: transferApprovedTexts },
  declined: endedOutcome,
  withdrawn: endedOutcome,
  rejected: endedOutcome
} as const;

export async function updateTransfer(
  dependencies: Dependencies,
  {
    user,
    transferId,
    state,
    expectedOutstandingCents,
    acceptedConditions
  }: UpdateTransferRequest & { user: User; transferId: string }
): Promise<Transfer> {
  const { database, clock } = dependencies;
  const snapshot = await requireTransfer(database, transferId);
  if (!canSetTransferState(user, snapshot, state)) throw createNotFoundError("transfer", transferId);

  const { bookingId, eventId, fromUserId, toUserId } = snapshot;
  if (state === "approved" && snapshot.state === "accepted")
    await resolvePendingPayment(dependencies, bookingId);

  return runTransaction(database, async (transaction) => {
    // Waits for a concurrent deletion of the recipient, which withdraws the transfer.
    await lockActiveUser(transaction, toUserId);
    const booking = await lockBooking(transaction, bookingId);
    const transfer = await requireTransfer(transaction, transferId);
    if (transfer.state === state) return transfer;

    const lacksAcceptance = state === "approved" && transfer.state !== "accepted";
    if (lacksAcceptance || !(await updateOpenTransfer(transaction, transferId, { state }))) {
      throw new AppError(
        "TRANSFER_STATE_INVALID",
        `transfer ${transferId} cannot go from ${transfer.state} to ${state}`,
        { state: transfer.state }
      );
    }
    if (state === "accepted") {
      await requireTransferable(transaction, booking, toUserId);
      requireExpectedOutstanding(booking.outstandingCents, expectedOutstandingCents);
      const event = await requireEvent(transaction, eventId);
      const acceptance = requireAcceptedConditions(event, acceptedConditions, clock.now());
      await updateOpenTransfer(transaction, transferId, { state, ...acceptance });
      const reference = formatBookingReference(booking.serialNumber);
      await notifyStaff(transaction, dependencies, {
        actorId: user.id,
        target: { kind: "transfer_approval_requested", eventId },
        getText: (language) => approvalRequestTexts[language]({ reference, eventName: event.name })
      });
    }
    if (state === "approved")
      await moveBookingOwnership(transaction, dependencies, { booking, transfer, actorId: user.id });

    const { action, texts } = outcomesByState[state];
    await recordBookingHistory(transaction, { bookingId, action, actorId: user.id }, clock.now());
    await notifyUsers(transaction, dependencies, {
      userIds: [fromUserId, toUserId].filter((userId) => userId !== user.id),
      target: { kind: "transfer_updated", eventId },
      getText: (language) => texts[language](transfer)
    });
    return requireTransfer(transaction, transferId);
  });
}
