import type { VenuePoint } from "@rueda/shared/schemas/venue";
import { eq } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import type { Executor, Transaction } from "../../../database/connection.ts";
import { venuePoints } from "./tables.ts";

/** Ordered by kind (classes, key points, then bus stops) and name. */
export function selectVenuePoints(executor: Executor, eventId: string): Promise<VenuePoint[]> {
  return executor
    .select()
    .from(venuePoints)
    .where(eq(venuePoints.eventId, eventId))
    .orderBy(eq(venuePoints.kind, "bus_stop"), venuePoints.kind, venuePoints.name);
}

export async function lockVenuePoint(transaction: Transaction, pointId: string): Promise<VenuePoint> {
  const [point] = await transaction
    .select()
    .from(venuePoints)
    .where(eq(venuePoints.id, pointId))
    .for("no key update");
  if (!point) throw createNotFoundError("venue point", pointId);
  return point;
}

/** Returns the stored point when `id` exists. */
export async function insertVenuePoint(
  transaction: Transaction,
  values: Omit<VenuePoint, "version">
): Promise<VenuePoint> {
  const [point] = await transaction.insert(venuePoints).values(values).onConflictDoNothing().returning();
  return point ?? lockVenuePoint(transaction, values.id);
}

export async function updateVenuePointRow(executor: Executor, { id, ...values }: VenuePoint): Promise<void> {
  await executor.update(venuePoints).set(values).where(eq(venuePoints.id, id));
}

/** Returns the deleted row, if there was one. */
export async function deleteVenuePointRow(executor: Executor, pointId: string) {
  return (await executor.delete(venuePoints).where(eq(venuePoints.id, pointId)).returning()).at(0);
}
