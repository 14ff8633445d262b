import { isOptionOnSale } from "@rueda/shared/rules/availability";
import type { RoomOption, UpdateRoomOptionRequest } from "@rueda/shared/schemas/events";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  addCurrentPrice,
  deleteRoomOption,
  findRoomOption,
  lockEvent,
  requireRoomOption,
  updateRoomOption
} from "../../events/index.ts";
import { closeWaitlist, offerFreeBeds } from "../../waitlist/index.ts";

/** Added capacity goes to the waiting list first. An option that leaves the sale ends its waiting list. */
export function changeRoomOption(
  dependencies: Dependencies,
  changes: UpdateRoomOptionRequest & { id: string }
): Promise<RoomOption> {
  return runTransaction(dependencies.database, async (transaction) => {
    const { event } = await requireRoomOption(transaction, changes.id);
    await updateRoomOption(transaction, await lockEvent(transaction, event.id), changes);
    const { roomOption } = await requireRoomOption(transaction, changes.id);
    if (isOptionOnSale(roomOption)) await offerFreeBeds(transaction, dependencies, changes.id);
    else await closeWaitlist(transaction, dependencies, changes.id);

    // The waiting list may have changed `booked`.
    const saved = await requireRoomOption(transaction, changes.id);
    return addCurrentPrice(saved.roomOption, saved.event, dependencies.clock.now());
  });
}

/** Deletes the option and notifies its waiting list. A repeat changes nothing. */
export function removeRoomOption(dependencies: Dependencies, roomOptionId: string): Promise<void> {
  return runTransaction(dependencies.database, async (transaction) => {
    const row = await findRoomOption(transaction, roomOptionId);
    if (!row) return;
    const event = await lockEvent(transaction, row.event.id);
    await closeWaitlist(transaction, dependencies, roomOptionId);
    await deleteRoomOption(transaction, event, roomOptionId);
  });
}
