import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { MAX_QUESTION_COUNT } from "@rueda/shared/schemas/questions";

import { bookAttendee, cancelAsStaff } from "../bookings/salesFixtures.ts";
import { readCsvExport, readXlsxExport } from "../reports/exportFiles.ts";
import {
  createEventFixture,
  createUser,
  database,
  getEvent,
  requireData,
  runConcurrently,
  staff
} from "../support/harness.ts";
import {
  addQuestion,
  createAnsweredBooking,
  createQuestionFixture,
  listAnswerValues,
  listMissingAnswerIds
} from "./questionFixtures.ts";

const levelQuestion = { type: "choice", label: "Your level", choices: ["Beginner", "Advanced"] };

const invalidQuestions = {
  "without a label": { type: "text" },
  "without a type": { label: "Your school" },
  "of type choice without choices": { type: "choice", label: "Your level" },
  "with one distinct choice": { ...levelQuestion, choices: ["Beginner", "Beginner"] },
  "of type text with choices": { ...levelQuestion, type: "text" },
  "with a preset and a label": { preset: "diet", label: "Food" }
};

for (const [description, fields] of Object.entries(invalidQuestions)) {
  test(`refuses a question ${description}`, async () => {
    const { event } = await createEventFixture();

    assert.equal((await addQuestion(event, fields)).error.code, "VALIDATION_FAILED");
  });
}

test("stores a repeated request once", async () => {
  const fields = { id: randomUUID(), preset: "diet" };
  const { event, question } = await createQuestionFixture(fields);

  await requireData(addQuestion(event, fields));

  assert.deepEqual((await getEvent(event.id)).questions, [question]);
});

test("refuses a preset that the event already has", async () => {
  const { event } = await createQuestionFixture({ preset: "diet" });

  assert.equal((await addQuestion(event, { preset: "diet" })).error.code, "QUESTION_PRESET_TAKEN");
});

test("stores at most MAX_QUESTION_COUNT of concurrent questions", async () => {
  const { event } = await createEventFixture();

  await runConcurrently(MAX_QUESTION_COUNT + 2, () => addQuestion(event, levelQuestion));

  assert.equal((await getEvent(event.id)).questions.length, MAX_QUESTION_COUNT);
});

test("refuses an edit with a stale expectedVersion", async () => {
  const { question } = await createQuestionFixture(levelQuestion);
  await requireData(staff.patch(`/questions/${question.id}`, { label: "Level" }));

  const response = await staff.patch(`/questions/${question.id}`, {
    isRequired: true,
    expectedVersion: question.version
  });

  assert.equal(response.error.code, "VERSION_CONFLICT");
});

test("refuses a deletion with a stale expectedVersion, and keeps the answers", async () => {
  const fixture = await createAnsweredBooking({ questionFields: levelQuestion, value: "Beginner" });
  const { id, version } = fixture.question;
  await requireData(staff.patch(`/questions/${id}`, { label: "Level" }));

  assert.equal(
    (await staff.delete(`/questions/${id}?expectedVersion=${version}`)).error.code,
    "VERSION_CONFLICT"
  );
  assert.deepEqual(await listAnswerValues(fixture), ["Beginner"]);
});

test("keeps an answer whose choice is removed", async () => {
  const fixture = await createAnsweredBooking({ questionFields: levelQuestion, value: "Beginner" });

  await requireData(staff.patch(`/questions/${fixture.question.id}`, { choices: ["Improver", "Advanced"] }));

  assert.deepEqual(await listAnswerValues(fixture), ["Beginner"]);
});

test("erases the answers of a deleted question", async () => {
  const { question, booking } = await createAnsweredBooking();

  await requireData(staff.delete(`/questions/${question.id}`));

  const { rowCount } = await database.execute(
    `select from booking_answers where booking_id = '${booking.id}'`
  );
  assert.equal(rowCount, 0);
});

test("copies the questions and settings to a duplicate, with its own option ids", async () => {
  const settings = { answerLeadDays: 10, asksDanceRole: true, maxRoleImbalance: 5 };
  const { event, question, pass } = await createQuestionFixture(levelQuestion, settings);
  await requireData(staff.patch(`/questions/${question.id}`, { roomOptionIds: [pass.id] }));

  const copy = await requireData(
    staff.post(`/events/${event.id}/duplicate`, { name: "Next", startDate: "2028-06-01" })
  );

  assert.partialDeepStrictEqual(copy, {
    ...settings,
    questions: [{ ...levelQuestion, roomOptionIds: [copy.roomOptions[1].id] }]
  });
});

test("deletes a draft that has questions", async () => {
  const { event } = await createQuestionFixture();
  await requireData(staff.patch(`/events/${event.id}`, { status: "draft" }));

  assert.equal((await staff.delete(`/events/${event.id}`)).status, 200);
});

test("filters only the active bookings that are asked a required question and lack its answer", async () => {
  const fixture = await createAnsweredBooking();
  const unansweredBooking = await requireData(bookAttendee(staff, fixture.roomOption));
  await requireData(bookAttendee(staff, fixture.pass));
  await cancelAsStaff(await requireData(bookAttendee(staff, fixture.roomOption)));
  await requireData(addQuestion(fixture.event, levelQuestion));

  assert.deepEqual(await listMissingAnswerIds(fixture), [unansweredBooking.id]);
});

test("filters a booking once its new option has a required question", async () => {
  const fixture = await createAnsweredBooking();
  const { event, booking, pass } = fixture;
  await requireData(addQuestion(event, { ...levelQuestion, isRequired: true, roomOptionIds: [pass.id] }));
  assert.deepEqual(await listMissingAnswerIds(fixture), []);

  await requireData(staff.patch(`/bookings/${booking.id}`, { roomOptionId: pass.id }));

  assert.deepEqual(await listMissingAnswerIds(fixture), [booking.id]);
});

test("counts on the dashboard a booking that precedes a required question", async () => {
  const { event } = await createAnsweredBooking();

  await requireData(addQuestion(event, { preset: "nationality" }));

  assert.equal((await requireData(staff.get(`/events/${event.id}/dashboard`))).missingAnswerCount, 1);
});

test("exports a preset and its choice in the reader's language", async () => {
  const { event } = await createAnsweredBooking({ questionFields: { preset: "diet" }, value: "gluten_free" });
  const reader = await createUser({ role: "staff", language: "de" });

  assert.partialDeepStrictEqual(await readXlsxExport(event, "bookings", reader), [
    { Ernährung: "Glutenfrei" }
  ]);
});

test("exports a birth date on the rooming list as a date cell", async () => {
  const { event } = await createAnsweredBooking({
    questionFields: { preset: "birth_date" },
    value: "1958-03-09"
  });
  const reader = await createUser({ role: "staff", language: "en" });

  assert.partialDeepStrictEqual(await readXlsxExport(event, "rooming-list", reader), [
    { "Date of birth": new Date("1958-03-09") }
  ]);
});

test("exports the organiser's own question with the bookings only", async () => {
  const { event } = await createAnsweredBooking({
    questionFields: levelQuestion,
    value: "Advanced",
    paidCents: 100
  });

  const tables = await Promise.all(
    ["bookings", "rooming-list", "door-list"].map((table) => readCsvExport(event, table))
  );

  assert.deepEqual(
    tables.map(([row]) => row["Your level"]),
    ["Advanced", undefined, undefined]
  );
});

test("escapes a formula in a CSV header and answer", async () => {
  const { event } = await createAnsweredBooking({
    questionFields: { type: "text", label: "=A1" },
    value: "=1+1"
  });

  assert.partialDeepStrictEqual(await readCsvExport(event, "bookings"), [{ "'=A1": "'=1+1" }]);
});
