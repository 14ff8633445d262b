import { venuePointKinds } from "@rueda/shared/schemas/venue";
import { doublePrecision, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { version } from "../../../database/columns.ts";
import { events } from "../../events/index.ts";

export const venuePoints = pgTable(
  "venue_points",
  {
    id: uuid().primaryKey().defaultRandom(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    kind: text({ enum: venuePointKinds }).notNull(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    version: version()
  },
  (table) => [index().on(table.eventId)]
);
