import type { Answers } from "@rueda/shared/schemas/questions";
import { and, eq, inArray, sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { events } from "../../events/index.ts";
import { questions } from "../../questions/index.ts";
import { isActiveBooking } from "./bookingRepository.ts";
import { bookingAnswers, bookings } from "./tables.ts";

export async function loadAnswers(executor: Executor, bookingId: string): Promise<Answers> {
  const rows = await executor.select().from(bookingAnswers).where(eq(bookingAnswers.bookingId, bookingId));
  return Object.fromEntries(rows.map(({ questionId, value }) => [questionId, value]));
}

/** Skips empty values. */
export async function insertAnswers(
  transaction: Transaction,
  bookingId: string,
  answers: Answers
): Promise<void> {
  const rows = Object.entries(answers).flatMap(([questionId, value]) =>
    value ? { bookingId, questionId, value } : []
  );
  if (rows.length > 0) await transaction.insert(bookingAnswers).values(rows);
}

/** An empty value deletes its answer. An omitted question keeps its answer. */
export async function replaceAnswers(
  transaction: Transaction,
  bookingId: string,
  answers: Answers
): Promise<void> {
  await transaction
    .delete(bookingAnswers)
    .where(
      and(eq(bookingAnswers.bookingId, bookingId), inArray(bookingAnswers.questionId, Object.keys(answers)))
    );
  await insertAnswers(transaction, bookingId, answers);
}

async function deleteAnswers(executor: Executor, bookingCondition: SQL): Promise<void> {
  const bookingIds = executor.select({ id: bookings.id }).from(bookings).where(bookingCondition);
  await executor.delete(bookingAnswers).where(inArray(bookingAnswers.bookingId, bookingIds));
}

export function deleteBookingAnswers(executor: Executor, bookingId: string): Promise<void> {
  return deleteAnswers(executor, eq(bookings.id, bookingId));
}

export function deleteUserAnswers(executor: Executor, userId: string): Promise<void> {
  return deleteAnswers(executor, eq(bookings.userId, userId));
}

export function deleteEventAnswers(executor: Executor, eventId: string): Promise<void> {
  return deleteAnswers(executor, eq(bookings.eventId, eventId));
}

/** Restates `listAskedQuestions` and `listMissingQuestions`. */
const hasMissingQuestion = sql`exists (
  select from ${questions}
  where ${questions.eventId} = ${bookings.eventId} and ${questions.isRequired}
    and (not ${questions.requiresBed} or ${bookings.roomType} <> 'pass')
    and (${questions.roomOptionIds} = '{}' or ${bookings.roomOptionId} = any(${questions.roomOptionIds}))
    and not exists (
      select from ${bookingAnswers}
      where ${bookingAnswers.bookingId} = ${bookings.id} and ${bookingAnswers.questionId} = ${questions.id}
    )
)`;

/** Matches an active booking that lacks a required answer or its dance role, until its event ends. */
export function buildMissingAnswersCondition(eventId: string, today: string): SQL {
  // These subqueries run once, so an event that asks nothing reads no booking.
  const selectEventValue = (value: SQLWrapper) =>
    sql`(select ${value} from ${events} where ${events.id} = ${eventId})`;
  const isAsking = sql`${events.endDate} >= ${today} and (${events.asksDanceRole} or ${events.hasQuestions})`;
  const lacksDanceRole = sql`${selectEventValue(events.asksDanceRole)} and ${bookings.danceRole} is null`;
  return sql`(${selectEventValue(isAsking)} and ${isActiveBooking} and ((${lacksDanceRole}) or ${hasMissingQuestion}))`;
}
