import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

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
    recipientCount: integer().notNull(),
    sentAt: instant().notNull()
  },
  (table) => [index().on(table.eventId, table.serialNumber)]
);
export type AnnouncementRow = typeof announcements.$inferSelect;
