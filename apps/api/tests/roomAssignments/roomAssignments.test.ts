import assert from "node:assert/strict";
import { test } from "node:test";

import {
  cancelBooking,
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  staff
} from "../support/harness.ts";

/** One shared-double booking per entry of `requestsByName`, which maps a name to the roommate it typed. */
async function createGuests(requestsByName = { "Ana García": null, "Bea Soler": null, "Carla Ruiz": null }) {
  const eventFixture = await createEventFixture({
    roomOptions: [{ type: "shared_double", priceCents: 20_000, capacity: 10 }]
  });
  const guests = [];
  for (const [name, roommateName] of Object.entries(requestsByName)) {
    guests.push(
      await createBookingFixture({ eventFixture, attendee: await createUser({ name }), roommateName })
    );
  }
  return guests;
}

async function listSuggestedNames(requestsByName) {
  const [{ event }] = await createGuests(requestsByName);
  const suggestions = await requireData(staff.get(`/events/${event.id}/room-suggestions`));
  return suggestions.map(({ first, second }) => [first.name, second.name]);
}

function pairGuests(first, second) {
  return staff.put(`/bookings/${first.booking.id}/roommate`, { roommateBookingId: second.booking.id });
}

function setRoomNumber({ booking }, roomNumber) {
  return staff.put(`/bookings/${booking.id}/room-number`, { roomNumber });
}

function getAssignment({ attendee, booking }) {
  return requireData(attendee.get(`/bookings/${booking.id}/room-assignment`));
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

  assert.deepEqual(await getAssignment(bea), { roomNumber: "12B", roommateName: "Ana García" });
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

  assert.deepEqual(await getAssignment(ana), { roomNumber: null, roommateName: null });
  assert.deepEqual(await getAssignment(bea), { roomNumber: "101", roommateName: null });
});
