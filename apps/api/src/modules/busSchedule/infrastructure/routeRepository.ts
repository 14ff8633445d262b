import { and, eq, getTableColumns } from "drizzle-orm";
import type { LockStrength } from "drizzle-orm/pg-core";

import { createNotFoundError } from "../../../appError.ts";
import type { Executor, Transaction } from "../../../database/connection.ts";
import { users } from "../../accounts/index.ts";
import { seatColumns } from "./seatRepository.ts";
import { busRoutes, seatInventory, type BusRouteRow } from "./tables.ts";

export function selectRoutes(executor: Executor, eventId: string) {
  return executor
    .select({
      ...getTableColumns(busRoutes),
      ...seatColumns,
      broadcaster: { id: users.id, name: users.name }
    })
    .from(busRoutes)
    .leftJoin(seatInventory, eq(seatInventory.routeId, busRoutes.id))
    .leftJoin(users, eq(users.id, busRoutes.broadcasterId))
    .where(eq(busRoutes.eventId, eventId))
    .orderBy(busRoutes.name);
}

/** The strength `update` also waits for the sales on the route, and blocks new ones. */
export async function lockRoute(
  transaction: Transaction,
  routeId: string,
  strength: LockStrength = "no key update"
): Promise<BusRouteRow> {
  const [route] = await transaction.select().from(busRoutes).where(eq(busRoutes.id, routeId)).for(strength);
  if (!route) throw createNotFoundError("bus route", routeId);
  return route;
}

export async function requireRoute(executor: Executor, routeId: string): Promise<BusRouteRow> {
  const [route] = await executor.select().from(busRoutes).where(eq(busRoutes.id, routeId));
  if (!route) throw createNotFoundError("bus route", routeId);
  return route;
}

/** Returns false when `id` is taken. */
export async function insertRoute(
  executor: Executor,
  values: typeof busRoutes.$inferInsert & { id: string }
): Promise<boolean> {
  const { rowCount } = await executor.insert(busRoutes).values(values).onConflictDoNothing();
  return rowCount === 1;
}

export async function updateRouteRow(
  executor: Executor,
  routeId: string,
  changes: Partial<BusRouteRow>
): Promise<void> {
  await executor.update(busRoutes).set(changes).where(eq(busRoutes.id, routeId));
}

export async function deleteRouteRow(executor: Executor, routeId: string): Promise<void> {
  await executor.delete(busRoutes).where(eq(busRoutes.id, routeId));
}

/** Ends the user's broadcast on `routeId`, or on every route when it is omitted. The last position remains. */
export async function endBroadcasts(executor: Executor, userId: string, routeId?: string): Promise<void> {
  await executor
    .update(busRoutes)
    .set({ broadcasterId: null })
    .where(and(eq(busRoutes.broadcasterId, userId), routeId ? eq(busRoutes.id, routeId) : undefined));
}
