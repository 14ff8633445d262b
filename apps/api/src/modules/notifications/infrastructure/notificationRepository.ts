import type { PageQuery } from "@rueda/shared/schemas/fields";
import type { Notification } from "@rueda/shared/schemas/notifications";
import { and, count, desc, eq, gt, isNotNull, isNull, sql, type Placeholder } from "drizzle-orm";

import { countWhere } from "../../../database/aggregates.ts";
import { prepareQuery, type Executor } from "../../../database/connection.ts";
import { buildPage, isBeforeCursor, type Page } from "../../../database/paging.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { notifications } from "./tables.ts";

type NewNotification = Omit<typeof notifications.$inferInsert, "createdAt">;

function isUnreadBy(userId: string | Placeholder) {
  return and(eq(notifications.userId, userId), isNull(notifications.readAt));
}

/** Binds one array per column, so that the statement is the same for any number of rows. */
export async function insertNotifications(
  executor: Executor,
  rows: NewNotification[],
  now: Date
): Promise<void> {
  const bindColumn = (key: keyof NewNotification) => sql.param(rows.map((row) => row[key]));
  await executor.execute(sql`
    insert into ${notifications}
      (created_at, user_id, kind, title, body, event_id, booking_id, announcement_id, recipient_role)
    select ${now.toISOString()}, * from unnest(
      ${bindColumn("userId")}::uuid[],
      ${bindColumn("kind")}::text[],
      ${bindColumn("title")}::text[],
      ${bindColumn("body")}::text[],
      ${bindColumn("eventId")}::uuid[],
      ${bindColumn("bookingId")}::uuid[],
      ${bindColumn("announcementId")}::uuid[],
      ${bindColumn("recipientRole")}::text[]
    )`);
}

export async function listNotifications(
  executor: Executor,
  userId: string,
  pageQuery: PageQuery
): Promise<Page<Notification>> {
  const rows = await executor
    .select()
    .from(notifications)
    .where(and(eq(notifications.userId, userId), isBeforeCursor(notifications.serialNumber, pageQuery)))
    .orderBy(desc(notifications.serialNumber))
    .limit(pageQuery.limit + 1);
  return buildPage(rows, pageQuery, (row) => row.serialNumber);
}

const selectUnreadCount = prepareQuery("select_unread_notification_count", (executor) =>
  executor
    .select({ unreadCount: count() })
    .from(notifications)
    .where(isUnreadBy(sql.placeholder("userId")))
);

export async function countUnreadNotifications(executor: Executor, userId: string): Promise<number> {
  return getSingleRow(await selectUnreadCount(executor).execute({ userId })).unreadCount;
}

/** Without `id`, marks all of the user's notifications. */
export async function markNotificationsRead(
  executor: Executor,
  { userId, id, now }: { userId: string; id?: string; now: Date }
): Promise<void> {
  await executor
    .update(notifications)
    .set({ readAt: now.toISOString() })
    .where(and(isUnreadBy(userId), id ? eq(notifications.id, id) : undefined));
}

export async function deleteUserNotifications(executor: Executor, userId: string): Promise<void> {
  await executor.delete(notifications).where(eq(notifications.userId, userId));
}

export async function hasReceivedAnnouncement(
  executor: Executor,
  userId: string,
  announcementId: string
): Promise<boolean> {
  const isReceived = and(eq(notifications.userId, userId), eq(notifications.announcementId, announcementId));
  return (await executor.$count(notifications, isReceived)) > 0;
}

/** Counts the user's unread items with this `title`: those about one booking, and those about none. */
export async function countSimilarUnreadItems(
  executor: Executor,
  { userId, eventId, title }: Pick<NewNotification, "userId" | "eventId" | "title">,
  createdAfter: Date
) {
  const rows = await executor
    .select({
      bookingItemCount: countWhere(isNotNull(notifications.bookingId)),
      summaryCount: countWhere(isNull(notifications.bookingId))
    })
    .from(notifications)
    .where(
      and(
        isUnreadBy(userId),
        eq(notifications.eventId, eventId),
        eq(notifications.title, title),
        gt(notifications.createdAt, createdAfter.toISOString())
      )
    );
  return getSingleRow(rows);
}
