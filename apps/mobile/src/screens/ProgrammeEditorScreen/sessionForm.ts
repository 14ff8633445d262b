import { buildSessionPeriod, getLocalPeriod } from "@rueda/shared/rules/programme";
import { createFieldIssue, dateSchema } from "@rueda/shared/schemas/fields";
import { sessionTextsSchema, type ProgrammeSession } from "@rueda/shared/schemas/programme";
import { z } from "zod";

const formValuesSchema = sessionTextsSchema.extend({
  date: dateSchema,
  startTime: z.string().min(1),
  endTime: z.string().min(1)
});
export type SessionFormValues = z.input<typeof formValuesSchema>;

/** Converts the form's wall-clock values in `timeZone` to a session request. */
export function createSessionFormSchema(timeZone: string) {
  return formValuesSchema
    .transform(({ date, startTime, endTime, ...texts }) => ({
      ...texts,
      ...buildSessionPeriod({ date, startTime, endTime }, timeZone)
    }))
    .refine(({ start, end }) => end > start, {
      path: ["endTime"],
      ...createFieldIssue("END_NOT_AFTER_START", "must differ from startTime")
    });
}

export function getSessionFormValues(session: ProgrammeSession, timeZone: string): SessionFormValues {
  const { title, room, teacher, level } = session;
  return { title, room, teacher: teacher ?? "", level: level ?? "", ...getLocalPeriod(session, timeZone) };
}

export function getEmptyFormValues(date: string): SessionFormValues {
  return { title: "", room: "", teacher: "", level: "", date, startTime: "", endTime: "" };
}
