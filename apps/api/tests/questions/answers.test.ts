import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import { bookAttendee, buildCompanion } from "../bookings/salesFixtures.ts";
import { createBookingFixture, createUser, fakes, requireData, runJob, staff } from "../support/harness.ts";
import {
  addQuestion,
  createAnsweredBooking,
  createQuestionFixture,
  ID_NUMBER,
  listAnswerValues,
  listMissingAnswerIds,
  saveAnswer,
  transferBooking
} from "./questionFixtures.ts";

/** The event ends on 22 January. Its deadline is 18 January, and its answers are stored through 21 February. */
const eventFields = { startDate: "2027-01-20", lastDueDate: "2027-01-19", answerLeadDays: 2 };
const DEADLINE_END = "2027-01-18T23:00:00.000Z";
const RETENTION_END = "2027-02-21T23:00:00.000Z";

async function bookOption(roomOption, request = {}) {
  return (await createUser()).createBooking({ roomOptionId: roomOption.id, ...request });
}

test("refuses a dancer's booking without a required answer", async () => {
  const { roomOption, question } = await createQuestionFixture();

  const response = await bookOption(roomOption, { answers: { [question.id]: "  " } });

  assert.partialDeepStrictEqual(response.error, {
    code: "ANSWER_REQUIRED",
    details: { questionId: question.id }
  });
});

test("stores no answer to a question that the option is not asked", async () => {
  const { pass, roomOption, question } = await createQuestionFixture();
  const booking = await requireData(
    bookOption(pass, { answers: { [question.id]: ID_NUMBER, [randomUUID()]: "Deleted" } })
  );

  await requireData(staff.patch(`/bookings/${booking.id}`, { roomOptionId: roomOption.id }));

  assert.deepEqual(await listAnswerValues({ booking }), []);
});

const invalidAnswers = [
  [{ preset: "birth_date" }, "1990-02-30"],
  [{ preset: "birth_date" }, "0190-02-03"],
  [{ preset: "diet" }, "carnivore"],
  [{ type: "yes_no", label: "First time?" }, "maybe"]
];

for (const [questionFields, value] of invalidAnswers) {
  test(`refuses the answer ${value}`, async () => {
    const { roomOption, question } = await createQuestionFixture(questionFields);

    assert.equal(
      (await bookOption(roomOption, { answers: { [question.id]: value } })).error.code,
      "ANSWER_INVALID"
    );
  });
}

test("stores each companion's own answers, and requires none", async () => {
  const eventFixture = await createQuestionFixture();
  const { roomOption, question } = eventFixture;
  const companions = [
    buildCompanion(roomOption),
    buildCompanion(roomOption, { answers: { [question.id]: "X1234567L" } })
  ];

  const { attendee } = await createBookingFixture({
    eventFixture,
    answers: { [question.id]: ID_NUMBER },
    companions
  });

  assert.deepEqual(await Promise.all(companions.map((booking) => listAnswerValues({ booking }, attendee))), [
    [],
    ["X1234567L"]
  ]);
});

test("requires no answer in a collaborator's booking for another person", async () => {
  const { collaborator, roomOption } = await createQuestionFixture();

  assert.equal((await bookAttendee(collaborator, roomOption)).status, 200);
});

test("imports a booking without its required answer and dance role", async () => {
  const fixture = await createQuestionFixture(
    { preset: "id_number" },
    { asksDanceRole: true, maxRoleImbalance: 1 }
  );
  const path = `/events/${fixture.event.id}/bookings/import`;

  const [row] = await requireData(
    staff.uploadFile(path, "Nombre;Habitación\nEva Peña;Individual", "reservas.csv")
  );

  assert.deepEqual(await listMissingAnswerIds(fixture), [row.bookingId]);
});

test("omits the answers from the booking, its history and the list", async () => {
  const fixture = await createAnsweredBooking({ value: "Other" });
  const { booking, event, attendee } = fixture;
  await requireData(saveAnswer(attendee, fixture, ID_NUMBER));

  const paths = [
    `/bookings/${booking.id}`,
    `/bookings/${booking.id}/history`,
    `/events/${event.id}/bookings`
  ];
  const responses = await Promise.all(paths.map((path) => requireData(staff.get(path))));

  assert.ok(!JSON.stringify(responses).includes(ID_NUMBER));
});

test("refuses an attendee's removal of a required answer", async () => {
  const fixture = await createAnsweredBooking();

  assert.equal((await saveAnswer(fixture.attendee, fixture, "")).error.code, "ANSWER_REQUIRED");
});

test("refuses an edit with a stale expectedVersion", async () => {
  const fixture = await createAnsweredBooking();
  await requireData(saveAnswer(staff, fixture, "Corrected"));

  const response = await saveAnswer(fixture.attendee, fixture, "Other", {
    expectedVersion: fixture.booking.version
  });

  assert.equal(response.error.code, "VERSION_CONFLICT");
});

test("accepts the repeat of an edit", async () => {
  const fixture = await createAnsweredBooking();
  const sendEdit = () =>
    saveAnswer(fixture.attendee, fixture, "Other", { expectedVersion: fixture.booking.version });
  await requireData(sendEdit());

  assert.equal((await sendEdit()).status, 200);
});

test("accepts an attendee's edit in the deadline's last minute", async () => {
  const fixture = await createAnsweredBooking({ eventFields });
  fakes.clock.setTime("2027-01-18T22:59:00.000Z");

  await requireData(saveAnswer(fixture.attendee, fixture, "Other"));

  assert.deepEqual(await listAnswerValues(fixture), ["Other"]);
});

test("refuses an attendee's edit after the deadline", async () => {
  const fixture = await createAnsweredBooking({ eventFields });
  fakes.clock.setTime(DEADLINE_END);

  assert.equal((await saveAnswer(fixture.attendee, fixture, "Other")).error.code, "ANSWERS_CLOSED");
});

test("accepts a missing required answer after the deadline", async () => {
  const { event, attendee, booking } = await createAnsweredBooking({ eventFields });
  const question = await requireData(addQuestion(event, { preset: "nationality" }));
  fakes.clock.setTime(DEADLINE_END);

  assert.equal((await saveAnswer(attendee, { booking, question }, "Cuban")).status, 200);
});

test("accepts an edit by staff after the deadline", async () => {
  const fixture = await createAnsweredBooking({ eventFields });
  fakes.clock.setTime(DEADLINE_END);

  assert.equal((await saveAnswer(staff, fixture, "Other")).status, 200);
});

test("erases the answers on a transfer", async () => {
  const fixture = await createAnsweredBooking({ paidCents: 100 });

  await transferBooking(fixture);

  assert.deepEqual(await listAnswerValues(fixture), []);
});

test("erases the answers on account deletion", async () => {
  const fixture = await createAnsweredBooking({ paidCents: 100 });

  await requireData(fixture.attendee.delete("/me", { password: TEST_PASSWORD }));

  assert.deepEqual(await listAnswerValues(fixture), []);
});

test("keeps the answers through the 30th day after the event", async () => {
  const fixture = await createAnsweredBooking({ eventFields });
  fakes.clock.setTime("2027-02-21T22:59:00.000Z");

  await runJob("erase-expired-answers");

  assert.deepEqual(await listAnswerValues(fixture), [ID_NUMBER]);
});

test("erases the answers of only the event whose retention has ended", async () => {
  const fixtures = [await createAnsweredBooking({ eventFields }), await createAnsweredBooking()];
  fakes.clock.setTime(RETENTION_END);

  await runJob("erase-expired-answers");

  assert.deepEqual(
    [await listAnswerValues(fixtures[0]), await listAnswerValues(fixtures[1])],
    [[], [ID_NUMBER]]
  );
});

test("does not report erased answers as missing", async () => {
  const fixture = await createAnsweredBooking({ eventFields });
  fakes.clock.setTime(RETENTION_END);

  await runJob("erase-expired-answers");

  assert.deepEqual(await listMissingAnswerIds(fixture), []);
});

test("refuses an edit by staff after the retention", async () => {
  const fixture = await createAnsweredBooking({ eventFields });
  fakes.clock.setTime(RETENTION_END);

  assert.equal((await saveAnswer(staff, fixture, "Other")).error.code, "ANSWERS_CLOSED");
});
