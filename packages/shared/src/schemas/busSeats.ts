import { z } from "zod";

import { coordinatesSchema } from "./coordinates.ts";
import { idSchema, instantSchema } from "./fields.ts";
import { expectedTotalField } from "./preconditions.ts";

/** The most seats of one booking. */
export const MAX_BUS_SEAT_COUNT = 10;

const boardingStopSchema = coordinatesSchema.extend({ id: idSchema, name: z.string(), time: instantSchema });

export const bookableBusRouteSchema = z.object({
  id: idSchema,
  name: z.string(),
  priceCents: z.int(),
  seatCount: z.int(),
  /** The seats of active bookings. */
  booked: z.int(),
  /** Ordered by `time`. */
  stops: z.array(boardingStopSchema)
});
export type BookableBusRoute = z.infer<typeof bookableBusRouteSchema>;

/** `routeId` and `stop` are null once the booking is cancelled or has expired. */
export const busSeatSchema = z.object({
  id: idSchema,
  routeId: idSchema.nullable(),
  routeName: z.string(),
  stop: boardingStopSchema.nullable(),
  /** The price at the time of sale. */
  priceCents: z.int()
});
export type BusSeat = z.infer<typeof busSeatSchema>;

/** One boarding stop for each route on which the attendee travels. */
export const busStopIdsSchema = z.array(idSchema).max(MAX_BUS_SEAT_COUNT);

/** The body of `POST /bookings/:id/bus-seats`. */
export const addBusSeatRequestSchema = z.object({ id: idSchema, stopId: idSchema, ...expectedTotalField });
export type AddBusSeatRequest = z.infer<typeof addBusSeatRequestSchema>;
