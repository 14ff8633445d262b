import type { BookingCriteria } from "@rueda/shared/schemas/bookingList";
import { boolean, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { identity, instant } from "../../../database/columns.ts";
import { users } from "../../accounts/index.ts";
import { events } from "../../events/index.ts";

export const announcements = pgTable(
  "announcements",
  {
    id: uuid().primaryKey(),
    serialNumber: identity(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    body: text().notNull(),
    /** Describes the recipients. It is never evaluated again: their inbox items grant access. */
    audience: jsonb().$type<BookingCriteria>().notNull().default({}),
    isEmailed: boolean().notNull().default(false),
    recipientCount: integer().notNull(),
    sentAt: instant().notNull()
  },
  (table) => [index().on(table.eventId, table.serialNumber)]
);
export type AnnouncementRow = typeof announcements.$inferSelect;

/** One row per event whose subscribers have been notified that its sales are open. */
export const salesNotices = pgTable("sales_notices", {
  eventId: uuid()
    .primaryKey()
    .references(() => events.id, { onDelete: "cascade" })
});
