import type { RoomOption } from "@rueda/shared/schemas/events";
import { and, eq, inArray, sql } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { events, roomInventory, roomOptions } from "./tables.ts";

export const roomOptionColumns = {
  id: roomOptions.id,
  eventId: roomOptions.eventId,
  type: roomOptions.type,
  priceCents: roomOptions.priceCents,
  capacity: roomInventory.capacity,
  booked: roomInventory.booked,
  version: roomOptions.version
};

const isInventoryOfOption = eq(roomInventory.roomOptionId, roomOptions.id);

export function listRoomOptions(executor: Executor, eventIds: string[]): Promise<RoomOption[]> {
  return executor
    .select(roomOptionColumns)
    .from(roomOptions)
    .innerJoin(roomInventory, isInventoryOfOption)
    .where(inArray(roomOptions.eventId, eventIds))
    .orderBy(roomOptions.serialNumber);
}

const selectRoomOption = prepareQuery("select_room_option", (executor) =>
  executor
    .select({ roomOption: roomOptionColumns, event: events })
    .from(roomOptions)
    .innerJoin(roomInventory, isInventoryOfOption)
    .innerJoin(events, eq(events.id, roomOptions.eventId))
    .where(eq(roomOptions.id, sql.placeholder("roomOptionId")))
);

/** Returns the room option and its event. */
export async function requireRoomOption(executor: Executor, roomOptionId: string) {
  const [row] = await selectRoomOption(executor).execute({ roomOptionId });
  if (!row) throw createNotFoundError("room option", roomOptionId);
  return row;
}

/** Locks the option's counter, which blocks its bookings until the transaction ends. */
export async function lockRoomOption(transaction: Transaction, roomOptionId: string) {
  await transaction
    .select()
    .from(roomInventory)
    .where(eq(roomInventory.roomOptionId, roomOptionId))
    .for("no key update");
  return requireRoomOption(transaction, roomOptionId);
}

/** Returns undefined when `id` is taken. */
export async function insertRoomOption(
  transaction: Transaction,
  { id, eventId, type, priceCents, capacity }: Omit<RoomOption, "booked" | "version">
): Promise<RoomOption | undefined> {
  const [option] = await transaction
    .insert(roomOptions)
    .values({ id, eventId, type, priceCents })
    .onConflictDoNothing()
    .returning();
  if (!option) return undefined;
  await transaction.insert(roomInventory).values({ roomOptionId: id, capacity });
  return { ...option, capacity, booked: 0 };
}

export async function saveRoomOption(
  transaction: Transaction,
  { id, type, priceCents, capacity, version }: RoomOption
): Promise<void> {
  await transaction.update(roomOptions).set({ type, priceCents, version }).where(eq(roomOptions.id, id));
  await transaction.update(roomInventory).set({ capacity }).where(eq(roomInventory.roomOptionId, id));
}

export async function deleteRoomOptionRow(executor: Executor, roomOptionId: string): Promise<void> {
  await executor.delete(roomOptions).where(eq(roomOptions.id, roomOptionId));
}

const updateBookedCount = prepareQuery("update_booked_count", (executor) => {
  const booked = sql`${roomInventory.booked} + ${sql.placeholder("bedCount")}`;
  return executor
    .update(roomInventory)
    .set({ booked })
    .where(
      and(
        eq(roomInventory.roomOptionId, sql.placeholder("roomOptionId")),
        sql`${booked} <= ${roomInventory.capacity}`
      )
    );
});

/** Adds `bedCount`, which may be negative. Returns false, changing nothing, when it exceeds the capacity. */
export async function addBookedBeds(
  transaction: Transaction,
  roomOptionId: string,
  bedCount: number
): Promise<boolean> {
  const { rowCount } = await updateBookedCount(transaction).execute({ roomOptionId, bedCount });
  return rowCount === 1;
}
