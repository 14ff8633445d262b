import { boardingInvalidReasons } from "@rueda/shared/schemas/boarding";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { busRoutes } from "../../busSchedule/index.ts";
import { buildScanColumns } from "../../checkIn/index.ts";

/** Each scan on a bus. A passenger is on board while one of theirs on the route is `admitted`. */
export const boardings = pgTable(
  "boardings",
  {
    ...buildScanColumns(),
    routeId: uuid()
      .notNull()
      .references(() => busRoutes.id, { onDelete: "cascade" }),
    reason: text({ enum: boardingInvalidReasons })
  },
  (table) => [index().on(table.routeId, table.bookingId)]
);
export type BoardingRow = typeof boardings.$inferSelect;
