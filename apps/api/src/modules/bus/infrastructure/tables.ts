import type { Position } from "@rueda/shared/schemas/coordinates";
import { doublePrecision, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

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
    version: version(),
    // Only the latest position is stored.
    position: jsonb().$type<Position>(),
    broadcasterId: uuid().references(() => users.id)
  },
  (table) => [index().on(table.eventId)]
);
export type BusRouteRow = typeof busRoutes.$inferSelect;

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
