import { getAnswerDeadline, listAskedQuestions, listEditableQuestions } from "@rueda/shared/rules/questions";
import type { PersonalChoices } from "@rueda/shared/schemas/bookings";
import type { AnswersRequest, BookingAnswers, Question } from "@rueda/shared/schemas/questions";
import { isSubset, pick, zip } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import { runTransaction, type Executor, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import {
  insertAnswers,
  loadAnswers,
  lockBooking,
  lockEditableBooking,
  replaceAnswers,
  requireOwnerOrStaff,
  saveDetailsEdit,
  type BookingInput,
  type BookingRow,
  type DetailsEditor
} from "../../bookings/index.ts";
import { requireEvent, type EventRow } from "../../events/index.ts";
import { listQuestions, lockQuestions } from "../../questions/index.ts";
import { requireValidAnswers } from "../domain/requireValidAnswers.ts";

/** Omits the answers to questions that the booking's current option is not asked. */
export async function loadBookingAnswers(
  executor: Executor,
  booking: Pick<BookingRow, "id" | "roomOptionId" | "roomType" | "version">,
  eventQuestions: Question[]
): Promise<BookingAnswers> {
  const questions = listAskedQuestions(eventQuestions, booking);
  const questionIds = questions.map((question) => question.id);
  return {
    questions,
    answers: pick(await loadAnswers(executor, booking.id), questionIds),
    version: booking.version
  };
}

/** `entries` is in the order of `bookings`. A booker may not know another person's required answers. */
export async function insertFirstAnswers(
  transaction: Transaction,
  event: EventRow,
  bookings: BookingRow[],
  entries: Pick<PersonalChoices, "answers">[]
): Promise<void> {
  if (!event.hasQuestions) return;
  const questions = await lockQuestions(transaction, event.id);
  for (const [booking, entry] of zip(bookings, entries)) {
    const answers = requireValidAnswers(listAskedQuestions(questions, booking), entry.answers ?? {}, {
      canOmitRequired: booking.origin !== "self"
    });
    await insertAnswers(transaction, booking.id, answers);
  }
}

/** Saves the answers that differ from those of the locked `booking`, so a repeat changes nothing. */
export async function saveAnswers(
  transaction: Transaction,
  booking: BookingRow,
  { answers, ...editor }: AnswersRequest & DetailsEditor,
  now: Date
): Promise<void> {
  const stored = await loadBookingAnswers(
    transaction,
    booking,
    await lockQuestions(transaction, booking.eventId)
  );
  const changedQuestions = stored.questions.filter(
    ({ id }) => id in answers && answers[id] !== (stored.answers[id] ?? "")
  );
  if (changedQuestions.length === 0) return;

  const event = await requireEvent(transaction, booking.eventId);
  const isStaff = editor.user.role === "staff";
  if (!isSubset(listEditableQuestions(stored, event, { isStaff, now }), changedQuestions)) {
    throw new AppError("ANSWERS_CLOSED", `answer deadline ${getAnswerDeadline(event)} has passed`);
  }
  const changedAnswers = requireValidAnswers(changedQuestions, answers, {
    canOmitRequired: isStaff || !booking.isAttendeeRegistered
  });
  await saveDetailsEdit(transaction, booking, { ...editor, action: "answers_changed" }, now);
  await replaceAnswers(transaction, booking.id, changedAnswers);
}

export function getAnswers(
  { database }: Dependencies,
  { user, bookingId }: BookingInput
): Promise<BookingAnswers> {
  return runTransaction(database, async (transaction) => {
    // The lock prevents a claim or a transfer between the access check and the read.
    const booking = await lockBooking(transaction, bookingId);
    requireOwnerOrStaff(booking, user);
    return loadBookingAnswers(transaction, booking, await listQuestions(transaction, booking.eventId));
  });
}

export function updateAnswers(
  { database, clock }: Dependencies,
  input: BookingInput & AnswersRequest
): Promise<void> {
  return runTransaction(database, async (transaction) =>
    saveAnswers(transaction, await lockEditableBooking(transaction, input), input, clock.now())
  );
}
