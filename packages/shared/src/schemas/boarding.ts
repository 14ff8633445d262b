import { z } from "zod";

import {
  codeInvalidReasons,
  guestSchema,
  MAX_UPLOADED_SCANS,
  offlineScanSchema,
  scanResults,
  scanUploadRequestSchema
} from "./checkIn.ts";
import { idSchema, instantSchema } from "./fields.ts";

export const boardingInvalidReasons = [...codeInvalidReasons, "other_route", "no_seat"] as const;

const passengerSeatSchema = z.object({
  routeId: idSchema,
  routeName: z.string(),
  stop: z.object({ id: idSchema, name: z.string(), time: instantSchema }),
  /** Null until the passenger is on board. */
  boarding: z.object({ id: idSchema, boardedAt: instantSchema }).nullable()
});
export type PassengerSeat = z.infer<typeof passengerSeatSchema>;

/** What bus crew know about a booking. An item of `GET /events/:id/passengers`. */
export const passengerSchema = guestSchema
  .pick({ bookingId: true, tokenHash: true, reference: true, name: true, status: true })
  .extend({
    /** The passenger, or the booker of one who has no phone number. Null without a number or a seat. */
    contact: z.object({ name: z.string(), phone: z.string() }).nullable(),
    /** At most one per route, earliest first. */
    seats: z.array(passengerSeatSchema)
  });
export type Passenger = z.infer<typeof passengerSchema>;

export const boardingOutcomeSchema = z.object({
  result: z.enum(scanResults),
  /** Present when `result` is `invalid`. For `other_route`, `passenger.seats` names the booked routes. */
  reason: z.enum(boardingInvalidReasons).optional(),
  /** Present unless `result` is `invalid`. */
  boardedAt: instantSchema.optional(),
  /** Absent when the code does not belong to the event. */
  passenger: passengerSchema.optional()
});
export type BoardingOutcome = z.infer<typeof boardingOutcomeSchema>;

export const boardingUploadRequestSchema = scanUploadRequestSchema.extend({
  scans: z.array(offlineScanSchema).min(1).max(MAX_UPLOADED_SCANS)
});
export type BoardingUploadRequest = z.infer<typeof boardingUploadRequestSchema>;

export const boardingParamsSchema = z.object({ id: idSchema, boardingId: idSchema });
