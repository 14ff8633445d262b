import { randomUUID } from "node:crypto";

import type { ExpectedVersionQuery } from "@rueda/shared/schemas/preconditions";
import {
  MAX_QUESTION_COUNT,
  type CreateQuestionRequest,
  type Question,
  type UpdateQuestionRequest
} from "@rueda/shared/schemas/questions";
import { difference } from "es-toolkit";

import { AppError, createNotFoundError } from "../../../appError.ts";
import { applyVersionedEdit } from "../../../applyVersionedEdit.ts";
import { runTransaction, type Executor } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireSameRequest } from "../../../idempotency.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import { listRoomOptions, lockEvent, setEventHasQuestions } from "../../events/index.ts";
import { buildQuestion, requireEditableWording } from "../domain/buildQuestion.ts";
import {
  deleteQuestionRow,
  findQuestion,
  insertQuestion,
  listQuestions,
  lockQuestion,
  saveQuestion
} from "../infrastructure/questionRepository.ts";

async function requireEventOptions(
  executor: Executor,
  eventId: string,
  roomOptionIds: string[]
): Promise<void> {
  const eventOptionIds = (await listRoomOptions(executor, [eventId])).map((option) => option.id);
  const [unknownOptionId] = difference(roomOptionIds, eventOptionIds);
  if (unknownOptionId) throw createNotFoundError("room option", unknownOptionId);
}

export function createQuestion(
  { database }: Dependencies,
  { id = randomUUID(), eventId, ...request }: CreateQuestionRequest & { eventId: string }
): Promise<Question> {
  return runTransaction(database, async (transaction) => {
    const fields = { ...buildQuestion(request), id, eventId };
    await lockEvent(transaction, eventId);
    await requireEventOptions(transaction, eventId, fields.roomOptionIds);
    await insertQuestion(transaction, fields);

    const question = await findQuestion(transaction, id);
    if (!question)
      throw new AppError("QUESTION_PRESET_TAKEN", `event ${eventId} already has preset ${fields.preset}`);
    requireSameRequest(question, fields);
    if ((await listQuestions(transaction, eventId)).length > MAX_QUESTION_COUNT) {
      const limit = MAX_QUESTION_COUNT;
      throw new AppError("TOO_MANY_QUESTIONS", `event ${eventId} already has ${limit} questions`, { limit });
    }
    await setEventHasQuestions(transaction, eventId, true);
    return question;
  });
}

/** Stored answers do not change, so one can keep a choice that is no longer offered. */
export function updateQuestion(
  { database }: Dependencies,
  { questionId, expectedVersion, ...changes }: UpdateQuestionRequest & { questionId: string }
): Promise<Question> {
  return runTransaction(database, async (transaction) => {
    const storedQuestion = await lockQuestion(transaction, questionId);
    requireEditableWording(storedQuestion, changes);
    const question = applyVersionedEdit(storedQuestion, changes, expectedVersion);
    const addedOptionIds = difference(question.roomOptionIds, storedQuestion.roomOptionIds);
    await requireEventOptions(transaction, question.eventId, addedOptionIds);
    await saveQuestion(transaction, question);
    return question;
  });
}

/** Erases the question's answers too. A repeat changes nothing. */
export function deleteQuestion(
  { database }: Dependencies,
  { questionId, expectedVersion }: ExpectedVersionQuery & { questionId: string }
): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const eventId = (await findQuestion(transaction, questionId))?.eventId;
    if (!eventId) return;
    await lockEvent(transaction, eventId);
    const deletedQuestion = await deleteQuestionRow(transaction, questionId);
    if (deletedQuestion) requireExpectedVersion(deletedQuestion.version, expectedVersion);
    const remainingQuestions = await listQuestions(transaction, eventId);
    await setEventHasQuestions(transaction, eventId, remainingQuestions.length > 0);
  });
}
