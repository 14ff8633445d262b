import type { GroupPosition } from "@rueda/shared/schemas/locations";
import { and, eq, exists, inArray } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { users } from "../../accounts/index.ts";
import { events, type EventRow } from "../../events/index.ts";
import { locationShares, type LocationShareKey, type LocationShareRow } from "./tables.ts";

function matchesKey({ eventId, userId }: LocationShareKey) {
  return and(eq(locationShares.eventId, eventId), eq(locationShares.userId, userId));
}

export async function upsertLocationShare(executor: Executor, share: LocationShareRow): Promise<void> {
  await executor
    .insert(locationShares)
    .values(share)
    .onConflictDoUpdate({
      target: [locationShares.eventId, locationShares.userId],
      set: { position: share.position }
    });
}

/** Returns false when sharing is off. */
export async function updateLocationShare(executor: Executor, share: LocationShareRow): Promise<boolean> {
  const { rowCount } = await executor
    .update(locationShares)
    .set({ position: share.position })
    .where(matchesKey(share));
  return rowCount === 1;
}

export function selectUserShares(executor: Executor, userId: string) {
  return executor
    .select({ share: locationShares, event: events })
    .from(locationShares)
    .innerJoin(events, eq(events.id, locationShares.eventId))
    .where(eq(locationShares.userId, userId));
}

export async function selectPositions(
  executor: Executor,
  eventId: string,
  userIds: string[]
): Promise<GroupPosition[]> {
  const rows = await executor
    .select({
      userId: users.id,
      name: users.name,
      photoUrl: users.photoUrl,
      position: locationShares.position
    })
    .from(locationShares)
    .innerJoin(users, eq(users.id, locationShares.userId))
    .where(and(eq(locationShares.eventId, eventId), inArray(locationShares.userId, userIds)))
    .orderBy(users.name);
  return rows.flatMap(({ position, ...profile }) => (position ? [{ ...profile, ...position }] : []));
}

export function selectEventsWithShares(executor: Executor): Promise<EventRow[]> {
  const eventShares = executor.select().from(locationShares).where(eq(locationShares.eventId, events.id));
  return executor.select().from(events).where(exists(eventShares));
}

export async function deleteLocationShare(executor: Executor, key: LocationShareKey): Promise<void> {
  await executor.delete(locationShares).where(matchesKey(key));
}

export async function deleteUserLocationShares(executor: Executor, userId: string): Promise<void> {
  await executor.delete(locationShares).where(eq(locationShares.userId, userId));
}

export async function deleteEventLocationShares(executor: Executor, eventIds: string[]): Promise<void> {
  await executor.delete(locationShares).where(inArray(locationShares.eventId, eventIds));
}
