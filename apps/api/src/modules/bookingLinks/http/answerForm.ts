import { errorStatuses } from "@rueda/shared/errors";
import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import {
  listChoiceValues,
  listEditableQuestions,
  MAX_ANSWER_DATE,
  MIN_ANSWER_DATE
} from "@rueda/shared/rules/questions";
import { danceRoleTexts, formatQuestionLabel, translateAnswer } from "@rueda/shared/rules/questionTexts";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { danceRoles, danceRoleSchema } from "@rueda/shared/schemas/danceRoles";
import type { Language } from "@rueda/shared/schemas/fields";
import { answersSchema, MAX_ANSWER_LENGTH } from "@rueda/shared/schemas/questions";
import { pickBy } from "es-toolkit";
import { z } from "zod";

import { AppError, convertZodError } from "../../../appError.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { renderTemplate } from "../../../pages/renderTemplate.ts";
import { loadBookingAnswers } from "../../answers/index.ts";
import { listQuestions } from "../../questions/index.ts";
import { saveLinkedAnswers } from "../application/saveLinkedAnswers.ts";
import { answerFormTexts } from "../domain/answerFormTexts.ts";

export interface FormResult {
  statusCode: number;
  outcome: "saved" | "closed" | "refused";
  /** What a refused request contained, by field name. The page shows no stored value. */
  typedValues?: Record<string, string>;
}

const typedValuesSchema = z.record(z.string(), z.string());
const formSchema = z.object({ danceRole: danceRoleSchema.optional(), answers: answersSchema });

/** A blank field keeps its stored answer. */
function parseForm(typedValues: Record<string, string> | undefined) {
  const { danceRole, ...answers } = pickBy(typedValues ?? {}, (value) => value.trim() !== "");
  const form = formSchema.safeParse(typedValues && { danceRole, answers });
  if (!form.success) throw convertZodError(form.error);
  return form.data;
}

export async function submitAnswerForm(
  dependencies: Dependencies,
  bookingId: string,
  body: unknown
): Promise<FormResult> {
  const typedValues = typedValuesSchema.safeParse(body).data;
  try {
    await saveLinkedAnswers(dependencies, { ...parseForm(typedValues), bookingId });
    return { statusCode: 200, outcome: "saved" };
  } catch (error) {
    if (!(error instanceof AppError) || error.code === "ACCESS_CODE_INVALID") throw error;
    const outcome = error.code === "ANSWERS_CLOSED" ? "closed" : "refused";
    return { statusCode: errorStatuses[error.code], outcome, typedValues };
  }
}

async function listQuestionFields({ database, clock }: Dependencies, booking: Booking, language: Language) {
  if (!booking.event.hasQuestions) return [];
  const stored = await loadBookingAnswers(database, booking, await listQuestions(database, booking.eventId));
  return listEditableQuestions(stored, booking.event, { isStaff: false, now: clock.now() }).map(
    (question) => ({
      name: question.id,
      label: formatQuestionLabel(question, language),
      isDate: question.type === "date",
      options: listChoiceValues(question).map((value) => ({
        value,
        label: translateAnswer(question, value, language)
      })),
      isRequired: question.isRequired,
      isAnswered: question.id in stored.answers
    })
  );
}

function listRoleFields({ event, danceRole }: Booking, language: Language) {
  if (!event.asksDanceRole || danceRole !== null || event.status === "finished") return [];
  const texts = danceRoleTexts[language];
  const options = danceRoles.map((value) => ({ value, label: texts[value] }));
  return [{ name: "danceRole", label: texts.title, options, isRequired: true }];
}

export async function renderAnswerForm(
  dependencies: Dependencies,
  { booking, language, formResult }: { booking: Booking; language: Language; formResult?: FormResult }
): Promise<string> {
  if (!isBookingActive(booking)) return "";
  const fields = [
    ...listRoleFields(booking, language),
    ...(await listQuestionFields(dependencies, booking, language))
  ];
  if (fields.length === 0 && !formResult) return "";
  const limits = { maxLength: MAX_ANSWER_LENGTH, minDate: MIN_ANSWER_DATE, maxDate: MAX_ANSWER_DATE };
  return renderTemplate("answerForm", { ...formResult, ...limits, fields, texts: answerFormTexts[language] });
}
