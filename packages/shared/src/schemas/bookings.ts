import { z } from "zod";

import { MAX_EXTRA_LINES, MAX_EXTRA_QUANTITY, MAX_INSTALMENT_COUNT } from "../limits.ts";
import { attendeeDetailsSchema } from "./accounts.ts";
import { busSeatSchema, busStopIdsSchema } from "./busSeats.ts";
import { danceRoleSchema } from "./danceRoles.ts";
import { discountCodeTextSchema, discountTermsSchema } from "./discountCodes.ts";
import { eventSchema, MAX_CONDITIONS_LENGTH, roomTypeSchema } from "./events.ts";
import { createTextSchema, dateSchema, idSchema, instantSchema, priceCentsSchema } from "./fields.ts";
import { expectedTotalField, expectedVersionField } from "./preconditions.ts";
import { answersSchema } from "./questions.ts";

export const bookingStatuses = ["pending", "confirmed", "paid", "cancelled", "expired"] as const;
export const bookingStatusSchema = z.enum(bookingStatuses);
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

/** How a booking was made. `assisted`: by staff or a collaborator, for another person. */
export const bookingOrigins = ["self", "companion", "assisted", "import", "door"] as const;
export type BookingOrigin = (typeof bookingOrigins)[number];

export const MAX_COMPANION_COUNT = 5;

export const paymentMethods = ["card", "cash", "bank_transfer", "bizum"] as const;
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

export const overdueFields = {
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
  /** False while the attendee has no account. `rules/bookingOwnership.ts` says who controls the booking. */
  isAttendeeRegistered: z.boolean(),
  origin: z.enum(bookingOrigins),
  /** The user who booked for the attendee. Null for `self` and `import`, and once staff have taken over. */
  bookedBy: idSchema.nullable(),
  eventId: idSchema,
  event: eventSchema,
  roomOptionId: idSchema,
  roomType: roomTypeSchema,
  roomOptionName: z.string().nullable(),
  /** The option's price at the time of sale, or the agreed price. */
  roomPriceCents: z.int(),
  /** The `roomPriceCents` of each option that the booking had before, by option id. */
  earlierRoomPrices: z.record(z.string(), z.int()),
  roommateName: z.string().nullable(),
  danceRole: danceRoleSchema.nullable(),
  extras: z.array(bookingExtraSchema),
  busSeats: z.array(busSeatSchema),
  /** The terms of the code at the time of sale. */
  discountCode: discountTermsSchema.nullable(),
  /** What the code takes off `roomPriceCents`. It is not part of `discountCents`. */
  codeDiscountCents: z.int(),
  /** The collaborator of the code. */
  referrerId: idSchema.nullable(),
  /** The part of the staff's granted discount that applies to the current items. */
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
  /** The booking is `pending` until it has this much money, or its total if that is less. */
  minFirstPaymentCents: z.int(),
  method: paymentMethodSchema,
  /** Identifies the booking in a bank transfer or a Bizum (ISO 11649). */
  paymentReference: z.string(),
  /** When the owner reported a transfer that had not arrived yet. */
  paymentReportedAt: instantSchema.nullable(),
  collaboratorId: idSchema.nullable(),
  collaboratorName: z.string().nullable(),
  /** Null unless the booking is active and `collaboratorId` still collects cash for the event. */
  collaboratorContact: z
    .object({ name: z.string(), city: z.string().nullable(), phone: z.string() })
    .nullable(),
  status: bookingStatusSchema,
  qrToken: z.string(),
  checkedInAt: instantSchema.nullable(),
  /** The payment deadline of a booking that satisfies `canBookingExpire`. */
  expiresAt: instantSchema.nullable(),
  /** The event's conditions as they were accepted. */
  acceptedConditions: z.string().nullable(),
  conditionsAcceptedAt: instantSchema.nullable(),
  cancellationRequestedAt: instantSchema.nullable(),
  createdAt: instantSchema,
  /** Incremented when the items, discount, due dates, holder or the holder's own details change. */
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

/** What each person in a booking request chooses. */
const personalChoiceFields = {
  /** The id of this person's booking. */
  id: idSchema,
  roomOptionId: idSchema,
  roommateName: createTextSchema(100).nullish(),
  extras: extraSelectionsSchema,
  busStopIds: busStopIdsSchema.optional(),
  /** Required when the event asks for it, unless the request has `attendee`. */
  danceRole: danceRoleSchema.nullish(),
  /** Required questions need an answer only in the caller's own booking. */
  answers: answersSchema.optional()
};
export type PersonalChoices = z.infer<z.ZodObject<typeof personalChoiceFields>>;

const companionSchema = attendeeDetailsSchema
  .pick({ name: true, phone: true, email: true })
  .extend(personalChoiceFields);

/** The text that the user was shown. Required when the event has conditions. */
export const acceptedConditionsField = {
  acceptedConditions: createTextSchema(MAX_CONDITIONS_LENGTH).nullish()
};

export const staffNoteTextSchema = createTextSchema(1_000);

export const createBookingRequestSchema = z.object({
  ...personalChoiceFields,
  instalmentCount: z.int().min(1).max(MAX_INSTALMENT_COUNT),
  method: paymentMethodSchema,
  /** Required when `method` is `cash`. With `attendee` it is optional, and defaults to an assigned caller. */
  collaboratorId: idSchema.nullish(),
  discountCode: discountCodeTextSchema.nullish(),
  ...acceptedConditionsField,
  /** Their bookings share the method, collaborator, instalment count and code. */
  companions: z.array(companionSchema).max(MAX_COMPANION_COUNT).optional(),
  /** Books for this person instead of the caller, who is staff or a collaborator of the event. */
  attendee: attendeeDetailsSchema.optional(),
  /** Staff only. Replaces the option's price, except for companions. */
  agreedPriceCents: priceCentsSchema.optional(),
  /** Staff only. */
  staffNote: staffNoteTextSchema.optional(),
  /** Includes the companions. */
  ...expectedTotalField
});
export type CreateBookingRequest = z.infer<typeof createBookingRequestSchema>;

/** `includeCompanions` adds the unclaimed bookings that the user made for companions. */
export const ownBookingsQuerySchema = z.object({ includeCompanions: z.stringbool().optional() });

/** The staff's private note on a booking. A booking without one has an empty `text` and `version` 0. */
export const staffNoteSchema = z.object({ text: z.string(), version: z.int() });
export type StaffNote = z.infer<typeof staffNoteSchema>;

export const staffNoteRequestSchema = z.object({ text: staffNoteTextSchema, ...expectedVersionField });
export type StaffNoteRequest = z.infer<typeof staffNoteRequestSchema>;
