import type { PageQuery } from "@rueda/shared/schemas/fields";
import { and, desc, eq, isNull } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import type { Executor, Transaction } from "../../../database/connection.ts";
import { buildPage, isBeforeCursor, type Page } from "../../../database/paging.ts";
import { users } from "../../accounts/index.ts";
import { bookings, isActiveBooking } from "../../bookings/index.ts";
import { announcements, type AnnouncementRow } from "./tables.ts";

/** Returns undefined when `id` is taken. */
export async function insertAnnouncement(
  transaction: Transaction,
  values: typeof announcements.$inferInsert
): Promise<AnnouncementRow | undefined> {
  const [announcement] = await transaction
    .insert(announcements)
    .values(values)
    .onConflictDoNothing()
    .returning();
  return announcement;
}

export async function requireAnnouncement(
  executor: Executor,
  announcementId: string
): Promise<AnnouncementRow> {
  const [announcement] = await executor
    .select()
    .from(announcements)
    .where(eq(announcements.id, announcementId));
  if (!announcement) throw createNotFoundError("announcement", announcementId);
  return announcement;
}

/** Newest first. */
export async function listAnnouncements(
  executor: Executor,
  eventId: string,
  pageQuery: PageQuery
): Promise<Page<AnnouncementRow>> {
  const rows = await executor
    .select()
    .from(announcements)
    .where(and(eq(announcements.eventId, eventId), isBeforeCursor(announcements.serialNumber, pageQuery)))
    .orderBy(desc(announcements.serialNumber))
    .limit(pageQuery.limit + 1);
  return buildPage(rows, pageQuery, (row) => row.serialNumber);
}

/** The holders of the event's active bookings, without deleted accounts. */
export async function listRecipientIds(executor: Executor, eventId: string): Promise<string[]> {
  const rows = await executor
    .select({ id: users.id })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .where(and(eq(bookings.eventId, eventId), isActiveBooking, isNull(users.deletedAt)));
  return rows.map((row) => row.id);
}
