import type { Position } from "@rueda/shared/schemas/coordinates";
import { sql } from "drizzle-orm";
import { check, doublePrecision, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant, version } from "../../../database/columns.ts";
import { users } from "../../accounts/index.ts";
import { events } from "../../events/index.ts";

export const busRoutes = pgTable(
  "bus_routes",
  {
    id: uuid().primaryKey().defaultRandom(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    name: text().notNull(),
    priceCents: integer().notNull().default(0),
    version: version(),
    // Only the latest position is stored.
    position: jsonb().$type<Position>(),
    broadcasterId: uuid().references(() => users.id)
  },
  (table) => [index().on(table.eventId)]
);
export type BusRouteRow = typeof busRoutes.$inferSelect;

/** A counter table, which no foreign key may reference. A free shuttle has no row. */
export const seatInventory = pgTable(
  "seat_inventory",
  {
    routeId: uuid()
      .primaryKey()
      .references(() => busRoutes.id, { onDelete: "cascade" }),
    seatCount: integer().notNull(),
    booked: integer().notNull().default(0)
  },
  (table) => [check("booked_within_seat_count", sql`${table.booked} between 0 and ${table.seatCount}`)]
);

export const busStops = pgTable(
  "bus_stops",
  {
    id: uuid().primaryKey().defaultRandom(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    routeId: uuid()
      .notNull()
      .references(() => busRoutes.id, { onDelete: "cascade" }),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    time: instant().notNull(),
    version: version()
  },
  (table) => [index().on(table.eventId, table.time), index().on(table.routeId)]
);
