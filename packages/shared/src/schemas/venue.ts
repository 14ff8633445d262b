import { z } from "zod";
import { coordinatesSchema } from "./coordinates.ts";
import { createTextSchema, idSchema } from "./fields.ts";

export const venuePointKinds = ["class", "key", "bus_stop"] as const;

export const venuePointRequestSchema = coordinatesSchema.extend({
  kind: z.enum(venuePointKinds),
  name: createTextSchema(80).min(1)
});
export type VenuePointRequest = z.infer<typeof venuePointRequestSchema>;

export const venuePointSchema = venuePointRequestSchema.extend({ id: idSchema, eventId: idSchema });
export type VenuePoint = z.infer<typeof venuePointSchema>;
