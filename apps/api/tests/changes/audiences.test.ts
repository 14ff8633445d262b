import assert from "node:assert/strict";
import { test } from "node:test";

import { resourceTags } from "@rueda/shared/schemas/changes";

import { readChanges } from "../../src/modules/changes/application/readChanges.ts";
import { createAttendeesFixture } from "../attendees/attendeeFixtures.ts";
import { createRoute, createRouteFixture } from "../bus/busFixtures.ts";
import {
  advanceClock,
  api,
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  runJob,
  staff
} from "../support/harness.ts";
import { listChangedTags } from "./changeFixtures.ts";

/** The tags that the client's socket would read after `operation`. */
async function listSignalledTags({ user }, operation) {
  const { cursor } = await readChanges(api.dependencies, { user, cursorText: undefined });
  await operation();
  return (await readChanges(api.dependencies, { user, cursorText: cursor })).tags;
}

test("a bus route is reported to the event's participants", async () => {
  const { attendee, event } = await createRouteFixture();

  assert.deepEqual(await listSignalledTags(attendee, () => createRoute(event, "From Sevilla")), [
    "BusRoutes"
  ]);
});

test("a bus route is not reported to the holder of an unpaid booking", async () => {
  const { attendee, event } = await createBookingFixture();

  assert.deepEqual(await listSignalledTags(attendee, () => createRoute(event, "From Sevilla")), []);
});

test("another attendee's booking and payment are not reported", async () => {
  const eventFixture = await createEventFixture();
  const createPaidBooking = () => createBookingFixture({ eventFixture, paidCents: 100 });
  const { attendee } = await createPaidBooking();

  assert.deepEqual(await listSignalledTags(attendee, createPaidBooking), []);
});

test("another attendee's booking changes only the places left in GET /me/changes", async () => {
  const eventFixture = await createEventFixture();

  const tags = await listChangedTags(await createUser(), () => createBookingFixture({ eventFixture }));

  assert.deepEqual(tags, ["Event"]);
});

test("the sale of an option's last bed is reported to everyone", async () => {
  const eventFixture = await createEventFixture({ capacity: 1 });

  const tags = await listSignalledTags(await createUser(), () => createBookingFixture({ eventFixture }));

  assert.deepEqual(tags, ["Event"]);
});

test("a booking is reported to the event's collaborator", async () => {
  const eventFixture = await createEventFixture();

  const tags = await listSignalledTags(eventFixture.collaborator, () =>
    createBookingFixture({ eventFixture })
  );

  assert.deepEqual(tags, ["Booking"]);
});

test("a booking is not reported to another event's collaborator", async () => {
  const eventFixture = await createEventFixture();
  const { collaborator } = await createEventFixture();

  assert.deepEqual(await listSignalledTags(collaborator, () => createBookingFixture({ eventFixture })), []);
});

test("a draft event is not reported to attendees", async () => {
  const { event } = await createEventFixture();
  await requireData(staff.patch(`/events/${event.id}`, { status: "draft" }));

  const tags = await listSignalledTags(await createUser(), () =>
    requireData(staff.patch(`/events/${event.id}`, { name: "A surprise" }))
  );

  assert.deepEqual(tags, []);
});

test("a listed attendee's new name is reported to the other participants", async () => {
  const { ana, maria } = await createAttendeesFixture();

  const tags = await listSignalledTags(ana, () => requireData(maria.patch("/me", { name: "María Díaz" })));

  assert.deepEqual(tags, ["Attendee"]);
});

test("an unlisted attendee's new name is not reported to the other participants", async () => {
  const { ana, addAttendee } = await createAttendeesFixture();
  const unlisted = await addAttendee();

  const tags = await listSignalledTags(ana, () => requireData(unlisted.patch("/me", { name: "Luz Díaz" })));

  assert.deepEqual(tags, []);
});

test("a payment that a webhook settles is reported to its payer", async () => {
  const { attendee, booking } = await createBookingFixture();
  const payment = await requireData(attendee.createCardPayment(booking.id, { amountCents: 100 }));

  const tags = await listSignalledTags(attendee, () =>
    requireData(attendee.post(`/dev/payments/${payment.id}`, { outcome: "succeed" }))
  );

  assert.partialDeepStrictEqual(tags, ["Booking", "Chat", "Receipt"]);
});

test("a booking that a job expires is reported to its owner", async () => {
  const { attendee } = await createBookingFixture();
  advanceClock({ hours: 2 });

  assert.partialDeepStrictEqual(await listSignalledTags(attendee, () => runJob("expire-bookings")), [
    "Booking"
  ]);
});

test("a new role changes every resource for its user", async () => {
  const user = await createUser();

  const tags = await listSignalledTags(user, () =>
    requireData(staff.put(`/users/${user.id}/role`, { role: "staff" }))
  );

  assert.deepEqual(tags, resourceTags);
});
