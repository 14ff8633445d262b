import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { createBookingFixture, requireData, staff } from "../support/harness.ts";

const ballroom = { kind: "class", name: "Salón Habana", lat: 38.5378, lng: -0.1122 };

async function createPointFixture({ paidCents = 100 } = {}) {
  const { event, attendee } = await createBookingFixture({ paidCents });
  const path = `/events/${event.id}/venue-points`;
  return { event, attendee, path, point: await requireData(staff.post(path, ballroom)) };
}

test("lists a new point to a confirmed attendee", async () => {
  const { event, attendee, path, point } = await createPointFixture();

  assert.deepEqual(await requireData(attendee.get(path)), [
    { ...ballroom, id: point.id, eventId: event.id, version: 1 }
  ]);
});

test("orders points as classes, key points, then bus stops", async () => {
  const { attendee, path } = await createPointFixture();
  await staff.post(path, { ...ballroom, kind: "bus_stop", name: "Avenue" });
  await staff.post(path, { ...ballroom, kind: "key", name: "Bar" });

  const points = await requireData(attendee.get(path));

  assert.deepEqual(
    points.map(({ kind }) => kind),
    ["class", "key", "bus_stop"]
  );
});

test("refuses the list to a pending booking", async () => {
  const { attendee, path } = await createPointFixture({ paidCents: 0 });

  assert.equal((await attendee.get(path)).error.code, "BOOKING_REQUIRED");
});

test("moves a point", async () => {
  const { path, point } = await createPointFixture();

  await staff.put(`/venue-points/${point.id}`, { ...ballroom, lat: 0, lng: 0 });

  assert.deepEqual(await requireData(staff.get(path)), [{ ...point, lat: 0, lng: 0, version: 2 }]);
});

test("deletes a point", async () => {
  const { path, point } = await createPointFixture();

  await staff.delete(`/venue-points/${point.id}`);

  assert.deepEqual(await requireData(staff.get(path)), []);
});

test("refuses a point from an attendee", async () => {
  const { attendee, path } = await createPointFixture();

  assert.equal((await attendee.post(path, ballroom)).error.code, "FORBIDDEN");
});

test("rejects lat above 90, naming the field and the limit", async () => {
  const { path } = await createPointFixture();

  assert.match((await staff.post(path, { ...ballroom, lat: 91 })).error.message, /lat.*90/);
});

test("returns 404 for a point in an unknown event", async () => {
  assert.equal((await staff.post(`/events/${randomUUID()}/venue-points`, ballroom)).status, 404);
});
