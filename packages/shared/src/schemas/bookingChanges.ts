import { z } from "zod";

import { MAX_AMOUNT_CENTS } from "../limits.ts";
import { extraSelectionsSchema } from "./bookings.ts";
import { busStopIdsSchema } from "./busSeats.ts";
import { dateSchema, idSchema, noteSchema } from "./fields.ts";
import { expectedOutstandingField, expectedTotalField, expectedVersionField } from "./preconditions.ts";

/** The body of the staff's `PATCH /bookings/:id`. Each given field replaces the booking's. */
export const changeBookingRequestSchema = z.object({
  roomOptionId: idSchema.optional(),
  extras: extraSelectionsSchema.optional(),
  busStopIds: busStopIdsSchema.optional(),
  discountCents: z.int().min(0).max(MAX_AMOUNT_CENTS).optional(),
  /** Required when `discountCents` changes. */
  note: noteSchema.optional(),
  ...expectedVersionField,
  ...expectedTotalField
});
export type ChangeBookingRequest = z.infer<typeof changeBookingRequestSchema>;

/** The body of the owner's `POST /bookings/:id/extras`. */
export const addExtrasRequestSchema = z.object({
  id: idSchema,
  extras: extraSelectionsSchema.min(1),
  ...expectedTotalField
});
export type AddExtrasRequest = z.infer<typeof addExtrasRequestSchema>;

export const instalmentParamsSchema = z.object({ id: idSchema, index: z.coerce.number().int().min(0) });

/** The body of the staff's `PATCH /bookings/:id/instalments/:index`. */
export const moveDueDateRequestSchema = z.object({ dueDate: dateSchema, ...expectedVersionField });
export type MoveDueDateRequest = z.infer<typeof moveDueDateRequestSchema>;

/** The body of `PUT /bookings/:id/collaborator`. */
export const chooseCollaboratorRequestSchema = z.object({ collaboratorId: idSchema });
export type ChooseCollaboratorRequest = z.infer<typeof chooseCollaboratorRequestSchema>;

/** One request releases at most this many bookings, so that it ends well within the app's timeout. */
export const MAX_RELEASED_BOOKINGS = 100;

/** The optional body of the staff's `POST /bookings/:id/cancellation` and `…/cancellation-approval`. */
export const cancelBookingRequestSchema = z.object(expectedOutstandingField);
export type CancelBookingRequest = z.infer<typeof cancelBookingRequestSchema>;

/** The body of the staff's `POST /events/:id/bookings/release`. */
export const releaseBookingsRequestSchema = z.object({
  bookingIds: z.array(idSchema).min(1).max(MAX_RELEASED_BOOKINGS),
  /** Also releases the bookings that have a `paymentReportedAt`. */
  includeReported: z.boolean().optional()
});
export type ReleaseBookingsRequest = z.infer<typeof releaseBookingsRequestSchema>;

export const releaseBookingsResultSchema = z.object({
  /** The bookings that hold no bed any more, including those that an earlier request released. */
  releasedCount: z.int(),
  /** The bookings that have received money meanwhile, are reported as paid, or whose card payment is in progress. */
  keptCount: z.int()
});
export type ReleaseBookingsResult = z.infer<typeof releaseBookingsResultSchema>;
