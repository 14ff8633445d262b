import { instantSchema } from "./fields.ts";

/** A request's instant, converted to the stored format so that the two can be compared as strings. */
export const utcInstantSchema = instantSchema.transform((isoText) => new Date(isoText).toISOString());
