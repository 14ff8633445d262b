import type { BookingCriteria } from "@rueda/shared/schemas/bookingList";
import type { PageQuery } from "@rueda/shared/schemas/fields";
import { and, desc, eq, isNull, sql } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import type { Executor, Transaction } from "../../../database/connection.ts";
import { buildPage, isBeforeCursor, type Page } from "../../../database/paging.ts";
import { deliveryEmailColumn, users } from "../../accounts/index.ts";
import { bookings, buildBookingSearchCondition } from "../../bookings/index.ts";
import type { MatchingBooking } from "../domain/planDelivery.ts";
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

/** The bookings that staff's booking list shows for `criteria`, except those of deleted accounts. */
export function listMatchingBookings(
  executor: Executor,
  criteria: BookingCriteria & { eventId: string; today: string }
): Promise<MatchingBooking[]> {
  const { id, userId, bookedBy, origin, isAttendeeRegistered, status } = bookings;
  const hasEmailAddress = sql<boolean>`${deliveryEmailColumn} is not null`;
  return executor
    .select({ id, userId, bookedBy, origin, isAttendeeRegistered, status, hasEmailAddress })
    .from(bookings)
    .innerJoin(users, eq(users.id, userId))
    .where(and(buildBookingSearchCondition({ ...criteria, canSearchPhone: true }), isNull(users.deletedAt)));
}
