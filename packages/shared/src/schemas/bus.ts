import { z } from "zod";
import { coordinatesSchema, positionSchema, type Position } from "./coordinates.ts";
import { createTextSchema, idSchema, instantSchema, priceCentsSchema } from "./fields.ts";
import { expectedVersionField, expectedVersionQuerySchema } from "./preconditions.ts";
import { utcInstantSchema } from "./utcInstant.ts";

const nameSchema = createTextSchema(100).min(1);

export const busStopFieldsSchema = coordinatesSchema.extend({ name: nameSchema, time: utcInstantSchema });

export const createBusStopRequestSchema = busStopFieldsSchema.extend({ id: idSchema.optional() });
export type CreateBusStopRequest = z.infer<typeof createBusStopRequestSchema>;

export const updateBusStopRequestSchema = busStopFieldsSchema.extend(expectedVersionField);
export type UpdateBusStopRequest = z.infer<typeof updateBusStopRequestSchema>;

export const busStopSchema = busStopFieldsSchema.extend({
  id: idSchema,
  eventId: idSchema,
  routeId: idSchema,
  time: instantSchema,
  version: z.int()
});
export type BusStop = z.infer<typeof busStopSchema>;

export const busRouteFieldsSchema = z.object({
  name: nameSchema,
  /** Null makes the route a free shuttle. */
  seatCount: z.int().min(0).max(10_000).nullish(),
  /** The price of a seat. */
  priceCents: priceCentsSchema.optional()
});

export const createBusRouteRequestSchema = busRouteFieldsSchema.extend({ id: idSchema.optional() });
export type CreateBusRouteRequest = z.infer<typeof createBusRouteRequestSchema>;

export const updateBusRouteRequestSchema = busRouteFieldsSchema.partial().extend(expectedVersionField);
export type UpdateBusRouteRequest = z.infer<typeof updateBusRouteRequestSchema>;

/** The body of `POST /bus-routes/:id/return-route`. */
export const createReturnRouteRequestSchema = z.object({
  id: idSchema.optional(),
  name: nameSchema,
  /** The time at the outbound route's last stop, where the return begins. */
  departureTime: utcInstantSchema
});
export type CreateReturnRouteRequest = z.infer<typeof createReturnRouteRequestSchema>;

/** The query of `DELETE /bus-routes/:id` and `DELETE /bus-stops/:id`. */
export const busDeletionQuerySchema = expectedVersionQuerySchema.extend({
  /** The passengers' new stop. Required when there are passengers. */
  replacementStopId: idSchema.optional()
});
export type BusDeletionQuery = z.infer<typeof busDeletionQuerySchema>;

export const busRouteSchema = busRouteFieldsSchema.extend({
  id: idSchema,
  eventId: idSchema,
  /** Null for a free shuttle. */
  seatCount: z.int().nullable(),
  priceCents: z.int(),
  /** The seats of active bookings. */
  booked: z.int(),
  /** Covers the route's own fields, not its stops or its position. */
  version: z.int(),
  /** Ordered by `time`. */
  stops: z.array(busStopSchema),
  position: positionSchema.nullable(),
  /** Always null for a user who cannot broadcast. */
  broadcaster: z.object({ id: idSchema, name: z.string() }).nullable()
});
export type BusRoute = z.infer<typeof busRouteSchema>;

export const startBroadcastRequestSchema = coordinatesSchema.extend({
  /** Replaces another user's active broadcast. */
  takeOver: z.boolean().optional()
});
export type StartBroadcastRequest = z.infer<typeof startBroadcastRequestSchema>;

export interface BusPositionFrame extends Position {
  type: "bus_position";
  channel: string;
  eventId: string;
  routeId: string;
}

export function getBusChannel(eventId: string): string {
  return `bus:${eventId}`;
}
