import { z } from "zod";

import type { Booking } from "../schemas/bookings.ts";
import type { Event } from "../schemas/events.ts";
import { ANSWER_RETENTION_DAYS, type Answers, type Question } from "../schemas/questions.ts";
import { addDaysToDate, getLocalDate } from "./eventTime.ts";

export const MIN_ANSWER_DATE = "1900-01-01";
export const MAX_ANSWER_DATE = "2099-12-31";

type AnswerPeriod = Pick<Event, "startDate" | "endDate" | "timeZone" | "answerLeadDays">;

export function listAskedQuestions(
  questions: Question[],
  { roomOptionId, roomType }: Pick<Booking, "roomOptionId" | "roomType">
): Question[] {
  return questions
    .filter(({ requiresBed }) => !requiresBed || roomType !== "pass")
    .filter(({ roomOptionIds }) => roomOptionIds.length === 0 || roomOptionIds.includes(roomOptionId));
}

/** The values that a `choice` or `yes_no` question accepts. Empty for the other types. */
export function listChoiceValues({ type, choices }: Question): string[] {
  return type === "yes_no" ? ["yes", "no"] : choices;
}

/** `value` must not be empty. */
export function isAnswerValid(question: Question, value: string): boolean {
  if (question.type === "text") return true;
  if (question.type !== "date") return listChoiceValues(question).includes(value);
  return z.iso.date().safeParse(value).success && value >= MIN_ANSWER_DATE && value <= MAX_ANSWER_DATE;
}

export function listMissingQuestions(questions: Question[], answers: Answers): Question[] {
  return questions.filter(({ id, isRequired }) => isRequired && !answers[id]?.trim());
}

/** The last day on which an attendee can change an answer. */
export function getAnswerDeadline({ startDate, answerLeadDays }: AnswerPeriod): string {
  return addDaysToDate(startDate, -answerLeadDays);
}

export function hasAnswerRetentionEnded({ endDate, timeZone }: AnswerPeriod, now: Date): boolean {
  return getLocalDate(now, timeZone) > addDaysToDate(endDate, ANSWER_RETENTION_DAYS);
}

/**
 * After the deadline an attendee can still add a missing required answer, until the event ends. Staff can
 * edit every answer for as long as answers are stored.
 */
export function listEditableQuestions(
  { questions, answers }: { questions: Question[]; answers: Answers },
  event: AnswerPeriod,
  { isStaff, now }: { isStaff: boolean; now: Date }
): Question[] {
  if (isStaff) return hasAnswerRetentionEnded(event, now) ? [] : questions;
  const today = getLocalDate(now, event.timeZone);
  if (today <= getAnswerDeadline(event)) return questions;
  return today <= event.endDate ? listMissingQuestions(questions, answers) : [];
}
