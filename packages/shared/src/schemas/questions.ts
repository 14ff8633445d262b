import { z } from "zod";

import { createFieldIssue, createNameSchema, createTextSchema, idSchema } from "./fields.ts";
import { expectedVersionField } from "./preconditions.ts";

export const MAX_QUESTION_COUNT = 20;
export const MAX_ANSWER_LENGTH = 300;
export const ANSWER_RETENTION_DAYS = 30;
const MAX_CHOICE_COUNT = 30;

export const questionTypes = ["text", "choice", "date", "yes_no"] as const;

export const questionPresets = ["id_number", "birth_date", "nationality", "diet"] as const;
export type QuestionPreset = (typeof questionPresets)[number];

export const questionSchema = z.object({
  id: idSchema,
  eventId: idSchema,
  type: z.enum(questionTypes),
  /** When set, `label` is empty and `choices` are keys. `rules/questionTexts.ts` translates both. */
  preset: z.enum(questionPresets).nullable(),
  label: z.string(),
  /** Empty unless `type` is `choice`. */
  choices: z.array(z.string()),
  isRequired: z.boolean(),
  /** True when a booking of a pass is not asked. */
  requiresBed: z.boolean(),
  /** The options whose bookings are asked. An empty list means every option. */
  roomOptionIds: z.array(idSchema),
  version: z.int()
});
export type Question = z.infer<typeof questionSchema>;

export const questionLabelSchema = createNameSchema(150);

export const questionChoicesSchema = z
  .array(createNameSchema(80))
  .overwrite((choices) => [...new Set(choices)])
  .refine(
    ({ length }) => length >= 2 && length <= MAX_CHOICE_COUNT,
    createFieldIssue("CHOICE_COUNT_INVALID", `must contain 2 to ${MAX_CHOICE_COUNT} distinct choices`)
  );

/** The fields that a preset shares with the organiser's own questions. */
export const questionScopeSchema = z
  .object({ isRequired: z.boolean(), requiresBed: z.boolean(), roomOptionIds: z.array(idSchema).max(100) })
  .partial();

const questionFieldsSchema = questionScopeSchema.extend({
  label: questionLabelSchema.optional(),
  choices: questionChoicesSchema.optional()
});

/** Has either `preset`, or `type` and `label`. `choices` is required for the type `choice`. */
export const createQuestionRequestSchema = questionFieldsSchema.extend({
  id: idSchema.optional(),
  preset: z.enum(questionPresets).optional(),
  type: z.enum(questionTypes).optional()
});
export type CreateQuestionRequest = z.infer<typeof createQuestionRequestSchema>;

/** `type` cannot change, so every stored answer stays readable. */
export const updateQuestionRequestSchema = questionFieldsSchema.extend(expectedVersionField);
export type UpdateQuestionRequest = z.infer<typeof updateQuestionRequestSchema>;

/**
 * Values by question id: a text, one of `choices`, `YYYY-MM-DD`, or `yes` or `no`. An empty string is no
 * answer. The id of a question that the booking is not asked is ignored.
 */
export const answersSchema = z.record(z.uuid(), createTextSchema(MAX_ANSWER_LENGTH));
export type Answers = z.infer<typeof answersSchema>;

/** The response of `GET /bookings/:id/answers`. */
export const bookingAnswersSchema = z.object({
  /** The questions that the booking is asked. */
  questions: z.array(questionSchema),
  answers: z.record(z.string(), z.string()),
  /** The booking's `version`. */
  version: z.int()
});
export type BookingAnswers = z.infer<typeof bookingAnswersSchema>;

/** The body of `PATCH /bookings/:id/answers`. An omitted question keeps its answer. */
export const answersRequestSchema = z.object({ answers: answersSchema, ...expectedVersionField });
export type AnswersRequest = z.infer<typeof answersRequestSchema>;
