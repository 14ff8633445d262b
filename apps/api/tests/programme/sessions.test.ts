import assert from "node:assert/strict";
import { test } from "node:test";

import {
  createBookingFixture,
  createConfirmedAttendee,
  getEvent,
  requireData,
  runConcurrently,
  staff
} from "../support/harness.ts";
import { createProgrammeFixture, sonWorkshop } from "./programmeFixtures.ts";

const farewellParty = {
  title: "Farewell party",
  start: "2027-04-04T21:00:00.000Z",
  end: "2027-04-05T02:00:00.000Z"
};

test("lists sessions by start for a confirmed attendee", async () => {
  const { eventFixture, programmePath, createSession } = await createProgrammeFixture();
  const { attendee } = await createConfirmedAttendee(eventFixture);
  await createSession(farewellParty);
  await createSession();

  const { data } = await attendee.get(programmePath);

  assert.partialDeepStrictEqual(data, [sonWorkshop, farewellParty]);
});

test("returns the programme to a pending booking", async () => {
  const { eventFixture, programmePath, createSession } = await createProgrammeFixture();
  const { attendee } = await createBookingFixture({ eventFixture });
  await createSession();

  assert.partialDeepStrictEqual((await attendee.get(programmePath)).data, [sonWorkshop]);
});

test("refuses a new session from an attendee", async () => {
  const { eventFixture, programmePath } = await createProgrammeFixture();
  const { attendee } = await createConfirmedAttendee(eventFixture);

  assert.equal((await attendee.post(programmePath, sonWorkshop)).error.code, "FORBIDDEN");
});

test("stores a blank teacher and an omitted level as null", async () => {
  const { createSession } = await createProgrammeFixture();

  const { data } = await createSession({ teacher: " ", level: undefined });

  assert.partialDeepStrictEqual(data, { teacher: null, level: null });
});

test("rejects an end that is not after the start", async () => {
  const { createSession } = await createProgrammeFixture();

  const { error } = await createSession({ end: sonWorkshop.start });

  assert.equal(error.message, "end: must be after start");
});

test("stores one session for concurrent identical requests", async () => {
  const { createSession } = await createProgrammeFixture();

  const responses = await runConcurrently(2, () => createSession());

  assert.deepEqual(responses.map((response) => response.error?.code).sort(), [
    "SESSION_DUPLICATE",
    undefined
  ]);
});

test("keeps the id of an updated session", async () => {
  const { createSession, listSessions } = await createProgrammeFixture();
  const session = await requireData(createSession());

  await staff.put(`/programme-sessions/${session.id}`, { ...sonWorkshop, room: "Terraza" });

  assert.deepEqual(await listSessions(), [{ ...session, room: "Terraza", version: 2 }]);
});

test("refuses an update of a deleted session", async () => {
  const { createSession } = await createProgrammeFixture();
  const sessionPath = `/programme-sessions/${(await requireData(createSession())).id}`;
  await staff.delete(sessionPath);

  assert.equal((await staff.put(sessionPath, sonWorkshop)).error.code, "NOT_FOUND");
});

test("sets programmeEndsAt to the latest end", async () => {
  const { eventId, createSession } = await createProgrammeFixture();

  await createSession(farewellParty);
  await createSession();

  assert.equal((await getEvent(eventId)).programmeEndsAt, farewellParty.end);
});

test("clears programmeEndsAt when the only session is deleted", async () => {
  const { eventId, createSession } = await createProgrammeFixture();
  const session = await requireData(createSession());

  await requireData(staff.delete(`/programme-sessions/${session.id}`));

  assert.equal((await getEvent(eventId)).programmeEndsAt, null);
});
