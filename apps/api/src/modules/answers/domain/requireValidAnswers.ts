import { isAnswerValid } from "@rueda/shared/rules/questions";
import type { Answers, Question } from "@rueda/shared/schemas/questions";

import { AppError } from "../../../appError.ts";

/** Returns one value for each of `questions`, empty where there is none. No error quotes a value. */
export function requireValidAnswers(
  questions: Question[],
  answers: Answers,
  { canOmitRequired }: { canOmitRequired: boolean }
): Answers {
  const entries = questions.map((question) => {
    const { id: questionId, type, isRequired } = question;
    const value = answers[questionId] ?? "";
    if (!value && isRequired && !canOmitRequired) {
      throw new AppError("ANSWER_REQUIRED", `question ${questionId} requires an answer`, { questionId });
    }
    if (value && !isAnswerValid(question, value)) {
      throw new AppError("ANSWER_INVALID", `answer to ${type} question ${questionId} is invalid`, {
        questionId
      });
    }
    return [questionId, value];
  });
  return Object.fromEntries(entries);
}
