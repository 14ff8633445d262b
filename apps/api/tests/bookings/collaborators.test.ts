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

const yoel = { name: "Yoel Marrero", city: "Madrid", phone: "+34600111001" };
const bea = { name: "Bea Soler", city: "Bilbao", phone: "+34600111002" };
const marta = { name: "Marta Ruiz", city: "Málaga", phone: "+34600111003" };

/** A cash booking with Yoel, of an attendee from Málaga. `otherProfiles` also collect cash for its event. */
async function createCashFixture(otherProfiles = [], options = {}) {
  const [collaborator, ...others] = await Promise.all(
    [yoel, ...otherProfiles].map((profile) => createUser({ ...profile, role: "collaborator" }))
  );
  const collaboratorIds = [collaborator, ...others].map(({ id }) => id);
  const fixture = await createBookingFixture({
    eventFixture: await createEventFixture({ collaborator, collaboratorIds }),
    attendee: await createUser({ city: "malaga" }),
    method: "cash",
    collaboratorId: collaborator.id,
    ...options
  });
  return { ...fixture, others };
}

function chooseCollaborator({ attendee, booking }, { id }) {
  return attendee.put(`/bookings/${booking.id}/collaborator`, { collaboratorId: id });
}

async function removeCollaborator({ event, collaborator, attendee, booking }) {
  await requireData(staff.delete(`/events/${event.id}/collaborators/${collaborator.id}`));
  return attendee.getBooking(booking.id);
}

async function listNotificationBodies({ attendee }) {
  return (await requireData(attendee.get("/me/notifications"))).map(({ body }) => body);
}

test("gives the attendee their collaborator's city and phone number", async () => {
  const { booking } = await createCashFixture();

  assert.deepEqual(booking.collaboratorContact, yoel);
});

test("omits the collaborators' phone numbers from the event", async () => {
  const { attendee, event } = await createCashFixture([bea]);

  assert.doesNotMatch(JSON.stringify(await requireData(attendee.get(`/events/${event.id}`))), /\+34600111/);
});

test("withdraws the phone number when the booking is cancelled", async () => {
  const booking = await cancelBooking(await createCashFixture());

  assert.equal(booking.collaboratorContact, null);
});

test("withdraws the phone number of a collaborator who is demoted", async () => {
  const { attendee, booking, collaborator } = await createCashFixture();

  await requireData(staff.put(`/users/${collaborator.id}/role`, { role: "attendee" }));

  assert.equal((await attendee.getBooking(booking.id)).collaboratorContact, null);
});

test("lets the attendee choose another collaborator", async () => {
  const fixture = await createCashFixture([bea]);

  const { data } = await chooseCollaborator(fixture, fixture.others[0]);

  assert.deepEqual(data.collaboratorContact, bea);
});

test("refuses a collaborator of another event", async () => {
  const { collaborator } = await createEventFixture();

  const { error } = await chooseCollaborator(await createCashFixture(), collaborator);

  assert.equal(error.code, "COLLABORATOR_REQUIRED");
});

test("reassigns a removed collaborator's booking to one in the attendee's city", async () => {
  const booking = await removeCollaborator(await createCashFixture([bea, marta]));

  assert.deepEqual(booking.collaboratorContact, marta);
});

test("notifies the attendee of their new collaborator once", async () => {
  const fixture = await createCashFixture([bea]);

  await removeCollaborator(fixture);
  await removeCollaborator(fixture);

  assert.deepEqual(await listNotificationBodies(fixture), [
    "From now on, hand your cash for Cádiz Salsa Weekend to Bea Soler. You can choose someone else in your booking."
  ]);
});

test("does not notify an attendee who owes nothing", async () => {
  const fixture = await createCashFixture([bea], { paidCents: 30_000 });

  await removeCollaborator(fixture);

  assert.deepEqual(await listNotificationBodies(fixture), []);
});

test("clears the collaborator and notifies the attendee when the last one is removed", async () => {
  const fixture = await createCashFixture();

  const booking = await removeCollaborator(fixture);

  assert.partialDeepStrictEqual(booking, { collaboratorId: null, collaboratorName: null });
  assert.match((await listNotificationBodies(fixture))[0], /^Nobody collects cash/);
});
