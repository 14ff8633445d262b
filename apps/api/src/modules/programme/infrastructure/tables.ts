import { sql } from "drizzle-orm";
import { check, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../../database/columns.ts";
import { events } from "../../events/index.ts";

export const programmeSessions = pgTable(
  "programme_sessions",
  {
    id: uuid().primaryKey(),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    title: text().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    room: text().notNull(),
    teacher: text(),
    level: text()
  },
  (table) => [
    index().on(table.eventId, table.start),
    check("end_after_start", sql`${table.end} > ${table.start}`)
  ]
);
