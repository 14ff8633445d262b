import { z } from "zod";
import { coordinatesSchema } from "./coordinates.ts";
import { createTextSchema, idSchema } from "./fields.ts";
import { expectedVersionField } from "./preconditions.ts";

export const venuePointKinds = ["class", "key", "bus_stop"] as const;

export const venuePointFieldsSchema = coordinatesSchema.extend({
  kind: z.enum(venuePointKinds),
  name: createTextSchema(80).min(1)
});

export const createVenuePointRequestSchema = venuePointFieldsSchema.extend({ id: idSchema.optional() });
export type CreateVenuePointRequest = z.infer<typeof createVenuePointRequestSchema>;

export const updateVenuePointRequestSchema = venuePointFieldsSchema.extend(expectedVersionField);
export type UpdateVenuePointRequest = z.infer<typeof updateVenuePointRequestSchema>;

export const venuePointSchema = venuePointFieldsSchema.extend({
  id: idSchema,
  eventId: idSchema,
  version: z.int()
});
export type VenuePoint = z.infer<typeof venuePointSchema>;
