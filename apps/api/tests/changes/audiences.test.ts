import assert from "node:assert/strict";
import { test } from "node:test";

import { resourceTags } from "@rueda/shared/schemas/changes";

import { createAttendeesFixture } from "../attendees/attendeeFixtures.ts";
import { createRoute, createRouteFixture } from "../bus/busFixtures.ts";
import {
  advanceClock,
  createBookingFixture,
  createEventFixture,
  createUser,
  requireData,
  runJob,
  staff
} from "../support/harness.ts";
import { listChangedTags } from "./changeFixtures.ts";

test("a bus route is reported to the event's participants", async () => {
  const { attendee, event } = await createRouteFixture();

  assert.deepEqual(await listChangedTags(attendee, () => createRoute(event, "From Sevilla")), ["BusRoutes"]);
});

test("a bus route is not reported to the holder of an unpaid booking", async () => {
  const { attendee, event } = await createBookingFixture();

  assert.deepEqual(await listChangedTags(attendee, () => createRoute(event, "From Sevilla")), []);
});

test("another attendee's booking and payment are not reported", async () => {
  const eventFixture = await createEventFixture();
  const createPaidBooking = () => createBookingFixture({ eventFixture, paidCents: 100 });
  const { attendee } = await createPaidBooking();

  assert.deepEqual(await listChangedTags(attendee, createPaidBooking), []);
});

test("the sale of an option's last bed is reported to everyone", async () => {
  const eventFixture = await createEventFixture({ capacity: 1 });

  const tags = await listChangedTags(await createUser(), () => createBookingFixture({ eventFixture }));

  assert.deepEqual(tags, ["Event"]);
});

test("a booking is reported to the event's collaborator", async () => {
  const eventFixture = await createEventFixture();

  const tags = await listChangedTags(eventFixture.collaborator, () => createBookingFixture({ eventFixture }));

  assert.deepEqual(tags, ["Booking"]);
});

test("a booking is not reported to another event's collaborator", async () => {
  const eventFixture = await createEventFixture();
  const { collaborator } = await createEventFixture();

  assert.deepEqual(await listChangedTags(collaborator, () => createBookingFixture({ eventFixture })), []);
});

test("a draft event is not reported to attendees", async () => {
  const { event } = await createEventFixture();
  await requireData(staff.patch(`/events/${event.id}`, { status: "draft" }));

  const tags = await listChangedTags(await createUser(), () =>
    requireData(staff.patch(`/events/${event.id}`, { name: "A surprise" }))
  );

  assert.deepEqual(tags, []);
});

test("a listed attendee's new name is reported to the other participants", async () => {
  const { ana, maria } = await createAttendeesFixture();

  const tags = await listChangedTags(ana, () => requireData(maria.patch("/me", { name: "María Díaz" })));

  assert.deepEqual(tags, ["Attendee"]);
});

test("an unlisted attendee's new name is not reported to the other participants", async () => {
  const { ana, addAttendee } = await createAttendeesFixture();
  const unlisted = await addAttendee();

  const tags = await listChangedTags(ana, () => requireData(unlisted.patch("/me", { name: "Luz Díaz" })));

  assert.deepEqual(tags, []);
});

test("a payment that a webhook settles is reported to its payer", async () => {
  const { attendee, booking } = await createBookingFixture();
  const payment = await requireData(attendee.createCardPayment(booking.id, { amountCents: 100 }));

  const tags = await listChangedTags(attendee, () =>
    requireData(attendee.post(`/dev/payments/${payment.id}`, { outcome: "succeed" }))
  );

  assert.partialDeepStrictEqual(tags, ["Booking", "Chat", "Receipt"]);
});

test("a booking that a job expires is reported to its owner", async () => {
  const { attendee } = await createBookingFixture();
  advanceClock({ hours: 2 });

  assert.partialDeepStrictEqual(await listChangedTags(attendee, () => runJob("expire-bookings")), [
    "Booking"
  ]);
});

test("a new role changes every resource for its user", async () => {
  const user = await createUser();

  const tags = await listChangedTags(user, () =>
    requireData(staff.put(`/users/${user.id}/role`, { role: "staff" }))
  );

  assert.deepEqual(tags, resourceTags);
});
