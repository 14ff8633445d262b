import { invalidReasons, scanResults } from "@rueda/shared/schemas/checkIn";
import { sql } from "drizzle-orm";
import { boolean, index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { identity, instant } from "../../../database/columns.ts";
import { users } from "../../accounts/index.ts";
import { bookings } from "../../bookings/index.ts";
import { events } from "../../events/index.ts";

export const scans = pgTable(
  "scans",
  {
    id: uuid().primaryKey(),
    serialNumber: identity(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    scannerId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull(),
    /** Null when the code identifies no booking of the event. */
    bookingId: uuid().references(() => bookings.id),
    scannedAt: instant().notNull(),

    // The outcome that a repeat of the request returns.
    result: text({ enum: scanResults }).notNull(),
    reason: text({ enum: invalidReasons }),
    checkedInAt: instant(),

    /** What happened at the door. It contradicts `result` only for a scan that a phone decided offline. */
    admission: text({ enum: ["admitted", "refused", "undone"] }).notNull(),
    /** True for an admission with an invalid code, or with a code that was admitted earlier. */
    isConflict: boolean().notNull().default(false),
    updatedAt: instant().notNull()
  },
  (table) => [
    index().on(table.bookingId),
    index().on(table.eventId, table.updatedAt),
    index("scans_conflicts")
      .on(table.eventId, table.serialNumber)
      .where(sql`${table.isConflict}`)
  ]
);
export type ScanRow = typeof scans.$inferSelect;

/** Who held each QR code that has been replaced. An offline phone can still admit such a code. */
export const replacedCodes = pgTable("replaced_codes", {
  tokenHash: text().primaryKey(),
  holderId: uuid()
    .notNull()
    .references(() => users.id)
});
