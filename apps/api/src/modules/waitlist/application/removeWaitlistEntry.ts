import { uniq } from "es-toolkit";

import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { moveInventory, type InventoryItems } from "../../bookings/index.ts";
import { lockRoomOption } from "../../events/index.ts";
import type { WaitlistRow } from "../infrastructure/tables.ts";
import { deleteWaitlistRow, listUserWaitlistRows } from "../infrastructure/waitlistRepository.ts";
import { offerFreeBeds } from "./offerFreeBeds.ts";

/**
 * Deletes the entry and returns the bed that it held, if any, for the caller to release. A caller that
 * moves other options' counters too passes `otherRoomOptionIds`, so that all are locked in id order.
 */
export async function deleteWaitlistEntry(
  transaction: Transaction,
  { id, roomOptionId }: Pick<WaitlistRow, "id" | "roomOptionId">,
  otherRoomOptionIds: string[] = []
): Promise<InventoryItems> {
  for (const lockedId of uniq([roomOptionId, ...otherRoomOptionIds]).sort()) {
    await lockRoomOption(transaction, lockedId);
  }
  const entry = await deleteWaitlistRow(transaction, id);
  return entry?.heldUntil ? { roomOptionId } : {};
}

/** Deletes the entry and offers its held bed to the next in line. */
export async function removeWaitlistEntry(
  transaction: Transaction,
  dependencies: Dependencies,
  entry: Pick<WaitlistRow, "id" | "roomOptionId">
): Promise<void> {
  await moveInventory(transaction, { release: [await deleteWaitlistEntry(transaction, entry)] });
  await offerFreeBeds(transaction, dependencies, entry.roomOptionId);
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
