import type { BusStop } from "@rueda/shared/schemas/bus";
import { eq, inArray } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import type { Executor, Transaction } from "../../../database/connection.ts";
import { busStops } from "./tables.ts";

export function selectStops(executor: Executor, eventId: string): Promise<BusStop[]> {
  return executor
    .select()
    .from(busStops)
    .where(eq(busStops.eventId, eventId))
    .orderBy(busStops.time, busStops.name);
}

export async function countBusStops(executor: Executor, eventId: string): Promise<number> {
  return executor.$count(busStops, eq(busStops.eventId, eventId));
}

export async function requireStop(executor: Executor, stopId: string): Promise<BusStop> {
  const [stop] = await executor.select().from(busStops).where(eq(busStops.id, stopId));
  if (!stop) throw createNotFoundError("bus stop", stopId);
  return stop;
}

/** Waits for the sales that board at the stops, and blocks new ones until the transaction ends. */
export async function lockStops(transaction: Transaction, stopIds: string[]): Promise<void> {
  await transaction
    .select()
    .from(busStops)
    .where(inArray(busStops.id, stopIds))
    .orderBy(busStops.id)
    .for("update");
}

/** Returns the stored stop when `id` exists. */
export async function insertStop(executor: Executor, values: Omit<BusStop, "version">): Promise<BusStop> {
  const [stop] = await executor.insert(busStops).values(values).onConflictDoNothing().returning();
  return stop ?? requireStop(executor, values.id);
}

export async function updateStopRow(executor: Executor, { id, ...values }: BusStop): Promise<void> {
  await executor.update(busStops).set(values).where(eq(busStops.id, id));
}

export async function deleteStopRow(executor: Executor, stopId: string): Promise<void> {
  await executor.delete(busStops).where(eq(busStops.id, stopId));
}
