import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { bytea, instant } from "../../../database/columns.ts";

export const photos = pgTable(
  "photos",
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid().notNull(),
    /** A `profile` or `cover` photo is readable by anyone who has its URL. */
    usage: text({ enum: ["private", "profile", "cover"] })
      .notNull()
      .default("private"),
    full: bytea().notNull(),
    thumbnail: bytea().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    createdAt: instant().notNull()
  },
  (table) => [index().on(table.ownerId)]
);

export type PhotoUsage = typeof photos.$inferSelect.usage;
