import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { eq } from "drizzle-orm";
import { createDecoder } from "fast-jwt";

import { listPushTokens } from "../../src/modules/accounts/index.ts";
import { locationShares } from "../../src/modules/locations/index.ts";
import {
  anonymous,
  createBookingFixture,
  createUser,
  database,
  requireData,
  startEvent
} from "../support/harness.ts";

function revokeSession(user, fields) {
  return anonymous.post("/auth/logout", { authSessionId: createDecoder()(user.accessToken).sid, ...fields });
}

async function createSharingAttendee() {
  const { attendee, event } = await createBookingFixture({ paidCents: 100 });
  await startEvent(event);
  await requireData(
    attendee.put(`/events/${event.id}/location-share`, { enabled: true, lat: 36.5, lng: -6.3 })
  );
  return attendee;
}

function countShares(user) {
  return database.$count(locationShares, eq(locationShares.userId, user.id));
}

test("deletes the push token of the session that authSessionId names", async () => {
  const user = await createUser();
  await requireData(user.put("/me/push-token", { token: randomUUID(), platform: "ios" }));

  await requireData(revokeSession(user));

  assert.deepEqual(await listPushTokens(database, [user.id]), []);
});

test("accepts a repeated revocation", async () => {
  const user = await createUser();
  await revokeSession(user);

  assert.equal((await revokeSession(user)).status, 200);
});

test("ends location sharing", async () => {
  const attendee = await createSharingAttendee();

  await requireData(anonymous.post("/auth/logout", { refreshToken: attendee.refreshToken }));

  assert.equal(await countShares(attendee), 0);
});

test("keeps location sharing when the session is only replaced", async () => {
  const attendee = await createSharingAttendee();

  await requireData(revokeSession(attendee, { isReplaced: true }));

  assert.equal(await countShares(attendee), 1);
});
