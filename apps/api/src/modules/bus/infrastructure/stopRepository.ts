import type { BusStop, BusStopRequest } from "@rueda/shared/schemas/bus";
import { eq } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { busStops } from "./tables.ts";

export function selectStops(executor: Executor, eventId: string): Promise<BusStop[]> {
  return executor
    .select()
    .from(busStops)
    .where(eq(busStops.eventId, eventId))
    .orderBy(busStops.time, busStops.name);
}

export async function requireStop(executor: Executor, stopId: string): Promise<BusStop> {
  const [stop] = await executor.select().from(busStops).where(eq(busStops.id, stopId));
  if (!stop) throw createNotFoundError("bus stop", stopId);
  return stop;
}

export async function insertStop(executor: Executor, stop: Omit<BusStop, "id">): Promise<BusStop> {
  return getSingleRow(await executor.insert(busStops).values(stop).returning());
}

export async function updateStopRow(
  executor: Executor,
  stopId: string,
  fields: BusStopRequest
): Promise<BusStop> {
  await executor.update(busStops).set(fields).where(eq(busStops.id, stopId));
  return requireStop(executor, stopId);
}

export async function deleteStopRow(executor: Executor, stopId: string): Promise<void> {
  await executor.delete(busStops).where(eq(busStops.id, stopId));
}
