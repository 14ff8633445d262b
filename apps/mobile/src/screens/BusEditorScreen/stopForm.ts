import { busStopFieldsSchema } from "@rueda/shared/schemas/bus";
import { coordinatesSchema } from "@rueda/shared/schemas/coordinates";
import { dateSchema } from "@rueda/shared/schemas/fields";
import { z } from "zod";

export const stopFormSchema = busStopFieldsSchema
  .pick({ name: true })
  .extend({ date: dateSchema, time: z.iso.time(), coordinates: coordinatesSchema });
export type StopFormValues = z.infer<typeof stopFormSchema>;
