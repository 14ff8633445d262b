import type { Transfer } from "@rueda/shared/schemas/bookingTransfers";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { notifyUsers, type NotificationTemplates } from "../../notifications/index.ts";
import { transferEndedTexts, transferUnavailableTexts } from "../domain/transferTexts.ts";
import {
  listOpenBookingTransfers,
  listOpenUserTransfers,
  updateOpenTransfer
} from "../infrastructure/transferRepository.ts";

async function withdrawTransfer(
  transaction: Transaction,
  dependencies: Dependencies,
  transfer: Transfer,
  notice: { userId: string; texts: NotificationTemplates<Transfer> }
): Promise<void> {
  if (!(await updateOpenTransfer(transaction, transfer.id, { state: "withdrawn" }))) return;
  await notifyUsers(transaction, dependencies, {
    userIds: [notice.userId],
    target: { kind: "transfer_updated", eventId: transfer.eventId },
    getText: (language) => notice.texts[language](transfer)
  });
}

/** For a booking that is being closed. Notifies the recipient. */
export async function withdrawBookingTransfer(
  transaction: Transaction,
  dependencies: Dependencies,
  bookingId: string
): Promise<void> {
  for (const transfer of await listOpenBookingTransfers(transaction, bookingId)) {
    const notice = { userId: transfer.toUserId, texts: transferUnavailableTexts };
    await withdrawTransfer(transaction, dependencies, transfer, notice);
  }
}

/** For an account that is being deleted. Notifies the other party of each transfer. */
export async function withdrawUserTransfers(
  transaction: Transaction,
  dependencies: Dependencies,
  userId: string
): Promise<void> {
  for (const transfer of await listOpenUserTransfers(transaction, userId)) {
    const notice =
      transfer.fromUserId === userId
        ? { userId: transfer.toUserId, texts: transferUnavailableTexts }
        : { userId: transfer.fromUserId, texts: transferEndedTexts };
    await withdrawTransfer(transaction, dependencies, transfer, notice);
  }
}
