import type { Answers } from "@rueda/shared/schemas/questions";
import { and, eq, exists, lt, sql } from "drizzle-orm";

import type { Executor } from "../../../database/connection.ts";
import { bookingAnswers } from "../../bookings/index.ts";
import { events, type EventRow } from "../../events/index.ts";
import { questions } from "../../questions/index.ts";

const isQuestionOfAnswer = eq(questions.id, bookingAnswers.questionId);

/** By booking id. A booking without answers has no entry. */
export async function listEventAnswers(executor: Executor, eventId: string): Promise<Map<string, Answers>> {
  const rows = await executor
    .select({
      bookingId: bookingAnswers.bookingId,
      answers: sql<Answers>`json_object_agg(${bookingAnswers.questionId}, ${bookingAnswers.value})`
    })
    .from(bookingAnswers)
    .innerJoin(questions, isQuestionOfAnswer)
    .where(eq(questions.eventId, eventId))
    .groupBy(bookingAnswers.bookingId);
  return new Map(rows.map((row) => [row.bookingId, row.answers]));
}

export function listPastEventsWithAnswers(executor: Executor, today: string): Promise<EventRow[]> {
  const eventAnswers = executor
    .select({ bookingId: bookingAnswers.bookingId })
    .from(bookingAnswers)
    .innerJoin(questions, isQuestionOfAnswer)
    .where(eq(questions.eventId, events.id));
  return executor
    .select()
    .from(events)
    .where(and(lt(events.endDate, today), exists(eventAnswers)));
}
