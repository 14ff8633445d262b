import assert from "node:assert/strict";
import { test } from "node:test";

import { cancelBooking, requireData, staff } from "../support/harness.ts";
import { createGuests, getAssignment, pairGuests, setRoomNumber } from "./roomFixtures.ts";

/** Ana has room 101 and Bea has room 202. */
async function createNumberedGuests() {
  const [ana, bea] = await createGuests({ "Ana García": null, "Bea Soler": null });
  await requireData(setRoomNumber(ana, "101"));
  await requireData(setRoomNumber(bea, "202"));
  return [ana, bea];
}

/** Ana and Luis García share room 714B. Carla has no room. */
async function createCouple() {
  const [ana, luis, carla] = await createGuests({
    "Ana García": null,
    "Luis García": null,
    "Carla Ruiz": null
  });
  await requireData(pairGuests(ana, luis));
  await requireData(setRoomNumber(ana, "714B"));
  return [ana, luis, carla];
}

/** Newest first. */
async function listRoomNotices({ attendee }) {
  const notifications = await requireData(attendee.get("/me/notifications"));
  return notifications.filter(({ kind }) => kind === "room_changed").map(({ body }) => body);
}

async function searchGuestNames({ event }, query) {
  const guests = await requireData(staff.get(`/events/${event.id}/room-guests?query=${query}`));
  return guests.map((guest) => guest.name);
}

test("refuses to pair two guests with rooms, naming both rooms", async () => {
  const [ana, bea] = await createNumberedGuests();

  assert.partialDeepStrictEqual((await pairGuests(ana, bea)).error, {
    code: "ROOM_CHOICE_REQUIRED",
    details: { roomNumber: "101", roommateRoomNumber: "202" }
  });
});

test("refuses to pair two guests in a room that neither has", async () => {
  const [ana, bea] = await createNumberedGuests();

  assert.equal((await pairGuests(ana, bea, { roomNumber: "303" })).error.code, "ROOM_CHOICE_REQUIRED");
});

test("pairs two guests with rooms in the selected room", async () => {
  const [ana, bea] = await createNumberedGuests();

  await requireData(pairGuests(ana, bea, { roomNumber: "202" }));

  assert.partialDeepStrictEqual(await getAssignment(ana), { roomNumber: "202", roommateName: "Bea Soler" });
});

test("notifies the guest whom a pairing moves", async () => {
  const [ana, bea] = await createNumberedGuests();

  await requireData(pairGuests(ana, bea, { roomNumber: "202" }));

  assert.match((await listRoomNotices(ana))[0], /202/);
});

test("notifies the roommate of a new room number", async () => {
  const [ana, luis] = await createCouple();

  await requireData(setRoomNumber(ana, "305"));

  assert.match((await listRoomNotices(luis))[0], /305/);
});

test("notifies once for a repeated room number request", async () => {
  const [ana] = await createGuests({ "Ana García": null });

  await requireData(setRoomNumber(ana, "305", { expectedVersion: 0 }));
  await requireData(setRoomNumber(ana, "305", { expectedVersion: 0 }));

  assert.equal((await listRoomNotices(ana)).length, 1);
});

test("notifies both guests of a split", async () => {
  const [ana, luis] = await createCouple();
  for (const { attendee } of [ana, luis]) await attendee.patch("/me", { language: "en" });

  await requireData(staff.delete(`/bookings/${ana.booking.id}/room-assignment`));

  assert.deepEqual(
    [(await listRoomNotices(ana))[0], (await listRoomNotices(luis))[0]],
    [
      "You have no room number for now. You have no roommate for now.",
      "You're in room 714B. You have no roommate for now."
    ]
  );
});

test("notifies the guest whose roommate cancels", async () => {
  const [ana, luis] = await createCouple();
  await luis.attendee.patch("/me", { language: "en" });

  await cancelBooking(ana);

  assert.match((await listRoomNotices(luis))[0], /no roommate/);
});

test("refuses a room number with a stale expectedVersion", async () => {
  const [ana, luis] = await createCouple();
  const { version } = await getAssignment(luis);
  await requireData(setRoomNumber(ana, "305"));

  const response = await setRoomNumber(luis, "410", { expectedVersion: version });

  assert.equal(response.error.code, "VERSION_CONFLICT");
});

test("refuses to split a pair that replaced the one of expectedVersion", async () => {
  const [ana, , carla] = await createCouple();
  const path = `/bookings/${ana.booking.id}/room-assignment`;
  const { version } = await getAssignment(ana);
  await requireData(staff.delete(path));
  await requireData(pairGuests(ana, carla));

  const response = await staff.delete(`${path}?expectedVersion=${version}`);

  assert.equal(response.error.code, "VERSION_CONFLICT");
});

test("lists a pair once when both names match the query", async () => {
  const [ana] = await createCouple();

  assert.deepEqual(await searchGuestNames(ana, "garcia"), ["Luis García"]);
});

test("finds a pair by the name of its older booking", async () => {
  const [ana] = await createCouple();

  assert.deepEqual(await searchGuestNames(ana, "ana"), ["Ana García"]);
});

for (const query of ["714", "714b"]) {
  test(`finds room 714B once by the query ${query}`, async () => {
    const [ana] = await createCouple();

    assert.deepEqual(await searchGuestNames(ana, query), ["Luis García"]);
  });
}
