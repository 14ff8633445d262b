import { z } from "zod";

import { MAX_INSTALMENT_COUNT } from "../limits.ts";
import { isTimeZone } from "../rules/eventTime.ts";
import { publicProfileSchema } from "./accounts.ts";
import {
  createFieldIssue,
  createNameSchema,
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

const editableStatuses = ["draft", "open", "closed"] as const;
export const publicationStatuses = [...editableStatuses, "cancelled"] as const;
export const eventStatuses = [...publicationStatuses, "running", "finished"] as const;
export type EditableStatus = (typeof editableStatuses)[number];
export type EventStatus = (typeof eventStatuses)[number];

export const roomTypes = ["single", "shared_double", "pass"] as const;
export const roomTypeSchema = z.enum(roomTypes);
export type RoomType = z.infer<typeof roomTypeSchema>;

export const crewDuties = ["door", "bus"] as const;
export type CrewDuty = (typeof crewDuties)[number];

export const DEFAULT_CARD_HOLD_MINUTES = 60;
export const DEFAULT_CASH_HOLD_DAYS = 7;

const quantitySchema = z.int().min(0).max(1_000_000);

export const roomOptionSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  type: roomTypeSchema,
  priceCents: z.int(),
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
  /** Counts edits, not sales. */
  version: z.int()
});
export type Extra = z.infer<typeof extraSchema>;

export const eventSchema = z.object({
  id: idSchema,
  name: z.string(),
  city: z.string(),
  description: z.string(),
  coverPhotoUrl: z.string().nullable(),
  timeZone: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  /** `publicationStatus`, or `running` or `finished` as derived from the clock. */
  status: z.enum(eventStatuses),
  publicationStatus: z.enum(publicationStatuses),
  maxInstalments: z.int(),
  lastDueDate: dateSchema,
  cardHoldMinutes: z.int(),
  cashHoldDays: z.int(),
  whatsappNumber: z.string(),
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
  /** Null when every room option is full. */
  fromPriceCents: z.int().nullable(),
  remainingPlaces: z.int()
});
export type EventListItem = z.infer<typeof eventListItemSchema>;

export const eventDetailSchema = eventListItemSchema.extend({
  roomOptions: z.array(roomOptionSchema),
  extras: z.array(extraSchema),
  collaborators: z.array(publicProfileSchema)
});
export type EventDetail = z.infer<typeof eventDetailSchema>;

/**
 * `open`: on sale. `assigned`: the user collects cash for it. `all`: staff only, drafts included.
 * The default is `all` for staff and `open` for everyone else.
 */
export const eventListQuerySchema = z.object({ scope: z.enum(["open", "assigned", "all"]).optional() });
export type EventListQuery = z.infer<typeof eventListQuerySchema>;

export const eventFieldsSchema = z.object({
  name: createNameSchema(120),
  city: createNameSchema(100),
  description: createTextSchema(5_000),
  coverPhotoUrl: photoUrlSchema.nullable().optional(),
  timeZone: z
    .string()
    .max(64)
    .refine(isTimeZone, createFieldIssue("TIME_ZONE_INVALID", "must be an IANA time zone name")),
  startDate: dateSchema,
  endDate: dateSchema,
  maxInstalments: z.int().min(1).max(MAX_INSTALMENT_COUNT),
  lastDueDate: dateSchema,
  cardHoldMinutes: z.int().min(1).max(10_080).optional(),
  cashHoldDays: z.int().min(1).max(90).optional(),
  whatsappNumber: phoneSchema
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

export const roomOptionRequestSchema = z.object({
  type: roomTypeSchema,
  priceCents: priceCentsSchema,
  capacity: quantitySchema
});
export type RoomOptionRequest = z.infer<typeof roomOptionRequestSchema>;

export const extraRequestSchema = z.object({
  name: createNameSchema(100),
  priceCents: priceCentsSchema,
  sizes: z
    .array(createNameSchema(20))
    .max(20)
    .overwrite((sizes) => [...new Set(sizes)]),
  stock: quantitySchema
});
export type ExtraRequest = z.infer<typeof extraRequestSchema>;

export const eventUserParamsSchema = z.object({ id: idSchema, userId: idSchema });

export const createRoomOptionRequestSchema = roomOptionRequestSchema.extend({ id: idSchema.optional() });
export type CreateRoomOptionRequest = z.infer<typeof createRoomOptionRequestSchema>;

export const updateRoomOptionRequestSchema = roomOptionRequestSchema.partial().extend(expectedVersionField);
export type UpdateRoomOptionRequest = z.infer<typeof updateRoomOptionRequestSchema>;

export const updateExtraRequestSchema = extraRequestSchema.partial().extend(expectedVersionField);
export type UpdateExtraRequest = z.infer<typeof updateExtraRequestSchema>;

export const createExtraRequestSchema = extraRequestSchema.extend({ id: idSchema.optional() });
export type CreateExtraRequest = z.infer<typeof createExtraRequestSchema>;
