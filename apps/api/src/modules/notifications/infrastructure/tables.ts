import { notificationKinds, recipientRoles } from "@rueda/shared/schemas/notifications";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { identity, instant } from "../../../database/columns.ts";
import { users } from "../../accounts/index.ts";

export const notifications = pgTable(
  "notifications",
  {
    id: uuid().primaryKey().defaultRandom(),
    serialNumber: identity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: notificationKinds }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    eventId: uuid().notNull(),
    bookingId: uuid(),
    announcementId: uuid(),
    recipientRole: text({ enum: recipientRoles }),
    createdAt: instant().notNull(),
    readAt: instant()
  },
  (table) => [index().on(table.userId, table.serialNumber)]
);
