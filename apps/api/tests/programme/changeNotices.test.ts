import assert from "node:assert/strict";
import { test } from "node:test";

import { listNotifications } from "../bookingLinks/linkFixtures.ts";
import {
  cancelBooking,
  createConfirmedAttendee,
  fakes,
  requireData,
  runConcurrently,
  staff
} from "../support/harness.ts";
import { createProgrammeFixture, SON_WORKSHOP_ROW, sonWorkshop } from "./programmeFixtures.ts";

const PARTY_ROW = "Party,03/04/2027,23:00,04:00,Terraza,,";
const MOVED_WORKSHOP_ROW = "Son básico,03/04/2027,20:00,21:00,Salón,Iñaki Muñoz,Iniciación";

function addFavourites(user, sessions) {
  const changes = sessions.map(({ id }) => ({ sessionId: id, isFavourite: true }));
  return requireData(user.patch("/me/favourites", { changes }));
}

async function listNotices(user) {
  return (await listNotifications(user, "programme_changed")).map(({ body }) => body);
}

/** Two sessions, and an attendee whose only favourite is `workshop`. */
async function createNoticeFixture() {
  const fixture = await createProgrammeFixture();
  const { attendee, booking } = await createConfirmedAttendee(fixture.eventFixture);
  const [workshop, party] = await requireData(fixture.importRows([SON_WORKSHOP_ROW, PARTY_ROW]));
  await addFavourites(attendee, [workshop]);
  const workshopPath = `/programme-sessions/${workshop.id}`;
  const updateWorkshop = (changes) => requireData(staff.put(workshopPath, { ...sonWorkshop, ...changes }));
  return { ...fixture, attendee, booking, party, workshopPath, updateWorkshop };
}

for (const [field, changes, expected] of [
  ["start", { start: "2027-04-03T17:00:00.000Z" }, ["Son básico: now Sat 3 Apr, 19:00, Salón"]],
  ["room", { room: "Playa" }, ["Son básico: now Sat 3 Apr, 18:30, Playa"]],
  ["teacher", { teacher: "Yoel" }, []]
]) {
  test(`a new ${field} sends ${expected.length} notices`, async () => {
    const { attendee, updateWorkshop } = await createNoticeFixture();

    await updateWorkshop(changes);

    assert.deepEqual(await listNotices(attendee), expected);
  });
}

test("concurrent deletions send one notice", async () => {
  const { attendee, workshopPath } = await createNoticeFixture();

  await runConcurrently(3, () => staff.delete(workshopPath));

  assert.deepEqual(await listNotices(attendee), ["Son básico: no longer in the programme"]);
});

test("an import sends each attendee one notice about their own favourites", async () => {
  const { attendee, party, eventFixture, importRows } = await createNoticeFixture();
  const { attendee: otherAttendee } = await createConfirmedAttendee(eventFixture, { language: "es" });
  for (const user of [attendee, otherAttendee]) await addFavourites(user, [party]);

  await requireData(importRows([MOVED_WORKSHOP_ROW], "?mode=replace"));

  assert.deepEqual(await listNotices(attendee), [
    "Son básico: now Sat 3 Apr, 20:00, Salón\nParty: no longer in the programme"
  ]);
  assert.deepEqual(await listNotices(otherAttendee), ["Party: ya no está en el programa"]);
});

test("a dry run and a repeated import send no further notice", async () => {
  const { attendee, importRows } = await createNoticeFixture();

  for (const query of ["?dryRun=true", "", ""])
    await requireData(importRows([MOVED_WORKSHOP_ROW, PARTY_ROW], query));

  assert.equal((await listNotices(attendee)).length, 1);
});

test("a notice lists five changes and counts the rest", async () => {
  const { attendee, importRows } = await createNoticeFixture();
  const rows = Array.from(
    { length: 7 },
    (_, index) => `Class ${index},02/04/2027,1${index}:00,1${index}:45,Playa,,`
  );
  await addFavourites(attendee, await requireData(importRows(rows)));

  await requireData(importRows([SON_WORKSHOP_ROW], "?mode=replace"));

  assert.match((await listNotices(attendee))[0], /Class 4: no longer in the programme\nAnd 2 more/);
});

test("moving the event sends only the event's notice", async () => {
  const { attendee, eventId } = await createNoticeFixture();

  await requireData(staff.patch(`/events/${eventId}`, { startDate: "2027-04-09", endDate: "2027-04-11" }));

  const inbox = await requireData(attendee.get("/me/notifications"));
  assert.deepEqual(
    inbox.map(({ kind }) => kind),
    ["event_moved"]
  );
});

test("skips an attendee whose booking is cancelled", async () => {
  const fixture = await createNoticeFixture();
  await cancelBooking(fixture);

  await fixture.updateWorkshop({ room: "Playa" });

  assert.deepEqual(await listNotices(fixture.attendee), []);
});

test("skips a session that has ended", async () => {
  const { attendee, workshopPath } = await createNoticeFixture();
  fakes.clock.setTime(sonWorkshop.end);

  await requireData(staff.delete(workshopPath));

  assert.deepEqual(await listNotices(attendee), []);
});
