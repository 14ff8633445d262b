import { z } from "zod";
import { coordinatesSchema, positionSchema, type Position } from "./coordinates.ts";
import { createTextSchema, idSchema, instantSchema } from "./fields.ts";

const nameSchema = createTextSchema(100).min(1);

export const busStopRequestSchema = coordinatesSchema.extend({ name: nameSchema, time: instantSchema });
export type BusStopRequest = z.infer<typeof busStopRequestSchema>;

export const busStopSchema = busStopRequestSchema.extend({
  id: idSchema,
  eventId: idSchema,
  routeId: idSchema
});
export type BusStop = z.infer<typeof busStopSchema>;

export const busRouteRequestSchema = z.object({ name: nameSchema });
export type BusRouteRequest = z.infer<typeof busRouteRequestSchema>;

export const busRouteSchema = busRouteRequestSchema.extend({
  id: idSchema,
  eventId: idSchema,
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
