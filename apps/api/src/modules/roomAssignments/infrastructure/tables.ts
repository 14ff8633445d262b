import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { version } from "../../../database/columns.ts";
import { bookings } from "../../bookings/index.ts";
import { events } from "../../events/index.ts";

/** A row is cleared, never deleted, so that its `version` cannot repeat. */
export const roomAssignments = pgTable(
  "room_assignments",
  {
    bookingId: uuid()
      .primaryKey()
      .references(() => bookings.id),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    /** Equal for roommates, who also have the same `roomNumber`. Null for a guest without a roommate. */
    roomId: uuid(),
    roomNumber: text(),
    version: version()
  },
  (table) => [index().on(table.eventId, table.roomNumber), index().on(table.roomId)]
);
export type RoomAssignmentRow = typeof roomAssignments.$inferSelect;
