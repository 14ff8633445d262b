import type { Position } from "@rueda/shared/schemas/coordinates";
import { index, jsonb, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";

import { users } from "../../accounts/index.ts";
import { events } from "../../events/index.ts";

/** A row exists only while sharing is on, and holds only the latest position. */
export const locationShares = pgTable(
  "location_shares",
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    position: jsonb().$type<Position>()
  },
  (table) => [primaryKey({ columns: [table.eventId, table.userId] }), index().on(table.userId)]
);
export type LocationShareRow = typeof locationShares.$inferSelect;
export type LocationShareKey = Pick<LocationShareRow, "eventId" | "userId">;
