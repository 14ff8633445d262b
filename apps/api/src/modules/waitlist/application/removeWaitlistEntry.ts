import type { Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { moveInventory, type InventoryItems } from "../../bookings/index.ts";
import { lockEventRoomOptions } from "../../events/index.ts";
import type { WaitlistRow } from "../infrastructure/tables.ts";
import { deleteWaitlistRow, listUserWaitlistRows } from "../infrastructure/waitlistRepository.ts";
import { offerFreeBeds } from "./offerFreeBeds.ts";

/** Deletes the entry and returns the bed that it held, if any. The caller holds its counter and releases it. */
export async function deleteWaitlistEntry(
  transaction: Transaction,
  entryId: string
): Promise<InventoryItems> {
  const entry = await deleteWaitlistRow(transaction, entryId);
  return entry?.heldUntil ? { roomOptionId: entry.roomOptionId } : {};
}

/** Deletes the entry and offers its held bed to the next in line. */
export async function removeWaitlistEntry(
  transaction: Transaction,
  dependencies: Dependencies,
  { id, eventId }: WaitlistRow
): Promise<void> {
  await lockEventRoomOptions(transaction, eventId);
  await moveInventory(transaction, { release: [await deleteWaitlistEntry(transaction, id)] });
  await offerFreeBeds(transaction, dependencies, eventId);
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
