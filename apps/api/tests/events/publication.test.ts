import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import {
  cancelBooking,
  createBookingFixture,
  createEventFixture,
  requireData,
  staff
} from "../support/harness.ts";

const pass = { type: "pass", priceCents: 9_000, capacity: 5 };

function setStatus({ event }, status) {
  return staff.patch(`/events/${event.id}`, { status });
}

function recordRefund({ booking }, amountCents) {
  return requireData(
    staff.post(`/bookings/${booking.id}/refunds`, { id: randomUUID(), amountCents, note: "Paid back" })
  );
}

test("refuses to publish an event whose only option has capacity 0", async () => {
  const fixture = await createEventFixture({ status: "draft", roomOptions: [{ ...pass, capacity: 0 }] });

  assert.deepEqual((await setStatus(fixture, "open")).error.details.missing, ["roomOption"]);
});

const optionRemovals = {
  delete: (option) => staff.delete(`/room-options/${option.id}`),
  "set capacity 0 on": (option) => staff.patch(`/room-options/${option.id}`, { capacity: 0 })
};
for (const [action, removeOption] of Object.entries(optionRemovals)) {
  test(`refuses to ${action} the last option of an open event`, async () => {
    const { roomOption } = await createEventFixture();

    assert.equal((await removeOption(roomOption)).error.code, "LAST_BOOKABLE_OPTION");
  });

  test(`accepts one of two concurrent requests to ${action} the last two options`, async () => {
    const { event } = await createEventFixture({ roomOptions: [pass, pass] });

    const responses = await Promise.all(event.roomOptions.map(removeOption));

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
  });

  test(`refuses to reopen sales after a request to ${action} the last option`, async () => {
    const fixture = await createEventFixture({ status: "closed" });
    await requireData(removeOption(fixture.roomOption));

    assert.equal((await setStatus(fixture, "open")).error.code, "EVENT_INCOMPLETE");
  });
}

test("refuses to unpublish an event with a refund due", async () => {
  const fixture = await createBookingFixture({ paidCents: 10_000 });
  await cancelBooking(fixture);

  assert.equal((await setStatus(fixture, "draft")).error.code, "EVENT_HAS_UNSETTLED_MONEY");
});

test("refuses to unpublish an event whose collaborator holds cash", async () => {
  const fixture = await createBookingFixture();
  await requireData(fixture.collaborator.createCashPayment(fixture.booking.id, { amountCents: 10_000 }));
  await cancelBooking(fixture);
  await recordRefund(fixture, 10_000);

  assert.equal((await setStatus(fixture, "draft")).error.code, "EVENT_HAS_UNSETTLED_MONEY");
});

test("unpublishes an event whose refunds are recorded", async () => {
  const fixture = await createBookingFixture({ paidCents: 10_000 });
  await cancelBooking(fixture);
  await recordRefund(fixture, 10_000);

  assert.equal((await setStatus(fixture, "draft")).data.status, "draft");
});

test("deletes a draft that has a programme, a bus, a venue point and an announcement", async () => {
  const { event } = await createEventFixture({ status: "draft" });
  const path = `/events/${event.id}`;
  const [start, end] = [`${event.startDate}T10:00:00Z`, `${event.startDate}T11:00:00Z`];
  await requireData(staff.post(`${path}/programme`, { title: "Son", room: "Hall", start, end }));
  const route = await requireData(staff.post(`${path}/bus-routes`, { name: "From Sevilla" }));
  await requireData(
    staff.post(`/bus-routes/${route.id}/stops`, { name: "Station", lat: 37, lng: -6, time: start })
  );
  await requireData(staff.post(`${path}/venue-points`, { kind: "key", name: "Bar", lat: 37, lng: -6 }));
  await requireData(staff.post(`${path}/announcements`, { title: "Bus", body: "It leaves at ten." }));

  await requireData(staff.delete(path));

  assert.equal((await staff.get(path)).status, 404);
});

test("refuses to delete a published event", async () => {
  const { event } = await createEventFixture();

  assert.equal((await staff.delete(`/events/${event.id}`)).error.code, "EVENT_NOT_DELETABLE");
});

test("refuses to delete a draft that has had a booking", async () => {
  const fixture = await createBookingFixture();
  await cancelBooking(fixture);
  await requireData(setStatus(fixture, "draft"));

  assert.equal((await staff.delete(`/events/${fixture.event.id}`)).error.code, "EVENT_NOT_DELETABLE");
});
