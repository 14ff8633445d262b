import type { User } from "@rueda/shared/schemas/accounts";
import { compact } from "es-toolkit";

import { createNotFoundError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { lockRoomOption, moveInventory, type InventoryItems } from "../../events/index.ts";
import type { WaitlistRow } from "../infrastructure/tables.ts";
import {
  deleteWaitlistRow,
  findWaitlistRow,
  listUserWaitlistRows
} from "../infrastructure/waitlistRepository.ts";
import { offerFreeBeds } from "./offerFreeBeds.ts";

/** Deletes the entry. Its held bed goes to `reserve` if that is for the same option, or else passes on. */
export async function removeWaitlistEntry(
  transaction: Transaction,
  dependencies: Dependencies,
  { id, roomOptionId }: Pick<WaitlistRow, "id" | "roomOptionId">,
  reserve: InventoryItems = {}
): Promise<void> {
  for (const lockedId of compact([roomOptionId, reserve.roomOptionId]).sort()) {
    await lockRoomOption(transaction, lockedId);
  }
  const entry = await deleteWaitlistRow(transaction, id);
  await moveInventory(transaction, { reserve, release: entry?.heldUntil ? { roomOptionId } : {} });
  await offerFreeBeds(transaction, dependencies, roomOptionId);
}

export async function removeUserWaitlistEntries(
  transaction: Transaction,
  dependencies: Dependencies,
  userId: string
): Promise<void> {
  for (const entry of await listUserWaitlistRows(transaction, userId)) {
    await removeWaitlistEntry(transaction, dependencies, entry);
  }
}

export function leaveWaitlist(
  dependencies: Dependencies,
  { user, entryId }: { user: User; entryId: string }
): Promise<void> {
  return runTransaction(dependencies.database, async (transaction) => {
    const entry = await findWaitlistRow(transaction, entryId);
    if (!entry || (entry.userId !== user.id && user.role !== "staff"))
      throw createNotFoundError("waitlist entry", entryId);
    await removeWaitlistEntry(transaction, dependencies, entry);
  });
}
