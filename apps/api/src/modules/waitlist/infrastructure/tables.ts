import { danceRoles } from "@rueda/shared/schemas/danceRoles";
import { index, pgTable, text, unique, uuid } from "drizzle-orm/pg-core";

import { identity, instant } from "../../../database/columns.ts";
import { users } from "../../accounts/index.ts";
import { events, roomOptions } from "../../events/index.ts";

/** Written only under the lock of the room option's counter. */
export const waitlistEntries = pgTable(
  "waitlist_entries",
  {
    id: uuid().primaryKey().defaultRandom(),
    serialNumber: identity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    roomOptionId: uuid()
      .notNull()
      .references(() => roomOptions.id, { onDelete: "cascade" }),
    danceRole: text({ enum: danceRoles }),
    /** While set, the entry counts in the room option's `booked`. */
    heldUntil: instant(),
    createdAt: instant().notNull()
  },
  (table) => [
    unique().on(table.userId, table.eventId),
    index().on(table.roomOptionId, table.serialNumber),
    index().on(table.eventId, table.serialNumber)
  ]
);
export type WaitlistRow = typeof waitlistEntries.$inferSelect;
