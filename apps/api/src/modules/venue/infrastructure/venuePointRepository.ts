import type { VenuePoint, VenuePointRequest } from "@rueda/shared/schemas/venue";
import { eq } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import type { Executor } from "../../../database/connection.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { venuePoints } from "./tables.ts";

/** Ordered by kind (classes, key points, then bus stops) and name. */
export function selectVenuePoints(executor: Executor, eventId: string): Promise<VenuePoint[]> {
  return executor
    .select()
    .from(venuePoints)
    .where(eq(venuePoints.eventId, eventId))
    .orderBy(eq(venuePoints.kind, "bus_stop"), venuePoints.kind, venuePoints.name);
}

export async function insertVenuePoint(
  executor: Executor,
  point: Omit<VenuePoint, "id">
): Promise<VenuePoint> {
  return getSingleRow(await executor.insert(venuePoints).values(point).returning());
}

export async function updateVenuePoint(
  executor: Executor,
  pointId: string,
  fields: VenuePointRequest
): Promise<VenuePoint> {
  const [point] = await executor
    .update(venuePoints)
    .set(fields)
    .where(eq(venuePoints.id, pointId))
    .returning();
  if (!point) throw createNotFoundError("venue point", pointId);
  return point;
}

export async function deleteVenuePoint(executor: Executor, pointId: string): Promise<void> {
  await executor.delete(venuePoints).where(eq(venuePoints.id, pointId));
}
