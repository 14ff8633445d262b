import { transferStates } from "@rueda/shared/schemas/bookingTransfers";
import { sql } from "drizzle-orm";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { identity, instant } from "../../../database/columns.ts";
import { users } from "../../accounts/index.ts";
import { bookings } from "../../bookings/index.ts";

export const bookingTransfers = pgTable(
  "booking_transfers",
  {
    id: uuid().primaryKey(),
    serialNumber: identity(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    fromUserId: uuid()
      .notNull()
      .references(() => users.id),
    toUserId: uuid()
      .notNull()
      .references(() => users.id),
    state: text({ enum: transferStates }).notNull().default("offered"),
    /** What the recipient accepted. The approval copies it to the booking. */
    acceptedConditions: text(),
    conditionsAcceptedAt: instant(),
    createdAt: instant().notNull()
  },
  (table) => [
    uniqueIndex("booking_transfers_one_open_per_booking")
      .on(table.bookingId)
      .where(sql`${table.state} in ('offered', 'accepted')`),
    index().on(table.serialNumber),
    index().on(table.fromUserId),
    index().on(table.toUserId)
  ]
);
