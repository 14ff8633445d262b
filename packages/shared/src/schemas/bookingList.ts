import { z } from "zod";

import { attendeeDetailsSchema } from "./accounts.ts";
import { bookingStatusSchema, overdueFields, paymentMethodSchema } from "./bookings.ts";
import { roomTypeSchema } from "./events.ts";
import { idSchema, instantSchema, searchQuerySchema } from "./fields.ts";

export const bookingFilters = [
  "active",
  "collected",
  "outstanding",
  "overdue",
  "cancellation_requested",
  "refund_due",
  "missing_answers",
  "checked_in",
  "not_checked_in"
] as const;
export type BookingFilter = (typeof bookingFilters)[number];

/** A booking must match every given field. `query` matches a name or a reference. */
export const bookingCriteriaSchema = searchQuerySchema.pick({ query: true }).extend({
  status: bookingStatusSchema.optional(),
  filter: z.enum(bookingFilters).optional(),
  roomOptionId: idSchema.optional(),
  extraId: idSchema.optional(),
  busRouteId: idSchema.optional(),
  collaboratorId: idSchema.optional()
});
export type BookingCriteria = z.infer<typeof bookingCriteriaSchema>;

/** A collaborator's request ignores every criterion except `query`. */
export const bookingListQuerySchema = searchQuerySchema.extend(bookingCriteriaSchema.shape);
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
  isAttendeeRegistered: z.boolean(),
  status: bookingStatusSchema,
  roomType: roomTypeSchema,
  roomOptionName: z.string().nullable(),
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
  paymentReportedAt: instantSchema.nullable(),
  cancellationRequestedAt: instantSchema.nullable()
});
export type BookingListItem = z.infer<typeof bookingListItemSchema>;

/** The query of `GET /events/:id/bookings/duplicates`. A collaborator's request compares only `name`. */
export const duplicateBookingsQuerySchema = attendeeDetailsSchema.pick({
  name: true,
  phone: true,
  email: true
});
export type DuplicateBookingsQuery = z.infer<typeof duplicateBookingsQuerySchema>;
