import { listAskedQuestions } from "@rueda/shared/rules/questions";
import { danceRoleTexts, formatQuestionLabel, translateAnswer } from "@rueda/shared/rules/questionTexts";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Language } from "@rueda/shared/schemas/fields";
import type { Question } from "@rueda/shared/schemas/questions";

import type { Executor } from "../../../database/connection.ts";
import { listEventAnswers } from "../../answers/index.ts";
import { requireEvent } from "../../events/index.ts";
import { listQuestions } from "../../questions/index.ts";
import type { ExportColumn } from "../domain/exportColumns.ts";

type AnswerRow = Pick<Booking, "roomOptionId" | "roomType"> & { bookingId: string };

export interface ColumnScope<Row> {
  eventId: string;
  language: Language;
  rows: Row[];
}

async function listQuestionColumns(
  executor: Executor,
  { eventId, language, rows }: ColumnScope<AnswerRow>,
  questions: Question[]
): Promise<ExportColumn[]> {
  const answersByBookingId = await listEventAnswers(executor, eventId);
  return questions.map((question) => ({
    header: formatQuestionLabel(question, language),
    type: question.type === "date" ? "date" : "text",
    values: rows.map((row) => {
      const value = answersByBookingId.get(row.bookingId)?.[question.id];
      const isAsked = listAskedQuestions([question], row).length > 0;
      return value && isAsked ? translateAnswer(question, value, language) : null;
    })
  }));
}

/** The dance role, when the event asks for it, and every question. */
export async function listAnswerColumns(
  executor: Executor,
  scope: ColumnScope<AnswerRow & Pick<Booking, "danceRole">>
): Promise<ExportColumn[]> {
  const columns = await listQuestionColumns(executor, scope, await listQuestions(executor, scope.eventId));
  if (!(await requireEvent(executor, scope.eventId)).asksDanceRole) return columns;

  const texts = danceRoleTexts[scope.language];
  const values = scope.rows.map(({ danceRole }) => danceRole && texts[danceRole]);
  return [{ header: texts.title, type: "text", values }, ...columns];
}

/** Only the presets, which are what the hotel asks. */
export async function listPresetColumns(
  executor: Executor,
  scope: ColumnScope<AnswerRow>
): Promise<ExportColumn[]> {
  const presets = (await listQuestions(executor, scope.eventId)).filter((question) => question.preset);
  return listQuestionColumns(executor, scope, presets);
}
