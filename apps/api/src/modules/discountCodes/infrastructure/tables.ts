import { sql } from "drizzle-orm";
import { boolean, check, date, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

import { version } from "../../../database/columns.ts";
import { users } from "../../accounts/index.ts";
import { events } from "../../events/index.ts";

export const discountCodes = pgTable(
  "discount_codes",
  {
    id: uuid().primaryKey(),
    eventId: uuid()
      .notNull()
      .references(() => events.id, { onDelete: "cascade" }),
    /** As `normalizeDiscountCode` returns it. */
    code: text().notNull(),
    percent: integer(),
    amountCents: integer(),
    /** Keeps the id of a deleted option, because an empty list would extend the code to every option. */
    roomOptionIds: uuid().array().notNull(),
    expiryDate: date(),
    collaboratorId: uuid().references(() => users.id),
    commissionPercent: integer(),
    isEnabled: boolean().notNull(),
    version: version()
  },
  (table) => [uniqueIndex("discount_codes_unique_per_event").on(table.eventId, table.code)]
);

/** A counter table, which no foreign key may reference. */
export const discountCodeInventory = pgTable(
  "discount_code_inventory",
  {
    codeId: uuid()
      .primaryKey()
      .references(() => discountCodes.id, { onDelete: "cascade" }),
    maxUses: integer(),
    usedCount: integer().notNull().default(0)
  },
  (table) => [
    check(
      "used_within_max_uses",
      sql`${table.usedCount} between 0 and coalesce(${table.maxUses}, ${table.usedCount})`
    )
  ]
);
