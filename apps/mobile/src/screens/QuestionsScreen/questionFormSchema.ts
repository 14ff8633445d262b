import {
  questionChoicesSchema,
  questionLabelSchema,
  questionScopeSchema
} from "@rueda/shared/schemas/questions";
import { z } from "zod";

/** One choice per line. */
const typedChoicesSchema = z
  .string()
  .transform((text) => text.split("\n").filter((line) => line.trim() !== ""))
  // The field shows only an issue at its own path, not one at the index of a line.
  .superRefine((lines, context) => {
    const issue = questionChoicesSchema.safeParse(lines, { reportInput: true }).error?.issues[0];
    if (issue) context.addIssue({ ...issue, path: [] });
  });

export const questionFormSchema = z.discriminatedUnion("type", [
  questionScopeSchema.extend({ type: z.literal("preset") }),
  questionScopeSchema.extend({ type: z.enum(["text", "date", "yes_no"]), label: questionLabelSchema }),
  questionScopeSchema.extend({
    type: z.literal("choice"),
    label: questionLabelSchema,
    choices: typedChoicesSchema
  })
]);
export type QuestionFormValues = z.output<typeof questionFormSchema>;
