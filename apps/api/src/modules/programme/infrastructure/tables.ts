import { sql } from "drizzle-orm";
import { check, index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant, version } from "../../../database/columns.ts";
import { users } from "../../accounts/index.ts";
import { events } from "../../events/index.ts";

export const programmeSessions = pgTable(
  "programme_sessions",
  {
    id: uuid().primaryKey(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    title: text().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    room: text().notNull(),
    teacher: text(),
    level: text(),
    version: version()
  },
  (table) => [
    index().on(table.eventId, table.start),
    check("end_after_start", sql`${table.end} > ${table.start}`)
  ]
);

export const favouriteSessions = pgTable(
  "favourite_sessions",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    sessionId: uuid()
      .notNull()
      .references(() => programmeSessions.id, { onDelete: "cascade" })
  },
  (table) => [primaryKey({ columns: [table.userId, table.sessionId] }), index().on(table.sessionId)]
);
