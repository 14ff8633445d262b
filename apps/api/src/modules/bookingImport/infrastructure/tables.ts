import { pgTable, text, uuid } from "drizzle-orm/pg-core";

import { bookings } from "../../bookings/index.ts";

/**
 * The `RowIdentity` of each imported row. It outlives a claim, a transfer and a cancellation, after which
 * the booking's own name and contact details no longer identify the row.
 */
export const importedRows = pgTable("imported_rows", {
  bookingId: uuid()
    .primaryKey()
    .references(() => bookings.id),
  /** Shared by the rows that one import stored. */
  importId: uuid().notNull(),
  nameHash: text().notNull(),
  phoneHash: text(),
  emailHash: text(),
  detailsHash: text()
});
