import { paymentStates, recordedMethods, refundEntryKinds } from "@rueda/shared/schemas/payments";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid
} from "drizzle-orm/pg-core";

import { identity, instant } from "../../../database/columns.ts";
import { users } from "../../accounts/index.ts";
import { bookings } from "../../bookings/index.ts";
import { events } from "../../events/index.ts";

/** One row per attempt. */
export const payments = pgTable(
  "payments",
  {
    id: uuid().primaryKey(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    /** The booking's attendee when the payment was created, or the booker who paid for them. */
    payerId: uuid()
      .notNull()
      .references(() => users.id),
    /** That attendee, when they are not the payer. */
    beneficiaryId: uuid().references(() => users.id),
    amountCents: integer().notNull(),
    method: text({ enum: recordedMethods }).notNull(),
    state: text({ enum: paymentStates }).notNull().default("pending"),
    /** The collaborator in whose cash account the money is. */
    collectedBy: uuid().references(() => users.id),
    /** Who entered a bank payment or an opening balance. */
    recordedBy: uuid().references(() => users.id),
    /** The day on which a bank payment arrived. */
    receivedDate: date(),
    note: text(),
    /** Set on each payment of a checkout that covers several bookings, to the `id` of the first. */
    checkoutId: uuid(),
    providerRef: text(),
    checkoutUrl: text(),
    /** The ids of the card requests that arrived while this payment was pending. */
    retryIds: uuid().array().notNull().default([]),
    /** True when staff, not the gateway, declared a card payment succeeded. */
    isSettledManually: boolean().notNull().default(false),
    /** Until then, reconciliation asks the gateway whether this `failed` payment has succeeded late. */
    recheckUntil: instant(),
    voidNote: text(),
    voidedAt: instant(),
    createdAt: instant().notNull()
  },
  (table) => [
    check("payment_amount_positive", sql`${table.amountCents} > 0`),
    uniqueIndex("payments_one_pending_per_booking")
      .on(table.bookingId)
      .where(sql`${table.state} = 'pending'`),
    index().on(table.bookingId),
    index().on(table.payerId),
    index()
      .on(table.collectedBy)
      .where(sql`${table.collectedBy} is not null`),
    index()
      .on(table.receivedDate, table.amountCents)
      .where(sql`${table.receivedDate} is not null`),
    index()
      .on(table.beneficiaryId)
      .where(sql`${table.beneficiaryId} is not null`),
    index()
      .on(table.checkoutId)
      .where(sql`${table.checkoutId} is not null`),
    index()
      .on(table.recheckUntil)
      .where(sql`${table.recheckUntil} is not null`)
  ]
);
export type PaymentRow = typeof payments.$inferSelect;

/** The printed values of a succeeded payment. A row is never changed or deleted. */
export const receipts = pgTable(
  "receipts",
  {
    number: integer().primaryKey(),
    paymentId: uuid()
      .notNull()
      .unique()
      .references(() => payments.id),
    bookingReference: text().notNull(),
    organiserName: text().notNull(),
    organiserTaxId: text().notNull(),
    organiserAddress: text(),
    vatPercent: numeric({ precision: 4, scale: 2, mode: "number" }),
    payerName: text().notNull(),
    beneficiaryName: text(),
    eventName: text().notNull(),
    optionName: text(),
    discountCode: text(),
    codeDiscountCents: integer().notNull().default(0),
    busRouteNames: text().array().notNull().default([]),
    timeZone: text().notNull(),
    /** Mirrors `payments.collectedBy`, so that a cash account pages by `number` on one index. */
    collectorId: uuid(),
    collectorName: text(),
    remainingCents: integer().notNull(),
    issuedAt: instant().notNull()
  },
  (table) => [
    index()
      .on(table.collectorId, table.number)
      .where(sql`${table.collectorId} is not null`)
  ]
);

/** A single row. Unlike a sequence, it rolls back with its transaction and leaves no gaps. */
export const receiptCounter = pgTable("receipt_counter", {
  id: boolean().primaryKey().default(true),
  lastNumber: integer().notNull()
});

/** Refunds made outside the app, and amounts retained instead. A wrong entry is voided, never deleted. */
export const refunds = pgTable(
  "refunds",
  {
    id: uuid().primaryKey(),
    bookingId: uuid()
      .notNull()
      .references(() => bookings.id),
    kind: text({ enum: refundEntryKinds }).notNull().default("refund"),
    /** How a refund was returned, or how a retained amount had arrived. Null when unknown. */
    method: text({ enum: recordedMethods }),
    /** The booking's owner when the entry was recorded. */
    holderId: uuid()
      .notNull()
      .references(() => users.id),
    amountCents: integer().notNull(),
    recordedBy: uuid()
      .notNull()
      .references(() => users.id),
    note: text(),
    createdAt: instant().notNull(),
    voidedAt: instant()
  },
  (table) => [index().on(table.bookingId)]
);
export type RefundRow = typeof refunds.$inferSelect;

/** Cash that a collaborator has passed on to staff. A wrong entry is voided, never deleted. */
export const cashHandovers = pgTable(
  "cash_handovers",
  {
    id: uuid().primaryKey(),
    serialNumber: identity(),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    collaboratorId: uuid()
      .notNull()
      .references(() => users.id),
    amountCents: integer().notNull(),
    note: text(),
    receivedBy: uuid()
      .notNull()
      .references(() => users.id),
    createdAt: instant().notNull(),
    voidedBy: uuid().references(() => users.id),
    voidedAt: instant()
  },
  (table) => [
    check("handover_amount_positive", sql`${table.amountCents} > 0`),
    index().on(table.eventId, table.collaboratorId, table.serialNumber)
  ]
);
