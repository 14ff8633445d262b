import { z } from "zod";

import { createFieldIssue, createTextSchema, idSchema, instantSchema } from "./fields.ts";
import { expectedVersionField } from "./preconditions.ts";
import { utcInstantSchema } from "./utcInstant.ts";

export const programmeSessionSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  title: z.string(),
  start: instantSchema,
  end: instantSchema,
  room: z.string(),
  teacher: z.string().nullable(),
  level: z.string().nullable(),
  version: z.int()
});
export type ProgrammeSession = z.infer<typeof programmeSessionSchema>;

/** Unlike `createOptionalTextSchema`, it also converts an omitted value to null. */
function createNullableTextSchema(maxLength: number) {
  return createTextSchema(maxLength)
    .nullish()
    .transform((text) => text || null);
}

export const sessionTextsSchema = z.object({
  title: createTextSchema(200).min(1),
  room: createTextSchema(100).min(1),
  teacher: createNullableTextSchema(200),
  level: createNullableTextSchema(50)
});

export const sessionFieldsSchema = sessionTextsSchema
  .extend({ start: utcInstantSchema, end: utcInstantSchema })
  .refine(({ start, end }) => Date.parse(end) > Date.parse(start), {
    path: ["end"],
    ...createFieldIssue("END_NOT_AFTER_START", "must be after start")
  });
export type SessionFields = z.infer<typeof sessionFieldsSchema>;

export const createSessionRequestSchema = sessionFieldsSchema.safeExtend({ id: idSchema.optional() });
export type CreateSessionRequest = z.infer<typeof createSessionRequestSchema>;

export const updateSessionRequestSchema = sessionFieldsSchema.safeExtend(expectedVersionField);
export type UpdateSessionRequest = z.infer<typeof updateSessionRequestSchema>;
