import type { Question } from "@rueda/shared/schemas/questions";
import { eq, getTableColumns } from "drizzle-orm";
import { omit } from "es-toolkit";

import { createNotFoundError } from "../../../appError.ts";
import type { Executor, Transaction } from "../../../database/connection.ts";
import { questions } from "./tables.ts";

function selectQuestions(executor: Executor) {
  return executor
    .select(omit(getTableColumns(questions), ["serialNumber"]))
    .from(questions)
    .orderBy(questions.serialNumber);
}

/** In the order of their creation. */
export function listQuestions(executor: Executor, eventId: string): Promise<Question[]> {
  return selectQuestions(executor).where(eq(questions.eventId, eventId));
}

/** Lists the event's questions and blocks their deletion, but no edit, until the transaction ends. */
export function lockQuestions(transaction: Transaction, eventId: string): Promise<Question[]> {
  return selectQuestions(transaction).where(eq(questions.eventId, eventId)).for("key share");
}

export async function findQuestion(executor: Executor, questionId: string): Promise<Question | undefined> {
  return (await selectQuestions(executor).where(eq(questions.id, questionId))).at(0);
}

export async function lockQuestion(transaction: Transaction, questionId: string): Promise<Question> {
  const [question] = await selectQuestions(transaction)
    .where(eq(questions.id, questionId))
    .for("no key update");
  if (!question) throw createNotFoundError("question", questionId);
  return question;
}

/** Does nothing when `id` is taken, or when the event has `preset`. */
export async function insertQuestion(
  transaction: Transaction,
  values: Omit<Question, "version">
): Promise<void> {
  await transaction.insert(questions).values(values).onConflictDoNothing();
}

export async function saveQuestion(transaction: Transaction, { id, ...values }: Question): Promise<void> {
  await transaction.update(questions).set(values).where(eq(questions.id, id));
}

/** The question's answers cascade. */
export async function deleteQuestionRow(
  transaction: Transaction,
  questionId: string
): Promise<Question | undefined> {
  return (await transaction.delete(questions).where(eq(questions.id, questionId)).returning()).at(0);
}
