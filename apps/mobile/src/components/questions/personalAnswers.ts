import { isAnswerValid, listAskedQuestions } from "@rueda/shared/rules/questions";
import type { PersonalChoices } from "@rueda/shared/schemas/bookings";
import type { EventDetail } from "@rueda/shared/schemas/events";
import type { Answers, Question } from "@rueda/shared/schemas/questions";

/** Every question of the event until an option is selected. */
export function listPersonalQuestions(
  { questions, roomOptions }: EventDetail,
  { roomOptionId }: PersonalChoices
): Question[] {
  const roomType = roomOptions.find(({ id }) => id === roomOptionId)?.type;
  return roomType ? listAskedQuestions(questions, { roomOptionId, roomType }) : questions;
}

/** The dance role counts as a question. */
export function hasPersonalQuestions(event: EventDetail, choices: PersonalChoices): boolean {
  return event.asksDanceRole || listPersonalQuestions(event, choices).length > 0;
}

/** Omits empty answers, those for another option, and a choice that is no longer offered. */
export function pickValidAnswers(event: EventDetail, choices: PersonalChoices): Answers {
  return Object.fromEntries(
    listPersonalQuestions(event, choices).flatMap((question) => {
      const value = choices.answers?.[question.id];
      return value && isAnswerValid(question, value) ? [[question.id, value]] : [];
    })
  );
}
