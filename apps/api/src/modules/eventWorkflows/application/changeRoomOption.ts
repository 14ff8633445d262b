import { isOptionOnSale } from "@rueda/shared/rules/availability";
import type { RoomOption } from "@rueda/shared/schemas/events";
import type { UpdateRoomOptionRequest } from "@rueda/shared/schemas/inventoryRequests";
import type { ExpectedVersionQuery } from "@rueda/shared/schemas/preconditions";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import {
  addCurrentPrice,
  deleteRoomOption,
  findRoomOption,
  lockEvent,
  lockEventRoomOptions,
  requireRoomOption,
  updateRoomOption
} from "../../events/index.ts";
import { requireBedsForOccupants } from "../../roomAssignments/index.ts";
import { closeWaitlist, offerFreeBeds } from "../../waitlist/index.ts";

/** Added capacity goes to the waiting list first. An option that leaves the sale ends its waiting list. */
export function changeRoomOption(
  dependencies: Dependencies,
  changes: UpdateRoomOptionRequest & { id: string }
): Promise<RoomOption> {
  return runTransaction(dependencies.database, async (transaction) => {
    const { event } = await requireRoomOption(transaction, changes.id);
    const lockedEvent = await lockEvent(transaction, event.id);
    const { id, bedsPerRoom } = changes;
    if (bedsPerRoom) await requireBedsForOccupants(transaction, { id, eventId: event.id, bedsPerRoom });
    await lockEventRoomOptions(transaction, event.id);
    await updateRoomOption(transaction, lockedEvent, changes);

    const { roomOption } = await requireRoomOption(transaction, changes.id);
    if (!isOptionOnSale(roomOption)) await closeWaitlist(transaction, dependencies, changes.id);
    await offerFreeBeds(transaction, dependencies, event.id);

    // The waiting list may have changed `booked`.
    const saved = await requireRoomOption(transaction, changes.id);
    return addCurrentPrice(saved.roomOption, saved.event, dependencies.clock.now());
  });
}

/** Deletes the option and notifies its waiting list. A repeat changes nothing. */
export function removeRoomOption(
  dependencies: Dependencies,
  { roomOptionId, expectedVersion }: ExpectedVersionQuery & { roomOptionId: string }
): Promise<void> {
  return runTransaction(dependencies.database, async (transaction) => {
    const row = await findRoomOption(transaction, roomOptionId);
    if (!row) return;
    const event = await lockEvent(transaction, row.event.id);
    const { roomOption } = await requireRoomOption(transaction, roomOptionId);
    requireExpectedVersion(roomOption.version, expectedVersion);
    await lockEventRoomOptions(transaction, event.id);
    await closeWaitlist(transaction, dependencies, roomOptionId);
    await deleteRoomOption(transaction, event, roomOptionId);
    // The option's holds no longer use their roles' allowance.
    await offerFreeBeds(transaction, dependencies, event.id);
  });
}
