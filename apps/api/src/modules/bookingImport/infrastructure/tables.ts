import type { ValueMapping } from "@rueda/shared/schemas/bookingImport";
import { jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { bookings } from "../../bookings/index.ts";
import { events } from "../../events/index.ts";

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

/** What staff mapped in the event's imports, so that a later version of the file does not ask again. */
export const importMappings = pgTable("import_mappings", {
  eventId: uuid()
    .primaryKey()
    .references(() => events.id, { onDelete: "cascade" }),
  optionMapping: jsonb().$type<ValueMapping>().notNull(),
  collaboratorMapping: jsonb().$type<ValueMapping>().notNull()
});
export type ImportMappings = typeof importMappings.$inferSelect;
