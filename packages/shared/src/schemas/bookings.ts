import { z } from "zod";

import { MAX_EXTRA_LINES, MAX_EXTRA_QUANTITY, MAX_INSTALMENT_COUNT } from "../limits.ts";
import { eventSchema, roomTypeSchema } from "./events.ts";
import { createTextSchema, dateSchema, idSchema, instantSchema, searchQuerySchema } from "./fields.ts";
import { expectedTotalField } from "./preconditions.ts";

export const bookingStatuses = ["pending", "confirmed", "paid", "cancelled", "expired"] as const;
export const bookingStatusSchema = z.enum(bookingStatuses);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

export const paymentMethods = ["card", "cash"] as const;
export const paymentMethodSchema = z.enum(paymentMethods);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

const instalmentSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  /** Zero-based. */
  index: z.int(),
  amountCents: z.int(),
  dueDate: dateSchema,
  paidCents: z.int(),
  state: z.enum(["due", "partial", "paid", "overdue"])
});
export type Instalment = z.infer<typeof instalmentSchema>;
export type InstalmentState = Instalment["state"];

/** Every amount that was ever scheduled for a booking. `rules/instalmentPlan.ts` derives the instalments. */
const instalmentPlanSchema = z.object({
  /** In the order of their addition. Parts with the same `index` form one instalment. */
  parts: z.array(instalmentSchema.pick({ index: true, amountCents: true, dueDate: true })),
  /** The date of the last change, and the money that the booking then held. */
  changedDate: dateSchema,
  netPaidCents: z.int()
});
export type InstalmentPlan = z.infer<typeof instalmentPlanSchema>;

export const bookingExtraSchema = z.object({
  extraId: idSchema,
  name: z.string(),
  size: z.string().nullable(),
  qty: z.int(),
  /** The unit price at the time of sale. */
  priceCents: z.int()
});
export type BookingExtra = z.infer<typeof bookingExtraSchema>;

const overdueFields = {
  /** The unpaid part of all overdue instalments. */
  overdueCents: z.int(),
  /** The days since the oldest of them was due. */
  overdueDays: z.int()
};

/** The response of `GET /bookings/:id`, and each item of `GET /me/bookings`. */
export const bookingSchema = z.object({
  id: idSchema,
  reference: z.string(),
  userId: idSchema,
  /** Empty after the account is deleted. */
  attendeeName: z.string(),
  eventId: idSchema,
  event: eventSchema,
  roomOptionId: idSchema,
  roomType: roomTypeSchema,
  roomPriceCents: z.int(),
  roommateName: z.string().nullable(),
  extras: z.array(bookingExtraSchema),
  /** The part of the granted discount that applies to the current items. */
  discountCents: z.int(),
  grantedRoomDiscountCents: z.int(),
  grantedExtrasDiscountCents: z.int(),
  totalCents: z.int(),
  /** The sum of succeeded payments. */
  paidCents: z.int(),
  /** The sum of refunds that staff have recorded. */
  refundedCents: z.int(),
  /** The sum that the organiser keeps instead of refunding it, such as a cancellation fee. */
  retainedCents: z.int(),
  outstandingCents: z.int(),
  refundDueCents: z.int(),
  /** The card payment whose outcome is not known yet. */
  pendingPaymentId: idSchema.nullable(),
  /** 0 when `pendingPaymentId` is null. */
  pendingPaymentCents: z.int(),
  instalments: z.array(instalmentSchema),
  /** Null until the booking is first changed. */
  instalmentPlan: instalmentPlanSchema.nullable(),
  ...overdueFields,
  method: paymentMethodSchema,
  collaboratorId: idSchema.nullable(),
  collaboratorName: z.string().nullable(),
  /** Null unless the booking is active and `collaboratorId` still collects cash for the event. */
  collaboratorContact: z
    .object({ name: z.string(), city: z.string().nullable(), phone: z.string() })
    .nullable(),
  status: bookingStatusSchema,
  qrToken: z.string(),
  checkedInAt: instantSchema.nullable(),
  /** The payment deadline of a `pending` booking. */
  expiresAt: instantSchema.nullable(),
  cancellationRequestedAt: instantSchema.nullable(),
  createdAt: instantSchema,
  /** Incremented when the items, discount, due dates or holder change. */
  version: z.int()
});
export type Booking = z.infer<typeof bookingSchema>;

const extraSelectionSchema = z.object({
  extraId: idSchema,
  size: createTextSchema(20).nullish(),
  qty: z.int().min(1).max(MAX_EXTRA_QUANTITY)
});
export type ExtraSelection = z.infer<typeof extraSelectionSchema>;

export const extraSelectionsSchema = z.array(extraSelectionSchema).max(MAX_EXTRA_LINES);

export const createBookingRequestSchema = z.object({
  id: idSchema,
  roomOptionId: idSchema,
  roommateName: createTextSchema(100).nullish(),
  extras: extraSelectionsSchema,
  instalmentCount: z.int().min(1).max(MAX_INSTALMENT_COUNT),
  method: paymentMethodSchema,
  /** Required when `method` is `cash`. */
  collaboratorId: idSchema.nullish(),
  ...expectedTotalField
});
export type CreateBookingRequest = z.infer<typeof createBookingRequestSchema>;

export const bookingFilters = [
  "active",
  "collected",
  "outstanding",
  "overdue",
  "cancellation_requested",
  "refund_due",
  "checked_in"
] as const;
export type BookingFilter = (typeof bookingFilters)[number];

/** `query` matches a name or a reference. A collaborator's request ignores the other filters. */
export const bookingListQuerySchema = searchQuerySchema.extend({
  status: bookingStatusSchema.optional(),
  filter: z.enum(bookingFilters).optional(),
  roomOptionId: idSchema.optional()
});
export type BookingListQuery = z.infer<typeof bookingListQuerySchema>;

/** An item of `GET /events/:id/bookings` as a collaborator sees it. */
export const bookingBalanceSchema = z.object({
  id: idSchema,
  reference: z.string(),
  name: z.string(),
  city: z.string().nullable(),
  outstandingCents: z.int()
});
export type BookingBalance = z.infer<typeof bookingBalanceSchema>;

/** An item of `GET /events/:id/bookings` as staff see it. */
export const bookingListItemSchema = bookingBalanceSchema.extend({
  userId: idSchema,
  status: bookingStatusSchema,
  roomType: roomTypeSchema,
  totalCents: z.int(),
  paidCents: z.int(),
  refundedCents: z.int(),
  retainedCents: z.int(),
  refundDueCents: z.int(),
  isOverdue: z.boolean(),
  ...overdueFields,
  method: paymentMethodSchema,
  createdAt: instantSchema,
  checkedInAt: instantSchema.nullable(),
  cancellationRequestedAt: instantSchema.nullable()
});
export type BookingListItem = z.infer<typeof bookingListItemSchema>;

export const bookingActions = [
  "created",
  "card_paid",
  "cash_paid",
  "bank_transfer_paid",
  "bizum_paid",
  "opening_balance_paid",
  "payment_reported",
  "minimum_waived",
  "payment_voided",
  "card_payment_cancelled",
  "refunded",
  "refund_voided",
  "amount_retained",
  "retained_amount_voided",
  "cancellation_requested",
  "cancellation_withdrawn",
  "cancellation_rejected",
  "cancelled",
  "expired",
  "room_changed",
  "extras_changed",
  "bus_seats_changed",
  "discount_changed",
  "due_date_changed",
  "collaborator_changed",
  "transfer_offered",
  "transfer_accepted",
  "transfer_cancelled",
  "transferred",
  "holder_renamed",
  "access_link_created",
  "access_link_revoked",
  "claimed",
  "room_assigned",
  "room_unassigned",
  "check_in_undone"
] as const;
export type BookingAction = (typeof bookingActions)[number];

export const bookingHistoryEntrySchema = z.object({
  id: z.int(),
  action: z.enum(bookingActions),
  /** Null for a change made by a job. */
  actorName: z.string().nullable(),
  amountCents: z.int().nullable(),
  note: z.string().nullable(),
  createdAt: instantSchema
});
export type BookingHistoryEntry = z.infer<typeof bookingHistoryEntrySchema>;
