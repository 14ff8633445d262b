import type { RoomOption } from "@rueda/shared/schemas/events";
import { and, eq, inArray, sql, type SQL } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { matchesAnyValue } from "../../../database/matchesAnyValue.ts";
import { events, roomInventory, roomOptions } from "./tables.ts";

/** Without the price that depends on the date, which `addCurrentPrice` adds. */
export type RoomOptionRow = Omit<RoomOption, "priceCents">;

export const roomOptionColumns = {
  id: roomOptions.id,
  eventId: roomOptions.eventId,
  type: roomOptions.type,
  name: roomOptions.name,
  description: roomOptions.description,
  saleStatus: roomOptions.saleStatus,
  bedsPerRoom: roomOptions.bedsPerRoom,
  basePriceCents: roomOptions.basePriceCents,
  priceSteps: roomOptions.priceSteps,
  capacity: roomInventory.capacity,
  booked: roomInventory.booked,
  version: roomOptions.version
};

const isInventoryOfOption = eq(roomInventory.roomOptionId, roomOptions.id);

export function selectRoomOptions(executor: Executor, condition: SQL) {
  return executor
    .select(roomOptionColumns)
    .from(roomOptions)
    .innerJoin(roomInventory, isInventoryOfOption)
    .where(condition)
    .orderBy(roomOptions.serialNumber);
}

const selectOptionsOfEvents = prepareQuery("select_room_options", (executor) =>
  selectRoomOptions(executor, matchesAnyValue(roomOptions.eventId, "eventIds"))
);

export function listRoomOptions(executor: Executor, eventIds: string[]): Promise<RoomOptionRow[]> {
  return selectOptionsOfEvents(executor).execute({ eventIds });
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
export async function findRoomOption(executor: Executor, roomOptionId: string) {
  return (await selectRoomOption(executor).execute({ roomOptionId })).at(0);
}

export async function requireRoomOption(executor: Executor, roomOptionId: string) {
  const row = await findRoomOption(executor, roomOptionId);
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

/** Locks the counters of the event's options in id order, and returns the ids of the options. */
export async function lockEventRoomOptions(transaction: Transaction, eventId: string): Promise<string[]> {
  const rows = await transaction
    .select({ id: roomOptions.id })
    .from(roomOptions)
    .innerJoin(roomInventory, isInventoryOfOption)
    .where(eq(roomOptions.eventId, eventId))
    .orderBy(roomOptions.id)
    .for("no key update", { of: roomInventory });
  return rows.map((row) => row.id);
}

/** From this transaction's commit on, `addBookedBeds` reserves no bed of the options. */
export async function cancelRoomOptions(transaction: Transaction, roomOptionIds: string[]): Promise<void> {
  await transaction
    .update(roomInventory)
    .set({ isCancelled: true })
    .where(inArray(roomInventory.roomOptionId, roomOptionIds));
}

/** Waits for the bookings that have reserved a bed of `event`, and refuses those still quoted from an earlier version. */
export async function invalidateQuotes(
  transaction: Transaction,
  event: { id: string; version: number }
): Promise<void> {
  const roomOptionIds = await lockEventRoomOptions(transaction, event.id);
  await transaction
    .update(roomInventory)
    .set({ minEventVersion: event.version })
    .where(inArray(roomInventory.roomOptionId, roomOptionIds));
}

/** Does nothing when `id` is taken. */
export async function insertRoomOption(
  transaction: Transaction,
  { capacity, ...values }: typeof roomOptions.$inferInsert & Pick<RoomOptionRow, "id" | "capacity">
): Promise<void> {
  const { rowCount } = await transaction.insert(roomOptions).values(values).onConflictDoNothing();
  if (rowCount === 1) await transaction.insert(roomInventory).values({ roomOptionId: values.id, capacity });
}

export async function saveRoomOption(
  transaction: Transaction,
  { id, capacity, booked, ...values }: RoomOptionRow
): Promise<void> {
  await transaction.update(roomOptions).set(values).where(eq(roomOptions.id, id));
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
        sql`${booked} <= ${roomInventory.capacity}`,
        sql`(not ${roomInventory.isCancelled} or ${booked} <= ${roomInventory.booked})`,
        sql`coalesce(${roomInventory.minEventVersion} <= ${sql.placeholder("quotedEventVersion")}, true)`
      )
    );
});

/**
 * Adds `bedCount`, which may be negative. Returns false, changing nothing, when the beds are unavailable
 * or `quotedEventVersion` is below `minEventVersion`.
 */
export async function addBookedBeds(
  transaction: Transaction,
  roomOptionId: string,
  bedCount: number,
  quotedEventVersion: number | null = null
): Promise<boolean> {
  const { rowCount } = await updateBookedCount(transaction).execute({
    roomOptionId,
    bedCount,
    quotedEventVersion
  });
  return rowCount === 1;
}
