import { z } from "zod";
import { instantSchema } from "./fields.ts";

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180)
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** `at` is when the server received the coordinates. */
export const positionSchema = coordinatesSchema.extend({ at: instantSchema });
export type Position = z.infer<typeof positionSchema>;
