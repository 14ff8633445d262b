import { pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../../database/columns.ts";
import { bookings } from "../../bookings/index.ts";

/**
 * A link opens its booking only while the attendee is unregistered, so a claim or a transfer revokes it.
 * The row then remains, to recognize a repeat of the claim.
 */
export const accessLinks = pgTable("access_links", {
  bookingId: uuid()
    .primaryKey()
    .references(() => bookings.id),
  codeHash: text().notNull().unique(),
  createdAt: instant().notNull()
});
