import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { and, eq, getTableColumns, inArray, isNull, lt, lte, or, sql } from "drizzle-orm";

import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { events, roomInventory } from "../../events/index.ts";
import { waitlistEntries, type WaitlistRow } from "./tables.ts";

const isWaiting = isNull(waitlistEntries.heldUntil);

const selectUserEntries = prepareQuery("select_user_waitlist_entries", (executor) =>
  executor
    .select()
    .from(waitlistEntries)
    .where(eq(waitlistEntries.userId, sql.placeholder("userId")))
    .orderBy(waitlistEntries.roomOptionId)
);

export function listUserWaitlistRows(executor: Executor, userId: string): Promise<WaitlistRow[]> {
  return selectUserEntries(executor).execute({ userId });
}

export async function findUserWaitlistRow(
  executor: Executor,
  eventId: string,
  userId: string
): Promise<WaitlistRow | undefined> {
  return (await listUserWaitlistRows(executor, userId)).find((entry) => entry.eventId === eventId);
}

export async function findWaitlistRow(executor: Executor, entryId: string): Promise<WaitlistRow | undefined> {
  const [entry] = await executor.select().from(waitlistEntries).where(eq(waitlistEntries.id, entryId));
  return entry;
}

/** Keeps the user's existing entry for the event, if there is one. */
export async function insertWaitlistRow(
  transaction: Transaction,
  values: typeof waitlistEntries.$inferInsert
): Promise<void> {
  await transaction.insert(waitlistEntries).values(values).onConflictDoNothing();
}

export async function deleteWaitlistRow(
  transaction: Transaction,
  entryId: string
): Promise<WaitlistRow | undefined> {
  const [entry] = await transaction
    .delete(waitlistEntries)
    .where(eq(waitlistEntries.id, entryId))
    .returning();
  return entry;
}

export function deleteOptionWaitlistRows(
  transaction: Transaction,
  roomOptionId: string
): Promise<WaitlistRow[]> {
  return transaction
    .delete(waitlistEntries)
    .where(eq(waitlistEntries.roomOptionId, roomOptionId))
    .returning();
}

export async function listWaitlistUserIds(executor: Executor, eventId: string): Promise<string[]> {
  const rows = await executor
    .select({ userId: waitlistEntries.userId })
    .from(waitlistEntries)
    .where(eq(waitlistEntries.eventId, eventId));
  return rows.map((row) => row.userId);
}

const selectOfferCandidates = prepareQuery("select_offer_candidates", (executor) => {
  const { id, eventId, roomOptionId, danceRole, serialNumber } = waitlistEntries;
  const candidateIds = sql`(
    select id from (
      select ${id}, ${roomInventory.capacity} - ${roomInventory.booked} as free_bed_count,
        row_number() over (partition by ${roomOptionId}, ${danceRole} order by ${serialNumber})
      from ${waitlistEntries} join ${roomInventory} on ${roomInventory.roomOptionId} = ${roomOptionId}
      where ${eventId} = ${sql.placeholder("eventId")} and ${isWaiting}
    ) entries where row_number <= free_bed_count)`;
  return executor.select().from(waitlistEntries).where(inArray(id, candidateIds)).orderBy(serialNumber);
});

/** The oldest entries without a hold: of each option and role, as many as the option has free beds. */
export function listOfferCandidates(executor: Executor, eventId: string): Promise<WaitlistRow[]> {
  return selectOfferCandidates(executor).execute({ eventId });
}

export async function holdEntries(
  transaction: Transaction,
  entries: WaitlistRow[],
  heldUntil: Date
): Promise<void> {
  const entryIds = entries.map((entry) => entry.id);
  await transaction
    .update(waitlistEntries)
    .set({ heldUntil: heldUntil.toISOString() })
    .where(inArray(waitlistEntries.id, entryIds));
}

/** Entries whose hold has expired, and entries without a hold whose event has started. */
export function listObsoleteEntries(executor: Executor, now: Date): Promise<WaitlistRow[]> {
  return executor
    .select(getTableColumns(waitlistEntries))
    .from(waitlistEntries)
    .innerJoin(events, eq(events.id, waitlistEntries.eventId))
    .where(
      or(
        lte(waitlistEntries.heldUntil, now.toISOString()),
        and(isWaiting, lt(events.startDate, getLocalDate(now, "UTC")))
      )
    );
}

export function listAwaitedEvents(executor: Executor) {
  return executor.selectDistinct({ id: waitlistEntries.eventId }).from(waitlistEntries).where(isWaiting);
}
