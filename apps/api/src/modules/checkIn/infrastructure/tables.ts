import { invalidReasons, scanResults, type ExtraHandover } from "@rueda/shared/schemas/checkIn";
import { sql } from "drizzle-orm";
import { boolean, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { identity, instant } from "../../../database/columns.ts";
import { users } from "../../accounts/index.ts";
import { bookings } from "../../bookings/index.ts";
import { events } from "../../events/index.ts";

/** The columns that a scan at the door and a scan on a bus have in common. */
export function buildScanColumns() {
  return {
    id: uuid().primaryKey(),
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
    /** The result that a repeat of the request returns. */
    result: text({ enum: scanResults }).notNull(),
    /** What the crew did. It contradicts `result` only for a scan that a phone decided offline. */
    admission: text({ enum: ["admitted", "refused", "undone"] }).notNull()
  };
}

/** Each use of a booking's code at the door: a check-in, or the handover of an extra. */
export const scans = pgTable(
  "scans",
  {
    ...buildScanColumns(),
    serialNumber: identity(),
    /** Null for a check-in. It names no row of `booking_extras`, which each change of extras replaces. */
    handover: jsonb().$type<ExtraHandover>(),
    reason: text({ enum: invalidReasons }),
    checkedInAt: instant(),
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
