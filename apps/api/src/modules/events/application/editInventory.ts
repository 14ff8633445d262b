import { randomUUID } from "node:crypto";

import { hasBookableOption } from "@rueda/shared/rules/publication";
import type {
  CreateExtraRequest,
  CreateRoomOptionRequest,
  Extra,
  RoomOption,
  UpdateExtraRequest,
  UpdateRoomOptionRequest
} from "@rueda/shared/schemas/events";
import { omit } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import { isForeignKeyViolation } from "../../../database/rows.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import { requireEvent } from "../infrastructure/eventRepository.ts";
import { deleteExtraRow, insertExtra, lockExtra, saveExtra } from "../infrastructure/extraRepository.ts";
import {
  deleteRoomOptionRow,
  insertRoomOption,
  listRoomOptions,
  lockRoomOption,
  saveRoomOption
} from "../infrastructure/roomOptionRepository.ts";
import type { EventRow } from "../infrastructure/tables.ts";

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

async function requireBookableOption(transaction: Transaction, lockedEvent: EventRow): Promise<void> {
  const { id, publicationStatus } = lockedEvent;
  if (publicationStatus === "open" && !hasBookableOption(await listRoomOptions(transaction, [id]))) {
    throw new AppError("LAST_BOOKABLE_OPTION", `open event ${id} needs a room option with capacity above 0`);
  }
}

export async function updateRoomOption(
  transaction: Transaction,
  lockedEvent: EventRow,
  { expectedVersion, ...changes }: UpdateRoomOptionRequest & { id: string }
): Promise<void> {
  const { roomOption } = await lockRoomOption(transaction, changes.id);
  requireExpectedVersion(roomOption.version, expectedVersion);
  const updatedOption = { ...roomOption, ...changes, version: roomOption.version + 1 };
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
  { expectedVersion, ...changes }: UpdateExtraRequest & { id: string }
): Promise<Extra> {
  return runTransaction(database, async (transaction) => {
    const current = await lockExtra(transaction, changes.id);
    requireExpectedVersion(current.version, expectedVersion);
    const extra = { ...current, ...changes, version: current.version + 1 };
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

export function deleteExtra({ database }: Dependencies, extraId: string): Promise<void> {
  return deleteExtraRow(database, extraId).catch((error) => throwDeletionError(error, extraId));
}
