import { z } from "zod";

import { MAX_INSTALMENT_COUNT, MIN_PAYMENT_CENTS } from "../limits.ts";
import { isTimeZone } from "../rules/eventTime.ts";
import { publicProfileSchema } from "./accounts.ts";
import { bookableBusRouteSchema } from "./busSeats.ts";
import {
  createFieldIssue,
  createNameSchema,
  createOptionalTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  noteSchema,
  phoneSchema,
  photoUrlSchema,
  priceCentsSchema
} from "./fields.ts";
import { expectedVersionField } from "./preconditions.ts";
import { questionSchema } from "./questions.ts";

const editableStatuses = ["draft", "open", "closed"] as const;
export const publicationStatuses = [...editableStatuses, "cancelled"] as const;
export const eventStatuses = [...publicationStatuses, "running", "finished"] as const;
export type EditableStatus = (typeof editableStatuses)[number];
export type EventStatus = (typeof eventStatuses)[number];

export const roomTypes = ["single", "shared_double", "pass"] as const;
export const roomTypeSchema = z.enum(roomTypes);
export type RoomType = z.infer<typeof roomTypeSchema>;

export const saleStatuses = ["on_sale", "staff_only", "off_sale"] as const;

export const MIN_BEDS_PER_ROOM = 2;
export const MAX_BEDS_PER_ROOM = 4;
export const MAX_PRICE_STEP_COUNT = 10;

export const crewDuties = ["door", "bus"] as const;
export type CrewDuty = (typeof crewDuties)[number];

export const DEFAULT_CARD_HOLD_MINUTES = 60;
export const DEFAULT_CASH_HOLD_DAYS = 7;

/** The price from the midnight that starts `startDate` in the event's time zone. */
export const priceStepSchema = z.object({ startDate: dateSchema, priceCents: priceCentsSchema });
export type PriceStep = z.infer<typeof priceStepSchema>;

export const roomOptionSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  type: roomTypeSchema,
  name: z.string().nullable(),
  description: z.string().nullable(),
  /** Only staff receive an option that is not `on_sale`. */
  saleStatus: z.enum(saleStatuses),
  /** Applies to `shared_double` only. */
  bedsPerRoom: z.int(),
  /** The price at the time of the response. */
  priceCents: z.int(),
  /** The price before the first step. A request sets it as `priceCents`. */
  basePriceCents: z.int(),
  /** Ordered by `startDate`. */
  priceSteps: z.array(priceStepSchema),
  capacity: z.int(),
  /** Reserved beds: active bookings plus waiting-list holds. */
  booked: z.int(),
  /** Counts edits, not sales. */
  version: z.int()
});
export type RoomOption = z.infer<typeof roomOptionSchema>;

export const extraSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  name: z.string(),
  priceCents: z.int(),
  sizes: z.array(z.string()),
  /** The remaining quantity, across all sizes. */
  stock: z.int(),
  /** The remaining quantity of each size. Null when the sizes share `stock`. */
  sizeStocks: z.array(z.object({ size: z.string(), stock: z.int() })).nullable(),
  /** True when it cannot be booked with a pass. */
  requiresBed: z.boolean(),
  /** Counts edits, not sales. */
  version: z.int()
});
export type Extra = z.infer<typeof extraSchema>;

export const eventSchema = z.object({
  id: idSchema,
  name: z.string(),
  city: z.string(),
  venueAddress: z.string().nullable(),
  description: z.string(),
  /** The text that a dancer accepts when booking, such as the cancellation policy. */
  conditions: z.string().nullable(),
  coverPhotoUrl: z.string().nullable(),
  timeZone: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  /** `publicationStatus`, or `running` or `finished` as derived from the clock. */
  status: z.enum(eventStatuses),
  publicationStatus: z.enum(publicationStatuses),
  maxInstalments: z.int(),
  lastDueDate: dateSchema,
  minFirstPaymentCents: z.int(),
  cardHoldMinutes: z.int(),
  cashHoldDays: z.int(),
  whatsappNumber: z.string(),
  hasQuestions: z.boolean(),
  /** Attendees can change their answers until the end of the day this many days before `startDate`. */
  answerLeadDays: z.int(),
  asksDanceRole: z.boolean(),
  /** The most by which leaders may outnumber followers, or the reverse. It applies only with `asksDanceRole`. */
  maxRoleImbalance: z.int().nullable(),
  /** The end of the last programme session. */
  programmeEndsAt: instantSchema.nullable(),
  /** The time of the last bus stop. */
  busEndsAt: instantSchema.nullable(),
  /** The organiser's message to the dancers. Null unless the event is cancelled. */
  cancellationNote: z.string().nullable(),
  version: z.int()
});
export type Event = z.infer<typeof eventSchema>;

export const eventListItemSchema = eventSchema.extend({
  /** Null when every room option on sale is full. */
  fromPriceCents: z.int().nullable(),
  remainingPlaces: z.int(),
  /** The option of `fromPriceCents`. */
  cheapestOption: roomOptionSchema
    .pick({ name: true, description: true, priceCents: true, basePriceCents: true, priceSteps: true })
    .nullable()
});
export type EventListItem = z.infer<typeof eventListItemSchema>;

export const eventDetailSchema = eventListItemSchema.omit({ cheapestOption: true }).extend({
  roomOptions: z.array(roomOptionSchema),
  extras: z.array(extraSchema),
  /** The routes that have seats and a stop, ordered by departure. */
  busRoutes: z.array(bookableBusRouteSchema),
  hasDiscountCodes: z.boolean(),
  questions: z.array(questionSchema),
  /** How many more dancers of each role can book without a partner. Null without a maximum imbalance. */
  roleAllowance: z.object({ leader: z.int(), follower: z.int() }).nullable(),
  collaborators: z.array(publicProfileSchema)
});
export type EventDetail = z.infer<typeof eventDetailSchema>;

/**
 * `open`: on sale. `assigned`: the user collects cash for it. `all`: staff only, drafts included.
 * The default is `all` for staff and `open` for everyone else.
 */
export const eventListQuerySchema = z.object({ scope: z.enum(["open", "assigned", "all"]).optional() });
export type EventListQuery = z.infer<typeof eventListQuerySchema>;

export const MAX_CONDITIONS_LENGTH = 5_000;
export const MAX_ANSWER_LEAD_DAYS = 365;

export const eventFieldsSchema = z.object({
  name: createNameSchema(120),
  city: createNameSchema(100),
  venueAddress: createOptionalTextSchema(300),
  description: createTextSchema(5_000),
  conditions: createOptionalTextSchema(MAX_CONDITIONS_LENGTH),
  coverPhotoUrl: photoUrlSchema.nullable().optional(),
  timeZone: z
    .string()
    .max(64)
    .refine(isTimeZone, createFieldIssue("TIME_ZONE_INVALID", "must be an IANA time zone name")),
  startDate: dateSchema,
  endDate: dateSchema,
  maxInstalments: z.int().min(1).max(MAX_INSTALMENT_COUNT),
  lastDueDate: dateSchema,
  minFirstPaymentCents: priceCentsSchema.min(MIN_PAYMENT_CENTS).optional(),
  cardHoldMinutes: z.int().min(1).max(10_080).optional(),
  cashHoldDays: z.int().min(1).max(90).optional(),
  whatsappNumber: phoneSchema,
  answerLeadDays: z.int().min(0).max(MAX_ANSWER_LEAD_DAYS).optional(),
  asksDanceRole: z.boolean().optional(),
  maxRoleImbalance: z.int().min(1).max(1_000).nullish()
});

export type EventDates = Pick<Event, "startDate" | "endDate" | "lastDueDate">;

export function checkEventDates(dates: EventDates, context: z.RefinementCtx): void {
  if (dates.endDate < dates.startDate) {
    const message = `endDate ${dates.endDate} is before startDate ${dates.startDate}`;
    context.addIssue({ code: "custom", path: ["endDate"], ...createFieldIssue("END_BEFORE_START", message) });
  }
  if (dates.lastDueDate > dates.endDate) {
    const message = `lastDueDate ${dates.lastDueDate} is after endDate ${dates.endDate}`;
    context.addIssue({
      code: "custom",
      path: ["lastDueDate"],
      ...createFieldIssue("LAST_DUE_DATE_AFTER_END", message)
    });
  }
}

export const eventDatesSchema = eventFieldsSchema
  .pick({ startDate: true, endDate: true, lastDueDate: true })
  .superRefine(checkEventDates);

export const createEventRequestSchema = eventFieldsSchema
  .extend({ id: idSchema.optional() })
  .superRefine(checkEventDates);
export type CreateEventRequest = z.infer<typeof createEventRequestSchema>;

export const updateEventRequestSchema = eventFieldsSchema
  .extend({ status: z.enum(editableStatuses), ...expectedVersionField })
  .partial();
export type UpdateEventRequest = z.infer<typeof updateEventRequestSchema>;

export const eventMoveQuerySchema = eventFieldsSchema
  .pick({ startDate: true, endDate: true, lastDueDate: true, timeZone: true })
  .partial();
export type EventMoveQuery = z.infer<typeof eventMoveQuerySchema>;

/** What `PATCH /events/:id` would do with the values of an `EventMoveQuery`. */
export const eventMovePreviewSchema = z.object({
  /** The number of days by which sessions and stops move. Negative when they move earlier. */
  dayCount: z.int(),
  movedSessionCount: z.int(),
  movedStopCount: z.int(),
  /** Bookings with an unpaid instalment that falls due earlier. */
  refittedBookingCount: z.int(),
  /** No unpaid instalment of those bookings falls due after this date. */
  maxDueDate: dateSchema,
  notifiedBookingCount: z.int()
});
export type EventMovePreview = z.infer<typeof eventMovePreviewSchema>;

export const cancelEventRequestSchema = z.object({ note: noteSchema, ...expectedVersionField });
export type CancelEventRequest = z.infer<typeof cancelEventRequestSchema>;

/** The body of `POST /events/:id/duplicate`. The other dates move with `startDate`. */
export const duplicateEventRequestSchema = eventFieldsSchema
  .pick({ name: true, startDate: true })
  .extend({ id: idSchema.optional() });
export type DuplicateEventRequest = z.infer<typeof duplicateEventRequestSchema>;

export const eventUserParamsSchema = z.object({ id: idSchema, userId: idSchema });
