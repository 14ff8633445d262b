import { z } from "zod";

import { bookingStatusSchema } from "./bookings.ts";
import { roomTypeSchema } from "./events.ts";
import { createTextSchema, idSchema, searchQuerySchema } from "./fields.ts";
import { expectedVersionField } from "./preconditions.ts";

/** The response of `GET /bookings/:id/room-assignment`. */
export const roomAssignmentSchema = z.object({
  roomNumber: z.string().nullable(),
  /** The roommate whom staff have confirmed. */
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
  /** The name typed in the booking form. */
  requestedRoommateName: z.string().nullable(),
  roommateBookingId: idSchema.nullable()
});
export type RoomGuest = z.infer<typeof roomGuestSchema>;

export const roomSuggestionSchema = z.object({ first: roomGuestSchema, second: roomGuestSchema });
export type RoomSuggestion = z.infer<typeof roomSuggestionSchema>;

/**
 * `unmatched`: a shared double without a roommate. `unnumbered` and `numbered`: a single or a pair,
 * without or with a room number. A pair is listed once. `query` also matches the start of a room number.
 */
export const roomGuestQuerySchema = searchQuerySchema.extend({
  filter: z.enum(["unmatched", "unnumbered", "numbered"]).optional()
});
export type RoomGuestQuery = z.infer<typeof roomGuestQuerySchema>;

const roomNumberSchema = createTextSchema(20).toUpperCase();

export const pairRoommatesRequestSchema = z.object({
  roommateBookingId: idSchema,
  /** The room that the pair keeps. Required, and read, only when each booking has a room. */
  roomNumber: roomNumberSchema.optional()
});
export type PairRoommatesRequest = z.infer<typeof pairRoommatesRequestSchema>;

/** Null or an empty string removes the number. */
export const roomNumberRequestSchema = z.object({
  roomNumber: roomNumberSchema.nullable(),
  ...expectedVersionField
});
export type RoomNumberRequest = z.infer<typeof roomNumberRequestSchema>;

export const roomRemovalQuerySchema = z.object({
  expectedVersion: z.coerce.number().int().min(0).optional()
});
export type RoomRemovalQuery = z.infer<typeof roomRemovalQuerySchema>;
