import assert from "node:assert/strict";
import { test } from "node:test";

import { buildCompanion } from "../bookings/salesFixtures.ts";
import { readCsvExport } from "../reports/exportFiles.ts";
import { createBookingFixture, requireData, staff } from "../support/harness.ts";
import {
  createGuests,
  getAssignment,
  listSuggestedRooms,
  moveToSeaView,
  pairGuests,
  requestRoommate,
  setRoomNumber
} from "./roomFixtures.ts";

const fourGuests = { "Ana García": null, "Bea Soler": null, "Dora Gil": null, "Carla Ruiz": null };

/** Ana, Bea and Dora fill triple room 101. Carla has no room. */
async function createTriple() {
  const guests = await createGuests(fourGuests, 3);
  const [ana, bea, dora] = guests;
  await requireData(pairGuests(ana, bea));
  await requireData(setRoomNumber(ana, "101"));
  await requireData(pairGuests(dora, bea));
  return guests;
}

async function listSuggestedNames(guest) {
  return (await listSuggestedRooms(guest)).map((guests) => guests.map(({ name }) => name));
}

async function listGuestNames({ event }, query) {
  return (await requireData(staff.get(`/events/${event.id}/room-guests?${query}`))).map(({ name }) => name);
}

test("gives a third guest the room's number and both roommates", async () => {
  const [, , dora] = await createTriple();

  assert.partialDeepStrictEqual(await getAssignment(dora), {
    roomNumber: "101",
    roommateName: "Ana García, Bea Soler"
  });
});

test("gives the last bed to only one of two concurrent guests", async () => {
  const [ana, bea, dora, carla] = await createGuests(fourGuests, 3);
  await requireData(pairGuests(ana, bea));

  const responses = await Promise.all([pairGuests(ana, dora), pairGuests(bea, carla)]);

  assert.deepEqual(
    responses.flatMap(({ error }) => error?.code ?? []),
    ["ALREADY_PAIRED"]
  );
});

test("merges two pairs in a room of four", async () => {
  const [ana, bea, dora, carla] = await createGuests(fourGuests, 4);
  await requireData(pairGuests(ana, bea));
  await requireData(pairGuests(dora, carla));

  await requireData(pairGuests(bea, dora));

  assert.equal((await getAssignment(ana)).roommateName, "Bea Soler, Dora Gil, Carla Ruiz");
});

test("lists a room with a free bed once as unmatched", async () => {
  const [ana, bea] = await createGuests({ "Ana García": null, "Bea Soler": null }, 3);

  await requireData(pairGuests(ana, bea));

  assert.deepEqual(await listGuestNames(ana, "filter=unmatched"), ["Bea Soler"]);
});

test("omits a full room from the unmatched", async () => {
  const [ana] = await createTriple();

  assert.deepEqual(await listGuestNames(ana, "filter=unmatched"), ["Carla Ruiz"]);
});

test("finds a triple once by its number", async () => {
  const [ana] = await createTriple();

  assert.deepEqual(await listGuestNames(ana, "query=101"), ["Dora Gil"]);
});

test("lists the guests of an unnumbered triple consecutively on the rooming list", async () => {
  const [ana] = await createTriple();
  await requireData(setRoomNumber(ana, null));

  const rows = await readCsvExport(ana.event, "rooming-list");

  assert.deepEqual(
    rows.map((row) => row.name),
    ["Ana García", "Bea Soler", "Dora Gil", "Carla Ruiz"]
  );
});

test("puts three people who book a triple together in one room", async () => {
  const [eventFixture] = await createGuests({ "Bea Soler": null }, 3);
  const companions = ["Luis Pérez", "Marta Ruiz"].map((name) =>
    buildCompanion(eventFixture.roomOption, { name })
  );

  const guest = await createBookingFixture({ eventFixture, companions });

  assert.equal((await getAssignment(guest)).roommateName, "Luis Pérez, Marta Ruiz");
});

test("refuses to pair guests of different options", async () => {
  const [ana, bea] = await createGuests();
  await moveToSeaView(bea);

  assert.partialDeepStrictEqual((await pairGuests(ana, bea)).error, {
    code: "ROOM_ASSIGNMENT_INVALID",
    details: { reason: "option" }
  });
});

test("suggests no guests of different options", async () => {
  const [ana] = await createGuests({ "Ana García": "Bea Soler", "Bea Soler": "Ana García" });

  await moveToSeaView(ana);

  assert.deepEqual(await listSuggestedNames(ana), []);
});

test("leaves the room to the other two when one guest changes option", async () => {
  const [ana, bea] = await createTriple();

  await moveToSeaView(ana);

  assert.partialDeepStrictEqual(await getAssignment(ana), { roomNumber: null, roommateName: null });
  assert.partialDeepStrictEqual(await getAssignment(bea), { roomNumber: "101", roommateName: "Dora Gil" });
});

test("refuses a bedsPerRoom below the fullest room", async () => {
  const [{ roomOption }] = await createTriple();

  const response = await staff.patch(`/room-options/${roomOption.id}`, { bedsPerRoom: 2 });

  assert.partialDeepStrictEqual(response.error, {
    code: "BEDS_BELOW_OCCUPANCY",
    details: { occupantCount: 3 }
  });
});

test("accepts another guest after bedsPerRoom increases", async () => {
  const [ana, , , carla] = await createTriple();

  await requireData(staff.patch(`/room-options/${ana.roomOption.id}`, { bedsPerRoom: 4 }));

  assert.equal((await pairGuests(ana, carla)).status, 200);
});

test("suggests three guests who are linked by mutual requests", async () => {
  const [ana] = await createGuests(
    { "Ana García": "Bea y Carla", "Bea Soler": "Ana", "Carla Ruiz": "ana, bea" },
    3
  );

  assert.deepEqual(await listSuggestedNames(ana), [["Ana García", "Bea Soler", "Carla Ruiz"]]);
});

test("suggests no group that exceeds bedsPerRoom", async () => {
  const [ana] = await createGuests(
    { "Ana García": "Bea, Carla, Dora", "Bea Soler": "Ana", "Carla Ruiz": "Ana", "Dora Gil": "Ana" },
    3
  );

  assert.deepEqual(await listSuggestedNames(ana), []);
});

test("suggests a guest for a room with a free bed", async () => {
  const [ana, bea] = await createGuests({ "Ana García": "Carla", "Bea Soler": null, "Carla Ruiz": "Ana" }, 3);

  await requireData(pairGuests(ana, bea));

  assert.deepEqual(await listSuggestedNames(ana), [["Ana García", "Bea Soler", "Carla Ruiz"]]);
});

test("does not suggest roommates who already share a room with a free bed", async () => {
  const [ana, bea] = await createGuests({ "Ana García": "Bea", "Bea Soler": "Ana" }, 3);

  await requireData(pairGuests(ana, bea));

  assert.deepEqual(await listSuggestedNames(ana), []);
});

test("suggests a pair once a dancer changes the requested roommate", async () => {
  const [ana] = await createGuests({ "Ana García": "Carla", "Bea Soler": "Ana" });

  await requireData(requestRoommate(ana, "Bea"));

  assert.deepEqual(await listSuggestedNames(ana), [["Ana García", "Bea Soler"]]);
});

test("keeps the confirmed room when a dancer changes the requested roommate", async () => {
  const [ana] = await createTriple();

  await requireData(requestRoommate(ana, "Carla"));

  assert.equal((await getAssignment(ana)).roomNumber, "101");
});

test("refuses a roommate request for a single room", async () => {
  const response = await requestRoommate(await createBookingFixture(), "Bea");

  assert.equal(response.error.code, "ROOM_ASSIGNMENT_INVALID");
});
