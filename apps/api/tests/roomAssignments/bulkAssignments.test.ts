import assert from "node:assert/strict";
import { test } from "node:test";

import { listNotifications } from "../bookingLinks/linkFixtures.ts";
import { requireData, staff } from "../support/harness.ts";
import {
  createGuests,
  getAssignment,
  listSuggestedRooms,
  moveToSeaView,
  pairGuests,
  requestRoommate,
  setRoomNumber
} from "./roomFixtures.ts";

/** Ana and Bea name each other, as do Carla and Dora. Eva names nobody. */
async function createSuggestions() {
  const guests = await createGuests({
    "Ana García": "Bea",
    "Bea Soler": "Ana",
    "Carla Ruiz": "Dora",
    "Dora Gil": "Carla",
    "Eva Mora": null
  });
  const [{ event, roomOption }] = guests;
  const groups = (await listSuggestedRooms({ event })).map((room) => room.map((guest) => guest.bookingId));
  return { event, roomOption, guests, groups };
}

function confirmSuggestions({ event, groups }) {
  return requireData(staff.post(`/events/${event.id}/room-suggestions/confirmation`, { groups }));
}

async function createPairs() {
  const fixture = await createSuggestions();
  await confirmSuggestions(fixture);
  return fixture;
}

function sendRange({ event, roomOption }, firstNumber, lastNumber, path = "room-numbers") {
  return staff.post(`/events/${event.id}/${path}`, { roomOptionId: roomOption.id, firstNumber, lastNumber });
}

async function listAssignmentValues({ guests }, fieldName) {
  return (await Promise.all(guests.map(getAssignment))).map((assignment) => assignment[fieldName]);
}

test("confirms every listed suggestion", async () => {
  const roommateNames = await listAssignmentValues(await createPairs(), "roommateName");

  assert.deepEqual(roommateNames, ["Bea Soler", "Ana García", "Dora Gil", "Carla Ruiz", null]);
});

test("does not confirm a suggestion that the request omits", async () => {
  const fixture = await createSuggestions();

  await confirmSuggestions({ ...fixture, groups: fixture.groups.slice(1) });

  assert.equal((await listSuggestedRooms(fixture)).length, 1);
});

test("skips a suggestion that a dancer has withdrawn meanwhile", async () => {
  const fixture = await createSuggestions();
  await requireData(requestRoommate(fixture.guests[0], ""));

  assert.deepEqual(await confirmSuggestions(fixture), { confirmedCount: 1, skippedCount: 1 });
});

test("skips a suggestion whose guests have different room numbers", async () => {
  const fixture = await createSuggestions();
  await requireData(setRoomNumber(fixture.guests[0], "101"));
  await requireData(setRoomNumber(fixture.guests[1], "202"));

  assert.deepEqual(await confirmSuggestions(fixture), { confirmedCount: 1, skippedCount: 1 });
});

test("returns the first result for a repeated confirmation, without a second notification", async () => {
  const fixture = await createPairs();

  assert.deepEqual(await confirmSuggestions(fixture), { confirmedCount: 2, skippedCount: 0 });
  assert.equal((await listNotifications(fixture.guests[0].attendee, "room_changed")).length, 1);
});

test("numbers the rooms in booking order, but no guest without a roommate", async () => {
  const fixture = await createPairs();

  await requireData(sendRange(fixture, 101, 110));

  assert.deepEqual(await listAssignmentValues(fixture, "roomNumber"), ["101", "101", "102", "102", null]);
});

test("skips a number that is already assigned", async () => {
  const fixture = await createPairs();
  await requireData(setRoomNumber(fixture.guests[4], "102"));

  await requireData(sendRange(fixture, 101, 110));

  assert.deepEqual(await listAssignmentValues(fixture, "roomNumber"), ["101", "101", "103", "103", "102"]);
});

test("notifies each guest of their own room's number", async () => {
  const fixture = await createPairs();

  await requireData(sendRange(fixture, 101, 110));

  assert.match((await listNotifications(fixture.guests[3].attendee, "room_changed"))[0].body, /102/);
});

test("numbers only the rooms of the given option", async () => {
  const fixture = await createPairs();
  const [ana, bea] = fixture.guests;
  await Promise.all([ana, bea].map(moveToSeaView));
  await requireData(pairGuests(ana, bea));

  await requireData(sendRange(fixture, 101, 110));

  assert.deepEqual(await listAssignmentValues(fixture, "roomNumber"), [null, null, "101", "101", null]);
});

test("counts the rooms that a short range leaves unnumbered", async () => {
  const result = await requireData(sendRange(await createPairs(), 101, 101));

  assert.deepEqual(result, { changedCount: 1, unnumberedCount: 1 });
});

test("refuses a range without a free number", async () => {
  const fixture = await createPairs();
  await requireData(sendRange(fixture, 101, 101));

  assert.equal((await sendRange(fixture, 101, 101)).error.code, "ROOM_RANGE_TAKEN");
});

test("numbers each room once for two concurrent ranges", async () => {
  const fixture = await createPairs();

  const responses = await Promise.all([sendRange(fixture, 101, 110), sendRange(fixture, 201, 210)]);

  assert.deepEqual(responses.map(({ data }) => data.changedCount).sort(), [0, 2]);
});

test("removes only the numbers within a cleared range", async () => {
  const fixture = await createPairs();
  await requireData(sendRange(fixture, 101, 110));

  await requireData(sendRange(fixture, 102, 110, "room-numbers/removal"));

  assert.deepEqual(await listAssignmentValues(fixture, "roomNumber"), ["101", "101", null, null, null]);
});
