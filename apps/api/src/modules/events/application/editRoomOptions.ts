import { randomUUID } from "node:crypto";

import { hasBookableOption } from "@rueda/shared/rules/publication";
import type { RoomOption } from "@rueda/shared/schemas/events";
import type {
  CreateRoomOptionRequest,
  UpdateRoomOptionRequest
} from "@rueda/shared/schemas/inventoryRequests";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import { requireEvent } from "../infrastructure/eventRepository.ts";
import {
  deleteRoomOptionRow,
  insertRoomOption,
  listRoomOptions,
  lockRoomOption,
  requireRoomOption,
  saveRoomOption
} from "../infrastructure/roomOptionRepository.ts";
import type { EventRow } from "../infrastructure/tables.ts";
import { addCurrentPrice } from "./readEvents.ts";
import { throwDeletionError } from "./throwDeletionError.ts";

export function createRoomOption(
  { database, clock }: Dependencies,
  { id = randomUUID(), priceCents, ...request }: CreateRoomOptionRequest & { eventId: string }
): Promise<RoomOption> {
  const fields = { ...request, basePriceCents: priceCents };
  return runTransaction(database, async (transaction) => {
    await requireEvent(transaction, fields.eventId);
    await insertRoomOption(transaction, { ...fields, id });
    const { roomOption, event } = await requireRoomOption(transaction, id);
    requireSameRequest(roomOption, fields);
    return addCurrentPrice(roomOption, event, clock.now());
  });
}

async function requireBookableOption(transaction: Transaction, lockedEvent: EventRow): Promise<void> {
  const { id, publicationStatus } = lockedEvent;
  if (publicationStatus === "open" && !hasBookableOption(await listRoomOptions(transaction, [id]))) {
    throw new AppError("LAST_BOOKABLE_OPTION", `open event ${id} needs a room option with capacity above 0`);
  }
}

export async function updateRoomOption(
  transaction: Transaction,
  lockedEvent: EventRow,
  { expectedVersion, priceCents, ...changes }: UpdateRoomOptionRequest & { id: string }
): Promise<void> {
  const { roomOption } = await lockRoomOption(transaction, changes.id);
  requireExpectedVersion(roomOption.version, expectedVersion);
  const updatedOption = {
    ...roomOption,
    ...changes,
    basePriceCents: priceCents ?? roomOption.basePriceCents,
    version: roomOption.version + 1
  };
  const { capacity, booked } = updatedOption;
  if (capacity < booked) {
    throw new AppError("CAPACITY_BELOW_BOOKED", `capacity ${capacity} is below booked ${booked}`, {
      capacity,
      booked
    });
  }
  if (booked > 0 && updatedOption.type !== roomOption.type) {
    throw new AppError("ITEM_ALREADY_SOLD", `type of room option ${changes.id} cannot change after a sale`);
  }
  await saveRoomOption(transaction, updatedOption);
  await requireBookableOption(transaction, lockedEvent);
}

export async function deleteRoomOption(
  transaction: Transaction,
  lockedEvent: EventRow,
  roomOptionId: string
): Promise<void> {
  await deleteRoomOptionRow(transaction, roomOptionId).catch((error) =>
    throwDeletionError(error, roomOptionId)
  );
  await requireBookableOption(transaction, lockedEvent);
}
