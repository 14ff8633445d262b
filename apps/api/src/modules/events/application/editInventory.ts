import { randomUUID } from "node:crypto";

import type {
  CreateExtraRequest,
  CreateRoomOptionRequest,
  Extra,
  ExtraRequest,
  RoomOption,
  RoomOptionRequest
} from "@rueda/shared/schemas/events";
import { omit } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import { isForeignKeyViolation } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { requireEvent } from "../infrastructure/eventRepository.ts";
import { deleteExtraRow, insertExtra, lockExtra, saveExtra } from "../infrastructure/extraRepository.ts";
import {
  deleteRoomOptionRow,
  insertRoomOption,
  lockRoomOption,
  saveRoomOption
} from "../infrastructure/roomOptionRepository.ts";

export function createRoomOption(
  { database }: Dependencies,
  { id = randomUUID(), ...fields }: CreateRoomOptionRequest & { eventId: string }
): Promise<RoomOption> {
  return runTransaction(database, async (transaction) => {
    await requireEvent(transaction, fields.eventId);
    const option =
      (await insertRoomOption(transaction, { ...fields, id })) ??
      (await lockRoomOption(transaction, id)).roomOption;
    requireSameRequest(option, fields);
    return option;
  });
}

export async function updateRoomOption(
  transaction: Transaction,
  changes: Partial<RoomOptionRequest> & { id: string }
): Promise<void> {
  const { roomOption } = await lockRoomOption(transaction, changes.id);
  const updatedOption = { ...roomOption, ...changes };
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
}

export function createExtra(
  { database }: Dependencies,
  { id = randomUUID(), ...fields }: CreateExtraRequest & { eventId: string }
): Promise<Extra> {
  return runTransaction(database, async (transaction) => {
    await requireEvent(transaction, fields.eventId);
    const extra = (await insertExtra(transaction, { ...fields, id })) ?? (await lockExtra(transaction, id));
    // Sales since the first request have changed `stock`.
    requireSameRequest(extra, omit(fields, ["stock"]));
    return extra;
  });
}

export function updateExtra(
  { database }: Dependencies,
  changes: Partial<ExtraRequest> & { id: string }
): Promise<Extra> {
  return runTransaction(database, async (transaction) => {
    const extra = { ...(await lockExtra(transaction, changes.id)), ...changes };
    await saveExtra(transaction, extra);
    return extra;
  });
}

/** The foreign keys of bookings refuse the deletion of anything that was ever sold. */
function throwDeletionError(error: unknown, id: string): never {
  throw isForeignKeyViolation(error)
    ? new AppError("ITEM_ALREADY_SOLD", `item ${id} has been sold and cannot be deleted`)
    : error;
}

export function deleteRoomOption({ database }: Dependencies, roomOptionId: string): Promise<void> {
  return deleteRoomOptionRow(database, roomOptionId).catch((error) =>
    throwDeletionError(error, roomOptionId)
  );
}

export function deleteExtra({ database }: Dependencies, extraId: string): Promise<void> {
  return deleteExtraRow(database, extraId).catch((error) => throwDeletionError(error, extraId));
}
