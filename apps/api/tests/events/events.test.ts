import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import {
  createBookingFixture,
  createEventFixture,
  createUser,
  getEvent,
  requireData,
  runConcurrently,
  staff,
  startEvent
} from "../support/harness.ts";

async function listEventIds(user, path = "/events") {
  return (await requireData(user.get(path))).map((event) => event.id);
}

test("lists only open events to an attendee", async () => {
  const fixtures = await runConcurrently(4, (index) =>
    createEventFixture({ status: ["open", "open", "draft", "closed"][index] })
  );
  await startEvent(fixtures[1].event);

  const eventIds = await listEventIds(await createUser());

  assert.deepEqual(
    fixtures.map(({ event }) => eventIds.includes(event.id)),
    [true, false, false, false]
  );
});

test("answers 404 to an attendee who requests a draft", async () => {
  const { event } = await createEventFixture({ status: "draft" });

  const response = await (await createUser()).get(`/events/${event.id}`);

  assert.equal(response.status, 404);
});

test("lists only assigned events to a collaborator", async () => {
  const { event, collaborator } = await createEventFixture();
  await createEventFixture();

  assert.deepEqual(await listEventIds(collaborator, "/events?scope=assigned"), [event.id]);
});

test("ignores a full option in fromPriceCents", async () => {
  const { event } = await createEventFixture({
    roomOptions: [
      { type: "pass", priceCents: 9_000, capacity: 0 },
      { type: "single", priceCents: 30_000, capacity: 3 }
    ]
  });

  assert.partialDeepStrictEqual(event, { fromPriceCents: 30_000, remainingPlaces: 3 });
});

test("lists what is missing when an incomplete event is published", async () => {
  const { event } = await createEventFixture({ status: "draft", description: "", roomOptions: [] });

  const response = await staff.patch(`/events/${event.id}`, { status: "open" });

  assert.deepEqual(response.error.details.missing, ["description", "roomOption"]);
});

test("refuses to return an event with bookings to draft", async () => {
  const { event } = await createBookingFixture();

  const response = await staff.patch(`/events/${event.id}`, { status: "draft" });

  assert.equal(response.error.code, "EVENT_HAS_BOOKINGS");
});

test("rejects a change that puts startDate after the stored endDate", async () => {
  const { event } = await createEventFixture();

  const response = await staff.patch(`/events/${event.id}`, { startDate: "2030-01-01" });

  assert.equal(response.error.details.issues[0].field, "endDate");
});

test("rejects an unknown timeZone", async () => {
  const { event } = await createEventFixture();

  const response = await staff.patch(`/events/${event.id}`, { timeZone: "Europe/Benidorm" });

  assert.equal(response.error.details.issues[0].field, "timeZone");
});

test("refuses capacity 5 with 8 booked, naming both numbers", async () => {
  const eventFixture = await createEventFixture();
  await runConcurrently(8, () => createBookingFixture({ eventFixture }));

  const response = await staff.patch(`/room-options/${eventFixture.roomOption.id}`, { capacity: 5 });

  assert.deepEqual(response.error, {
    code: "CAPACITY_BELOW_BOOKED",
    message: "capacity 5 is below booked 8",
    details: { capacity: 5, booked: 8 }
  });
});

test("leaves an existing booking unchanged when prices are edited", async () => {
  const eventFixture = await createEventFixture();
  const { roomOption, extra } = eventFixture;
  const { attendee, booking } = await createBookingFixture({
    eventFixture,
    extras: [{ extraId: extra.id, size: "M", qty: 1 }]
  });

  await requireData(staff.patch(`/room-options/${roomOption.id}`, { priceCents: 99_000 }));
  await requireData(staff.patch(`/extras/${extra.id}`, { priceCents: 9_000 }));

  assert.deepEqual(await attendee.getBooking(booking.id), booking);
});

test("refuses to delete a sold room option", async () => {
  const { roomOption } = await createBookingFixture();

  const response = await staff.delete(`/room-options/${roomOption.id}`);

  assert.equal(response.error.code, "ITEM_ALREADY_SOLD");
});

test("deletes an unsold extra", async () => {
  const { event, extra } = await createEventFixture();

  await staff.delete(`/extras/${extra.id}`);

  assert.deepEqual((await getEvent(event.id)).extras, []);
});

test("refuses to assign an attendee as collaborator", async () => {
  const { event } = await createEventFixture();
  const attendee = await createUser();

  const response = await staff.put(`/events/${event.id}/collaborators/${attendee.id}`);

  assert.equal(response.error.code, "USER_NOT_COLLABORATOR");
});

test("duplicates an event as a draft with its dates moved", async () => {
  const { event } = await createEventFixture({ startDate: "2027-07-09" });

  const { data } = await staff.post(`/events/${event.id}/duplicate`, {
    name: "Next edition",
    startDate: "2028-07-07"
  });

  assert.partialDeepStrictEqual(data, { status: "draft", endDate: "2028-07-09", lastDueDate: "2028-06-30" });
});

test("duplicates an event's inventory with nothing sold", async () => {
  const eventFixture = await createEventFixture({ capacity: 20, stock: 30 });
  await createBookingFixture({
    eventFixture,
    extras: [{ extraId: eventFixture.extra.id, size: "M", qty: 2 }]
  });

  const { data } = await staff.post(`/events/${eventFixture.event.id}/duplicate`, {
    name: "Next edition",
    startDate: "2028-07-07"
  });

  assert.partialDeepStrictEqual(data, {
    roomOptions: [{ capacity: 20, booked: 0 }],
    extras: [{ stock: 30 }]
  });
});

const inventoryRequestsByPath = {
  "room-options": { type: "pass", priceCents: 9_000, capacity: 5 },
  extras: { name: "Dinner", priceCents: 3_500, sizes: [], stock: 5 }
};
for (const [path, fields] of Object.entries(inventoryRequestsByPath)) {
  test(`stores one of ${path} for a repeated id`, async () => {
    const { event } = await createEventFixture();
    const request = { ...fields, id: randomUUID() };

    const responses = await runConcurrently(2, () => staff.post(`/events/${event.id}/${path}`, request));

    assert.deepEqual(
      responses.map(({ data }) => data.id),
      [request.id, request.id]
    );
  });

  test(`rejects a repeated id of ${path} with another priceCents`, async () => {
    const { event } = await createEventFixture();
    const { id } = await requireData(staff.post(`/events/${event.id}/${path}`, fields));

    const response = await staff.post(`/events/${event.id}/${path}`, { ...fields, id, priceCents: 1 });

    assert.equal(response.error.code, "IDEMPOTENCY_CONFLICT");
  });
}

test("returns the stored event for a repeated id", async () => {
  const { event } = await createEventFixture();

  assert.deepEqual((await staff.post("/events", event)).data, event);
});

test("moves lastDueDate to an earlier endDate", async () => {
  const { event } = await createEventFixture();

  const { data } = await staff.patch(`/events/${event.id}`, {
    startDate: "2027-02-05",
    endDate: "2027-02-07"
  });

  assert.equal(data.lastDueDate, "2027-02-07");
});
