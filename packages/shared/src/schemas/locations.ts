import { isNil } from "es-toolkit";
import { z } from "zod";
import { coordinatesSchema, positionSchema } from "./coordinates.ts";
import { idSchema, instantSchema } from "./fields.ts";

export const locationShareRequestSchema = z
  .object({
    enabled: z.boolean(),
    lat: coordinatesSchema.shape.lat.nullish(),
    lng: coordinatesSchema.shape.lng.nullish()
  })
  .refine(({ lat, lng }) => isNil(lat) === isNil(lng), {
    path: ["lat"],
    message: "lat and lng must be sent together"
  });
export type LocationShareRequest = z.infer<typeof locationShareRequestSchema>;

export const locationShareSchema = z.object({
  userId: idSchema,
  eventId: idSchema,
  enabled: z.boolean(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  at: instantSchema.nullable()
});
export type LocationShare = z.infer<typeof locationShareSchema>;

export const groupPositionSchema = positionSchema.extend({
  userId: idSchema,
  name: z.string(),
  photoUrl: z.string().nullable()
});
export type GroupPosition = z.infer<typeof groupPositionSchema>;
