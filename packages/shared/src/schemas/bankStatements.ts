import { z } from "zod";

import { bookingStatuses } from "./bookings.ts";
import { amountCentsSchema, createTextSchema, dateSchema, idSchema, pageQuerySchema } from "./fields.ts";
import { expectedOutstandingField, expectedVersionField } from "./preconditions.ts";
import { createColumnMappingSchema, tableReportSchema } from "./tableImport.ts";

export const MAX_SHARE_COUNT = 50;

/** `amount` is signed, unless `direction` holds its sign. `debit` and `credit` replace it. */
export const statementColumns = [
  "date",
  "valueDate",
  "description",
  "details",
  "payer",
  "reference",
  "notes",
  "amount",
  "debit",
  "credit",
  "direction",
  "balance",
  "currency"
] as const;
export type StatementColumn = (typeof statementColumns)[number];

export const statementOptionsQuerySchema = z.object({
  columnMapping: createColumnMappingSchema(statementColumns)
});
export type StatementOptions = z.infer<typeof statementOptionsQuerySchema>;

export const statementQuerySchema = statementOptionsQuerySchema.extend({
  dryRun: z.stringbool().default(false)
});

export const creditBookingSchema = z.object({
  id: idSchema,
  reference: z.string(),
  attendeeName: z.string(),
  eventName: z.string(),
  status: z.enum(bookingStatuses),
  outstandingCents: z.int(),
  /** The unpaid part of the oldest unpaid instalment. */
  nextInstalmentCents: z.int()
});
export type CreditBooking = z.infer<typeof creditBookingSchema>;

/** The part of a credit that goes to one booking. */
const creditShareSchema = z.object({ booking: creditBookingSchema, amountCents: z.int() });
export type CreditShare = z.infer<typeof creditShareSchema>;

/** A payment that no statement created, and that may be the same money as a credit. */
const recordedPaymentSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  amountCents: z.int(),
  date: dateSchema,
  isOpeningBalance: z.boolean()
});
export type RecordedPayment = z.infer<typeof recordedPaymentSchema>;

const creditSuggestionSchema = z.object({
  reason: z.enum(["reference", "uncertain_reference", "booking_number", "payer_name", "amount"]),
  shares: z.array(creditShareSchema),
  /** Not empty when the money may be "Already recorded". */
  recordedPayments: z.array(recordedPaymentSchema)
});
export type CreditSuggestion = z.infer<typeof creditSuggestionSchema>;

const creditLineSchema = z.object({ date: dateSchema, amountCents: z.int(), description: z.string() });
export type CreditLine = z.infer<typeof creditLineSchema>;

export const creditStates = ["matched", "suggested", "unmatched", "duplicate"] as const;

export const statementCreditSchema = creditLineSchema.extend({
  state: z.enum(creditStates),
  /** The payments of a `matched` credit, and otherwise empty. A balance is the one before the payment. */
  shares: z.array(creditShareSchema),
  isAlreadyRecorded: z.boolean(),
  /** The credit may repeat one of an earlier statement. It is `suggested`, so that staff decide. */
  isPossibleDuplicate: z.boolean()
});
export type StatementCredit = z.infer<typeof statementCreditSchema>;

export const statementPreviewSchema = z.object({
  /** Has no columns for a Norma 43 file. */
  table: tableReportSchema,
  credits: z.array(statementCreditSchema)
});
export type StatementPreview = z.infer<typeof statementPreviewSchema>;

export const dismissalReasons = ["ignored", "duplicate"] as const;

export const bankCreditSchema = creditLineSchema.extend({
  id: idSchema,
  version: z.int(),
  /** The part of `amountCents` that no payment accounts for. */
  unassignedCents: z.int(),
  dismissalReason: z.enum(dismissalReasons).nullable(),
  assignments: z.array(creditShareSchema.extend({ isAlreadyRecorded: z.boolean() })),
  hasVoidedPayment: z.boolean(),
  /** The credit of an earlier statement that this one may repeat. */
  similarCredit: creditLineSchema.nullable(),
  /** Empty once the credit is resolved, as is `namedBookings`. */
  suggestions: z.array(creditSuggestionSchema),
  /** The bookings that `description` names, when no rule splits the amount among them. */
  namedBookings: z.array(creditBookingSchema)
});
export type BankCredit = z.infer<typeof bankCreditSchema>;

const creditStatuses = ["waiting", "resolved"] as const;
export type CreditStatus = (typeof creditStatuses)[number];

export const creditListQuerySchema = pageQuerySchema.extend({
  status: z.enum(creditStatuses).default("waiting")
});
export type CreditListQuery = z.infer<typeof creditListQuerySchema>;

export const creditSummarySchema = z.object({
  waitingCount: z.int(),
  /** Matched credits whose payments are still being recorded. */
  queuedCount: z.int(),
  latestDate: dateSchema.nullable()
});
export type CreditSummary = z.infer<typeof creditSummarySchema>;

export const creditBookingQuerySchema = z.object({ query: createTextSchema(100).optional() });

export const assignCreditRequestSchema = z.object({
  id: idSchema,
  shares: z
    .array(z.object({ bookingId: idSchema, amountCents: amountCentsSchema, ...expectedOutstandingField }))
    .min(1)
    .max(MAX_SHARE_COUNT)
    .refine(
      (shares) => new Set(shares.map((share) => share.bookingId)).size === shares.length,
      "must not repeat a bookingId"
    ),
  ...expectedVersionField
});
export type AssignCreditRequest = z.infer<typeof assignCreditRequestSchema>;

export const linkPaymentsRequestSchema = z.object({
  id: idSchema,
  /** The `recordedPayments` of a suggestion. */
  paymentIds: z.array(idSchema).min(1).max(MAX_SHARE_COUNT),
  ...expectedVersionField
});
export type LinkPaymentsRequest = z.infer<typeof linkPaymentsRequestSchema>;

export const dismissCreditRequestSchema = z.object({
  reason: z.enum(dismissalReasons),
  ...expectedVersionField
});
export type DismissCreditRequest = z.infer<typeof dismissCreditRequestSchema>;

export const reopenCreditRequestSchema = z.object(expectedVersionField);
export type ReopenCreditRequest = z.infer<typeof reopenCreditRequestSchema>;
