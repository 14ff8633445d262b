import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { advanceClock, createEventFixture, requireData, SocketClient, staff } from "../support/harness.ts";
import {
  buildCheckInRequest,
  buildOfflineScan,
  createCrewMember,
  createGuestFixture,
  scanBooking,
  undoCheckIn,
  uploadScans
} from "./doorFixtures.ts";

/** Calls every door route and returns the distinct HTTP statuses. */
async function listDoorStatuses(scanner, booking) {
  const eventPath = `/events/${booking.eventId}`;
  const responses = await Promise.all([
    scanBooking(booking, { scanner }),
    scanner.post(`${eventPath}/check-ins`, buildCheckInRequest(booking)),
    undoCheckIn(booking, { scanner }),
    uploadScans(booking.eventId, [buildOfflineScan(booking)], { scanner }),
    scanner.get(`${eventPath}/guests`),
    scanner.get(`${eventPath}/door-activity`),
    scanner.get(`${eventPath}/scan-conflicts`)
  ]);
  return [...new Set(responses.map((response) => response.status))];
}

async function createDoorCrewFixture() {
  const fixture = await createGuestFixture();
  return { ...fixture, doorCrew: await createCrewMember(fixture.event, "door") };
}

test("lists a member once after a repeated assignment", async () => {
  const { event } = await createEventFixture();
  const { id } = await createCrewMember(event, "door");
  await requireData(staff.put(`/events/${event.id}/crew/door/${id}`));

  const { data } = await staff.get(`/events/${event.id}/crew`);

  assert.deepEqual(data, [{ duty: "door", user: { id, name: "Dora Puerta", city: null, photoUrl: null } }]);
});

test("returns NOT_FOUND when the assigned user does not exist", async () => {
  const { event } = await createEventFixture();

  const { error } = await staff.put(`/events/${event.id}/crew/door/${randomUUID()}`);

  assert.equal(error.code, "NOT_FOUND");
});

test("lists a member's own assignments", async () => {
  const { event } = await createEventFixture();
  const busCrew = await createCrewMember(event, "bus");

  const { data } = await busCrew.get("/me/crew-assignments");

  assert.partialDeepStrictEqual(data, [{ duty: "bus", event: { id: event.id } }]);
});

test("omits the assignment of a draft event", async () => {
  const { event } = await createEventFixture({ status: "draft" });
  const doorCrew = await createCrewMember(event, "door");

  assert.deepEqual((await doorCrew.get("/me/crew-assignments")).data, []);
});

test("omits the assignment of a finished event", async () => {
  const { event } = await createEventFixture({ startDate: "2027-01-25" });
  const doorCrew = await createCrewMember(event, "door");
  advanceClock({ days: 14 });

  assert.deepEqual((await doorCrew.get("/me/crew-assignments")).data, []);
});

test("allows door crew every door route of their event", async () => {
  const { doorCrew, booking } = await createDoorCrewFixture();

  assert.deepEqual(await listDoorStatuses(doorCrew, booking), [200]);
});

test("refuses door crew the door routes of another event", async () => {
  const { doorCrew } = await createDoorCrewFixture();
  const { booking } = await createGuestFixture();

  assert.deepEqual(await listDoorStatuses(doorCrew, booking), [403]);
});

test("refuses bus crew the door routes", async () => {
  const { event, booking } = await createGuestFixture();

  assert.deepEqual(await listDoorStatuses(await createCrewMember(event, "bus"), booking), [403]);
});

test("refuses the event's collaborator the door routes", async () => {
  const { collaborator, booking } = await createGuestFixture();

  assert.deepEqual(await listDoorStatuses(collaborator, booking), [403]);
});

test("refuses a removed member the door routes", async () => {
  const { event, doorCrew, booking } = await createDoorCrewFixture();

  await requireData(staff.delete(`/events/${event.id}/crew/door/${doorCrew.id}`));

  assert.deepEqual(await listDoorStatuses(doorCrew, booking), [403]);
});

test("refuses door crew a guest's payment", async () => {
  const { doorCrew, attendee, booking } = await createDoorCrewFixture();
  const payment = await attendee.payByCard(booking.id, 100);

  assert.equal((await doorCrew.post(`/payments/${payment.id}/confirmation`)).status, 404);
});

test("refuses door crew a guest's receipts", async () => {
  const { doorCrew, booking } = await createDoorCrewFixture();

  assert.equal((await doorCrew.get(`/bookings/${booking.id}/receipts`)).status, 404);
});

test("refuses door crew a cash payment", async () => {
  const { doorCrew, booking } = await createDoorCrewFixture();

  assert.equal((await doorCrew.createCashPayment(booking.id, { amountCents: 100 })).status, 403);
});

test("refuses door crew a guest's booking", async () => {
  const { doorCrew, booking } = await createDoorCrewFixture();

  assert.equal((await doorCrew.get(`/bookings/${booking.id}`)).status, 404);
});

test("refuses door crew the booking list", async () => {
  const { doorCrew, event } = await createDoorCrewFixture();

  assert.equal((await doorCrew.get(`/events/${event.id}/bookings`)).status, 403);
});

test("refuses door crew the history of a guest's admin chat", async () => {
  const { doorCrew, event, attendee } = await createDoorCrewFixture();
  const historyPath = `/channels/admin:${event.id}:${attendee.id}/messages`;
  await requireData(attendee.get(historyPath));

  assert.equal((await doorCrew.get(historyPath)).status, 404);
});

test("refuses door crew a subscription to a guest's admin chat", async (context) => {
  const { doorCrew, event, attendee } = await createDoorCrewFixture();
  const socket = await SocketClient.open(doorCrew);
  context.after(() => socket.close());

  const frame = await socket.subscribe(`admin:${event.id}:${attendee.id}`);

  assert.partialDeepStrictEqual(frame, { type: "error", code: "NOT_FOUND" });
});

test("refuses door crew the assignment of a duty", async () => {
  const { doorCrew, event } = await createDoorCrewFixture();

  assert.equal((await doorCrew.put(`/events/${event.id}/crew/bus/${doorCrew.id}`)).status, 403);
});
