import { z } from "zod";

import { bookingStatusSchema } from "./bookings.ts";
import { MAX_BEDS_PER_ROOM, MIN_BEDS_PER_ROOM, roomTypeSchema } from "./events.ts";
import { createFieldIssue, createTextSchema, idSchema, searchQuerySchema } from "./fields.ts";
import { expectedVersionField } from "./preconditions.ts";

/** The response of `GET /bookings/:id/room-assignment`. */
export const roomAssignmentSchema = z.object({
  roomNumber: z.string().nullable(),
  /** The names of the confirmed roommates, separated by commas. */
  roommateName: z.string().nullable(),
  /** 0 until the first assignment. */
  version: z.int()
});
export type RoomAssignment = z.infer<typeof roomAssignmentSchema>;

/** An active booking that includes a bed, as staff see it. */
export const roomGuestSchema = roomAssignmentSchema.extend({
  bookingId: idSchema,
  reference: z.string(),
  name: z.string(),
  city: z.string().nullable(),
  status: bookingStatusSchema,
  roomType: roomTypeSchema,
  roomOptionId: idSchema,
  roomOptionName: z.string().nullable(),
  bedsPerRoom: z.int(),
  /** The names that the attendee typed. */
  requestedRoommateName: z.string().nullable(),
  /** Oldest booking first. */
  roommates: z.array(z.object({ bookingId: idSchema, name: z.string(), version: z.int() })),
  /** The first of `roommates`. */
  roommateBookingId: idSchema.nullable()
});
export type RoomGuest = z.infer<typeof roomGuestSchema>;

/** Everyone who would share one room, oldest booking first. */
export const roomSuggestionSchema = z.object({
  first: roomGuestSchema,
  second: roomGuestSchema,
  others: z.array(roomGuestSchema)
});
export type RoomSuggestion = z.infer<typeof roomSuggestionSchema>;

/**
 * `unmatched`: a shared room with a free bed. `unnumbered` and `numbered`: a single, or two or more roommates,
 * without or with a room number. A room is listed once. `query` also matches the start of a room number.
 */
export const roomGuestQuerySchema = searchQuerySchema.extend({
  filter: z.enum(["unmatched", "unnumbered", "numbered"]).optional(),
  roomOptionId: idSchema.optional()
});
export type RoomGuestQuery = z.infer<typeof roomGuestQuerySchema>;

const roomNumberSchema = createTextSchema(20).toUpperCase();

export const pairRoommatesRequestSchema = z.object({
  roommateBookingId: idSchema,
  /** The room that they keep. Required, and read, only when each booking has a room. */
  roomNumber: roomNumberSchema.optional()
});
export type PairRoommatesRequest = z.infer<typeof pairRoommatesRequestSchema>;

/** Null or an empty string removes the number. */
export const roomNumberRequestSchema = z.object({
  roomNumber: roomNumberSchema.nullable(),
  ...expectedVersionField
});
export type RoomNumberRequest = z.infer<typeof roomNumberRequestSchema>;

/** One request confirms or numbers at most this many rooms, so that it ends well within the app's timeout. */
export const MAX_BULK_ROOM_COUNT = 500;

/** The body of `POST /events/:id/room-suggestions/confirmation`: the booking ids of each suggestion. */
export const confirmSuggestionsRequestSchema = z.object({
  groups: z
    .array(z.array(idSchema).min(MIN_BEDS_PER_ROOM).max(MAX_BEDS_PER_ROOM))
    .min(1)
    .max(MAX_BULK_ROOM_COUNT)
});
export type ConfirmSuggestionsRequest = z.infer<typeof confirmSuggestionsRequestSchema>;

export const confirmSuggestionsResultSchema = z.object({
  /** Includes the groups that already shared a room. */
  confirmedCount: z.int(),
  /** The groups that are no longer suggested, or whose guests have different room numbers. */
  skippedCount: z.int()
});
export type ConfirmSuggestionsResult = z.infer<typeof confirmSuggestionsResultSchema>;

const rangeBoundSchema = z.int().min(0).max(9_999);

/** The body of `POST /events/:id/room-numbers` and of `…/room-numbers/removal`. Both bounds are inclusive. */
export const roomRangeSchema = z
  .object({ roomOptionId: idSchema, firstNumber: rangeBoundSchema, lastNumber: rangeBoundSchema })
  .refine(({ firstNumber, lastNumber }) => firstNumber <= lastNumber, {
    path: ["lastNumber"],
    ...createFieldIssue("END_BEFORE_START", "must not be below firstNumber")
  });
export type RoomRange = z.infer<typeof roomRangeSchema>;

export const roomRangeResultSchema = z.object({
  /** The rooms that got or lost a number. */
  changedCount: z.int(),
  /** The option's rooms that have no number afterwards. */
  unnumberedCount: z.int()
});
export type RoomRangeResult = z.infer<typeof roomRangeResultSchema>;

/** The body of `PUT /bookings/:id/roommate-request`. `expectedVersion` is the booking's. */
export const roommateRequestSchema = z.object({
  /** An empty string withdraws the request. */
  roommateName: createTextSchema(100),
  ...expectedVersionField
});
export type RoommateRequest = z.infer<typeof roommateRequestSchema>;
