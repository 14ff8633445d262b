import assert from "node:assert/strict";
import { test } from "node:test";

import { cancelBooking, requireData, staff } from "../support/harness.ts";
import { createGuests, getAssignment, pairGuests, setRoomNumber } from "./roomFixtures.ts";

async function listSuggestedNames(requestsByName) {
  const [{ event }] = await createGuests(requestsByName);
  const suggestions = await requireData(staff.get(`/events/${event.id}/room-suggestions`));
  return suggestions.map(({ first, second }) => [first.name, second.name]);
}

async function listGuestNames({ event }, filter) {
  return (await requireData(staff.get(`/events/${event.id}/room-guests?filter=${filter}`))).map(
    (guest) => guest.name
  );
}

test("suggests two guests who name each other, however they type the names", async () => {
  const names = await listSuggestedNames({
    "María de la Cruz Díaz": "Bea Soler Puig",
    "Bea Soler": "maria DIAZ"
  });

  assert.deepEqual(names, [["María de la Cruz Díaz", "Bea Soler"]]);
});

test("suggests nothing for a one-sided request", async () => {
  assert.deepEqual(await listSuggestedNames({ "Ana García": "Bea Soler", "Bea Soler": "Carla Ruiz" }), []);
});

test("suggests nothing when a typed name fits two guests", async () => {
  assert.deepEqual(
    await listSuggestedNames({ "Ana García": "Bea", "Bea Soler": "Ana García", "Bea Ruiz": "Ana García" }),
    []
  );
});

test("shows the roommate and the room number that was set on the other booking", async () => {
  const [ana, bea] = await createGuests();
  await pairGuests(ana, bea);

  await setRoomNumber(ana, " 12b ");

  assert.deepEqual(await getAssignment(bea), { roomNumber: "12B", roommateName: "Ana García", version: 2 });
});

test("lists a pair once", async () => {
  const [ana, bea] = await createGuests();

  await pairGuests(ana, bea);

  assert.deepEqual(await listGuestNames(ana, "unnumbered"), ["Bea Soler"]);
});

test("pairs a guest with only one of two concurrent roommates", async () => {
  const [ana, bea, carla] = await createGuests();

  const responses = await Promise.all([pairGuests(ana, bea), pairGuests(carla, ana)]);

  assert.deepEqual(responses.map((response) => response.status).sort(), [200, 409]);
});

test("refuses to pair guests of different events", async () => {
  const [[ana], [otherAna]] = [await createGuests(), await createGuests()];

  assert.equal((await pairGuests(ana, otherAna)).error.code, "ROOM_ASSIGNMENT_INVALID");
});

test("refuses a room number that another guest has", async () => {
  const [ana, bea] = await createGuests();
  await setRoomNumber(ana, "101");

  assert.equal((await setRoomNumber(bea, "101")).error.code, "ROOM_NUMBER_TAKEN");
});

test("returns the remaining guest to the unmatched after a cancellation", async () => {
  const [ana, bea] = await createGuests();
  await requireData(pairGuests(ana, bea));

  await cancelBooking(ana);

  assert.deepEqual(await listGuestNames(ana, "unmatched"), ["Carla Ruiz", "Bea Soler"]);
});

test("leaves the room to the roommate of a removed guest", async () => {
  const [ana, bea] = await createGuests();
  await pairGuests(ana, bea);
  await setRoomNumber(ana, "101");

  await staff.delete(`/bookings/${ana.booking.id}/room-assignment`);

  assert.deepEqual(await getAssignment(ana), { roomNumber: null, roommateName: null, version: 3 });
  assert.deepEqual(await getAssignment(bea), { roomNumber: "101", roommateName: null, version: 3 });
});
