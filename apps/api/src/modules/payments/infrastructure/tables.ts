import { paymentMethods } from "@rueda/shared/schemas/bookings";
import { paymentStates, refundEntryKinds } from "@rueda/shared/schemas/payments";
import { sql } from "drizzle-orm";
import { boolean, check, index, integer, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";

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
    /** The booking's owner when the payment was created. */
    payerId: uuid()
      .notNull()
      .references(() => users.id),
    amountCents: integer().notNull(),
    method: text({ enum: paymentMethods }).notNull(),
    state: text({ enum: paymentStates }).notNull().default("pending"),
    collectedBy: uuid().references(() => users.id),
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
    index().on(table.collectedBy),
    index()
      .on(table.recheckUntil)
      .where(sql`${table.recheckUntil} is not null`)
  ]
);
export type PaymentRow = typeof payments.$inferSelect;

/** The printed values of a succeeded payment. A row is never changed or deleted. */
export const receipts = pgTable("receipts", {
  number: integer().primaryKey(),
  paymentId: uuid()
    .notNull()
    .unique()
    .references(() => payments.id),
  bookingReference: text().notNull(),
  organiserName: text().notNull(),
  organiserTaxId: text().notNull(),
  payerName: text().notNull(),
  eventName: text().notNull(),
  timeZone: text().notNull(),
  collectorName: text(),
  remainingCents: integer().notNull(),
  issuedAt: instant().notNull()
});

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
