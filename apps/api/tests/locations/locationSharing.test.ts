import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";

import { connectUsers } from "@rueda/dev-api/client/connectUsers";
import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import { eq } from "drizzle-orm";

import { locationShares } from "../../src/modules/locations/index.ts";
import {
  cancelBooking,
  createBookingFixture,
  createConfirmedAttendee,
  createEventFixture,
  createUser,
  database,
  fakes,
  requireData,
  runJob,
  staff,
  startEvent
} from "../support/harness.ts";

const poolBar = { lat: 38.5366, lng: -0.1124 };
// A started event ends on 16 January, when Madrid is at UTC+1.
const LAST_MINUTE = "2027-01-16T22:59:00.000Z";
const CUTOFF = "2027-01-16T23:00:00.000Z";

function enableSharing(user, event, coordinates = poolBar) {
  return user.put(`/events/${event.id}/location-share`, { enabled: true, ...coordinates });
}

function disableSharing(user, event) {
  return user.put(`/events/${event.id}/location-share`, { enabled: false });
}

function sendPosition(user, event, coordinates = poolBar) {
  return user.put(`/events/${event.id}/location-share/position`, coordinates);
}

function listPositions(user, event) {
  return requireData(user.get(`/events/${event.id}/locations`));
}

function countStoredShares(user) {
  return database.$count(locationShares, eq(locationShares.userId, user.id));
}

/** An open event in which `sharer` and `viewer` are connected and `third` has no connection. */
async function createGroupFixture() {
  const eventFixture = await createEventFixture();
  const { attendee: sharer, booking } = await createConfirmedAttendee(eventFixture, {
    name: "María Díaz",
    listed: true
  });
  const { attendee: viewer, booking: viewerBooking } = await createConfirmedAttendee(eventFixture, {
    listed: true
  });
  const { attendee: third } = await createConfirmedAttendee(eventFixture, { listed: true });
  const connection = await connectUsers(eventFixture.event.id, sharer, viewer);
  return { event: eventFixture.event, sharer, booking, viewer, viewerBooking, third, connection };
}

/** The group's event is running and `sharer` is sharing. */
async function createSharingFixture() {
  const fixture = await createGroupFixture();
  await startEvent(fixture.event);
  await requireData(enableSharing(fixture.sharer, fixture.event));
  return fixture;
}

describe("switching on", () => {
  test("is off by default", async () => {
    const { viewer } = await createSharingFixture();

    assert.deepEqual(await requireData(viewer.get("/me/location-shares")), []);
  });

  test("lists the event among the user's shares", async () => {
    const { event, sharer } = await createSharingFixture();

    assert.partialDeepStrictEqual(await requireData(sharer.get("/me/location-shares")), [
      { eventId: event.id, enabled: true, ...poolBar }
    ]);
  });

  test("is refused before the event is running", async () => {
    const { event, sharer } = await createGroupFixture();

    assert.equal((await enableSharing(sharer, event)).error.code, "EVENT_NOT_RUNNING");
  });

  test("is refused for a pending booking", async () => {
    const { event, attendee } = await createBookingFixture();
    await startEvent(event);

    assert.equal((await enableSharing(attendee, event)).error.code, "BOOKING_REQUIRED");
  });

  test("rejects lat without lng", async () => {
    const { event, viewer } = await createSharingFixture();

    assert.equal((await enableSharing(viewer, event, { lat: 38.5 })).error.code, "VALIDATION_FAILED");
  });

  test("without coordinates, shows no position yet", async () => {
    const { event, sharer, viewer } = await createSharingFixture();

    await requireData(enableSharing(viewer, event, {}));

    assert.deepEqual(await listPositions(sharer, event), []);
  });
});

describe("visibility", () => {
  test("an accepted connection sees the latest position", async () => {
    const { event, sharer, viewer } = await createSharingFixture();

    const { at } = await requireData(sendPosition(sharer, event, { lat: 38.6, lng: 0 }));

    assert.deepEqual(await listPositions(viewer, event), [
      { userId: sharer.id, name: "María Díaz", photoUrl: null, lat: 38.6, lng: 0, at }
    ]);
  });

  test("a connection of a connection sees no position", async () => {
    const { event, viewer, third } = await createSharingFixture();

    await connectUsers(event.id, viewer, third);

    assert.deepEqual(await listPositions(third, event), []);
  });

  test("a staff account sees no position", async () => {
    const { event } = await createSharingFixture();

    assert.deepEqual(await listPositions(staff, event), []);
  });

  test("an unanswered connection request reveals no position", async () => {
    const { event, sharer, third } = await createSharingFixture();

    await requireData(third.post(`/events/${event.id}/connections`, { toUserId: sharer.id }));

    assert.deepEqual(await listPositions(third, event), []);
  });

  test("a connection in another event sees no position", async () => {
    const { event, sharer, third } = await createSharingFixture();
    const eventFixture = await createEventFixture();
    for (const attendee of [sharer, third])
      await createBookingFixture({ eventFixture, attendee, paidCents: 100 });

    await connectUsers(eventFixture.event.id, sharer, third);

    assert.deepEqual(await listPositions(third, event), []);
  });

  test("a removed connection sees no position", async () => {
    const { event, sharer, viewer, connection } = await createSharingFixture();

    await sharer.delete(`/connections/${connection.id}`);

    assert.deepEqual(await listPositions(viewer, event), []);
  });

  test("a blocked connection sees no position", async () => {
    const { event, sharer, viewer } = await createSharingFixture();

    await sharer.put(`/me/blocks/${viewer.id}`);

    assert.deepEqual(await listPositions(viewer, event), []);
  });

  test("a connection whose booking is cancelled sees no position", async () => {
    const { event, viewer, viewerBooking } = await createSharingFixture();

    await cancelBooking({ attendee: viewer, booking: viewerBooking });

    assert.deepEqual(await listPositions(viewer, event), []);
  });
});

describe("cutoff", () => {
  test("keeps the position at 23:59 on endDate in the event's time zone", async () => {
    const { event, viewer } = await createSharingFixture();
    fakes.clock.setTime(LAST_MINUTE);

    await runJob("erase-expired-locations");

    assert.equal((await listPositions(viewer, event)).length, 1);
  });

  test("returns no position after the cutoff, with no stop request", async () => {
    const { event, viewer } = await createSharingFixture();

    fakes.clock.setTime(CUTOFF);

    assert.deepEqual(await listPositions(viewer, event), []);
  });

  test("refuses updates after the cutoff", async () => {
    const { event, sharer } = await createSharingFixture();

    fakes.clock.setTime(CUTOFF);

    assert.equal((await sendPosition(sharer, event)).error.code, "EVENT_NOT_RUNNING");
    assert.equal((await enableSharing(sharer, event)).error.code, "EVENT_NOT_RUNNING");
  });

  test("reports sharing as off after the cutoff", async () => {
    const { sharer } = await createSharingFixture();

    fakes.clock.setTime(CUTOFF);

    assert.deepEqual(await requireData(sharer.get("/me/location-shares")), []);
  });
});

describe("erasure", () => {
  test("the job erases the coordinates after the cutoff", async () => {
    const { sharer } = await createSharingFixture();
    fakes.clock.setTime(CUTOFF);

    await runJob("erase-expired-locations");

    assert.equal(await countStoredShares(sharer), 0);
  });

  test("switching off erases the coordinates", async () => {
    const { event, sharer } = await createSharingFixture();

    await disableSharing(sharer, event);

    assert.equal(await countStoredShares(sharer), 0);
  });

  test("a position that arrives after the switch-off is refused", async () => {
    const { event, sharer } = await createSharingFixture();

    await disableSharing(sharer, event);

    assert.equal((await sendPosition(sharer, event)).error.code, "LOCATION_SHARING_DISABLED");
  });

  test("cancellation erases the coordinates", async () => {
    const { sharer, booking } = await createSharingFixture();

    await cancelBooking({ attendee: sharer, booking });

    assert.equal(await countStoredShares(sharer), 0);
  });

  test("a transfer erases the sender's coordinates", async () => {
    const { sharer, booking } = await createSharingFixture();
    const recipient = await createUser();
    const id = randomUUID();
    await requireData(sharer.post(`/bookings/${booking.id}/transfers`, { id, email: recipient.user.email }));
    await requireData(recipient.patch(`/transfers/${id}`, { state: "accepted" }));

    await requireData(staff.patch(`/transfers/${id}`, { state: "approved" }));

    assert.equal(await countStoredShares(sharer), 0);
  });

  test("a deleted sharer is absent from the group's positions and connections", async () => {
    const { event, sharer, viewer } = await createSharingFixture();

    await sharer.delete("/me", { password: TEST_PASSWORD });

    assert.deepEqual(await listPositions(viewer, event), []);
    assert.deepEqual(await requireData(viewer.get(`/events/${event.id}/connections`)), []);
  });

  test("account deletion erases the coordinates", async () => {
    const { sharer } = await createSharingFixture();

    await sharer.delete("/me", { password: TEST_PASSWORD });

    assert.equal(await countStoredShares(sharer), 0);
  });
});

test("accepts null coordinates in a request that disables sharing", async () => {
  const { attendee, event } = await createBookingFixture({ paidCents: 100 });

  const { data } = await attendee.put(`/events/${event.id}/location-share`, {
    enabled: false,
    lat: null,
    lng: null
  });

  assert.equal(data.enabled, false);
});
