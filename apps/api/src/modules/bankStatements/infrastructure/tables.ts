import { dismissalReasons } from "@rueda/shared/schemas/bankStatements";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn
} from "drizzle-orm/pg-core";

import { identity, instant, version } from "../../../database/columns.ts";
import { users } from "../../accounts/index.ts";
import { payments } from "../../payments/index.ts";

/** Money that a statement shows as received. A row is never deleted, so that no later statement repeats it. */
export const bankCredits = pgTable(
  "bank_credits",
  {
    id: uuid().primaryKey(),
    serialNumber: identity().unique(),
    date: date().notNull(),
    valueDate: date(),
    amountCents: integer().notNull(),
    description: text().notNull(),
    /** The running balance, which only CSV and XLSX statements have. */
    balanceCents: bigint({ mode: "number" }),
    /** The account number, which only Norma 43 statements have. */
    account: text(),
    /** True from the import of a matched credit until its payments are recorded. */
    isQueued: boolean().notNull(),
    /** The earlier credit that this one may repeat, until staff assign it. */
    similarCreditId: uuid().references((): AnyPgColumn => bankCredits.id),
    dismissalReason: text({ enum: dismissalReasons }),
    version: version(),
    importedBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull()
  },
  (table) => [
    check("credit_amount_positive", sql`${table.amountCents} > 0`),
    index().on(table.date),
    index("bank_credits_queued")
      .on(table.serialNumber)
      .where(sql`${table.isQueued}`)
  ]
);
export type CreditRow = typeof bankCredits.$inferSelect;

/** The part of a credit that a payment accounts for. It counts only while the payment is `succeeded`. */
export const creditAssignments = pgTable(
  "credit_assignments",
  {
    creditId: uuid()
      .notNull()
      .references(() => bankCredits.id),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    amountCents: integer().notNull(),
    /** True when the payment existed before, and false when the credit created it. */
    isAlreadyRecorded: boolean().notNull(),
    /** The `id` and the hash of the staff request. Both are null for a match by reference. */
    requestId: uuid(),
    requestHash: text()
  },
  (table) => [
    primaryKey({ columns: [table.creditId, table.paymentId] }),
    check("assignment_amount_positive", sql`${table.amountCents} > 0`),
    index().on(table.paymentId)
  ]
);
