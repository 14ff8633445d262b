import assert from "node:assert/strict";
import { test } from "node:test";

import {
  cancelBooking,
  createBookingFixture,
  createConfirmedAttendee,
  createUser
} from "../support/harness.ts";
import { createAttendeesFixture } from "./attendeeFixtures.ts";

const LISTED_NAMES = ["María de la Cruz Díaz", "Ana García"];

test("lists an attendee without phone or email", async () => {
  const { eventPath, ana, maria } = await createAttendeesFixture();

  const { data } = await ana.get(`${eventPath}/attendees`);

  assert.deepEqual(data[0], {
    id: maria.id,
    name: "María de la Cruz Díaz",
    photoUrl: null,
    city: "Sevilla",
    danceRole: null
  });
});

test("returns a profile without phone or email", async () => {
  const { ana, maria, getProfile } = await createAttendeesFixture();

  const { data } = await getProfile(ana, maria);

  assert.deepEqual(Object.keys(data).sort(), ["city", "connection", "id", "name", "photoUrl"]);
});

test("omits an unlisted attendee from the list", async () => {
  const { ana, addAttendee, listNames } = await createAttendeesFixture();
  await addAttendee({ name: "Jonas Müller" });

  assert.deepEqual(await listNames(ana), LISTED_NAMES);
});

test("omits an unlisted attendee from search", async () => {
  const { ana, addAttendee, listNames } = await createAttendeesFixture();
  await addAttendee({ name: "Jonas Müller" });

  assert.deepEqual(await listNames(ana, "jonas"), []);
});

test("reports the profile of an unlisted attendee as not found", async () => {
  const { ana, addAttendee, getProfile } = await createAttendeesFixture();

  const response = await getProfile(ana, await addAttendee({ name: "Jonas Müller" }));

  assert.equal(response.error.code, "NOT_FOUND");
});

test("omits a listed user whose booking is pending", async () => {
  const { eventFixture, ana, listNames } = await createAttendeesFixture();
  await createBookingFixture({
    eventFixture,
    attendee: await createUser({ name: "Jonas Müller", listed: true })
  });

  assert.deepEqual(await listNames(ana), LISTED_NAMES);
});

test("omits a listed user whose booking is cancelled", async () => {
  const { eventFixture, ana, listNames } = await createAttendeesFixture();
  await cancelBooking(await createConfirmedAttendee(eventFixture, { name: "Jonas Müller", listed: true }));

  assert.deepEqual(await listNames(ana), LISTED_NAMES);
});

test("searches names regardless of case, accents and word order", async () => {
  const { ana, listNames } = await createAttendeesFixture();

  assert.deepEqual(await listNames(ana, "diaz maria"), ["María de la Cruz Díaz"]);
});

test("returns the next page from nextCursor", async () => {
  const { eventPath, ana } = await createAttendeesFixture();

  const firstPage = await ana.get(`${eventPath}/attendees?limit=1`);
  const secondPage = await ana.get(`${eventPath}/attendees?limit=1&cursor=${firstPage.nextCursor}`);

  assert.deepEqual(
    [...firstPage.data, ...secondPage.data].map((attendee) => attendee.name),
    LISTED_NAMES
  );
  assert.equal(secondPage.nextCursor, null);
});

test("refuses the list to a user without a confirmed booking", async () => {
  const { eventFixture, eventPath } = await createAttendeesFixture();
  const { attendee } = await createBookingFixture({ eventFixture });

  const response = await attendee.get(`${eventPath}/attendees`);

  assert.equal(response.error.code, "BOOKING_REQUIRED");
});
