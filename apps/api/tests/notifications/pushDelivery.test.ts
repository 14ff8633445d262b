import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { UserClient } from "@rueda/dev-api/client/UserClient";

import {
  advanceClock,
  api,
  createBookingFixture,
  createUser,
  fakes,
  requireData,
  runJob,
  SocketClient,
  staff
} from "../support/harness.ts";

const { pushSender } = fakes;

async function registerDevice(user, token = randomUUID()) {
  await requireData(user.put("/me/push-token", { token, platform: "ios" }));
  return token;
}

/** An attendee with a device, an inbox item and its push still enqueued. */
async function createNoticeFixture() {
  const fixture = await createBookingFixture();
  const token = await registerDevice(fixture.attendee);
  await requireData(fixture.collaborator.createCashPayment(fixture.booking.id, { amountCents: 10_000 }));
  return { ...fixture, token };
}

function listPushes(token) {
  return pushSender.pushes.filter((push) => push.token === token);
}

test("pushes a notice with the target that a tap opens", async () => {
  const { token, booking } = await createNoticeFixture();

  await runJob("deliver-push");

  assert.deepEqual(listPushes(token)[0].data, {
    kind: "cash_received",
    eventId: booking.eventId,
    bookingId: booking.id
  });
});

test("keeps the inbox item when its push fails", async () => {
  const { attendee, token } = await createNoticeFixture();
  pushSender.failingTokens.add(token);

  await runJob("deliver-push");

  assert.equal((await attendee.get("/me/notifications")).data[0].title, "Cash received");
});

test("retries a push after the sender rejects", async (context) => {
  await runJob("deliver-push");
  const { token } = await createNoticeFixture();
  const sendPushes = context.mock.method(pushSender, "sendPushes", () =>
    Promise.reject(new Error("unreachable"))
  );
  await runJob("deliver-push");
  sendPushes.mock.restore();

  await runJob("deliver-push");

  assert.equal(listPushes(token).length, 1);
});

test("drops an announcement's push that the sender could not take for an hour", async () => {
  const { event, token } = await createNoticeFixture();
  await requireData(
    staff.post(`/events/${event.id}/announcements`, { title: "Bus", body: "It leaves in 10 minutes." })
  );
  pushSender.failingTokens.add(token);
  await runJob("deliver-push");

  advanceClock({ hours: 1 });
  pushSender.failingTokens.delete(token);
  await runJob("deliver-push");

  assert.deepEqual(
    listPushes(token).map((push) => push.data.kind),
    ["cash_received"]
  );
});

test("retries only the device whose push failed", async () => {
  const { attendee, token } = await createNoticeFixture();
  const failingToken = await registerDevice(await UserClient.signIn(api.url, attendee.user.email));
  pushSender.failingTokens.add(failingToken);
  await runJob("deliver-push");
  pushSender.failingTokens.delete(failingToken);

  await runJob("deliver-push");

  assert.deepEqual([listPushes(token).length, listPushes(failingToken).length], [1, 1]);
});

test("deletes a token that the platform reports as invalid", async () => {
  const { collaborator, booking, token } = await createNoticeFixture();
  pushSender.invalidTokens.add(token);
  await runJob("deliver-push");
  pushSender.invalidTokens.delete(token);

  await collaborator.createCashPayment(booking.id, { amountCents: 10_000 });
  await runJob("deliver-push");

  assert.deepEqual(listPushes(token), []);
});

test("pushes nothing to a device that has signed out", async () => {
  const { attendee, token } = await createNoticeFixture();
  await attendee.post("/auth/logout", { refreshToken: attendee.refreshToken });

  await runJob("deliver-push");

  assert.deepEqual(listPushes(token), []);
});

test("pushes nothing of the previous user to a device that another user has registered", async () => {
  const { token } = await createNoticeFixture();
  await registerDevice(await createUser(), token);

  await runJob("deliver-push");

  assert.deepEqual(listPushes(token), []);
});

test("counts an item as unread until it is marked read", async () => {
  const { attendee } = await createNoticeFixture();
  const getUnreadCount = async () => (await attendee.get("/me/notifications/unread-count")).data.unreadCount;
  assert.equal(await getUnreadCount(), 1);

  await attendee.post("/me/notifications/read", {});

  assert.equal(await getUnreadCount(), 0);
});

test("sends a notification frame to the recipient's socket", async () => {
  const { attendee, collaborator, booking } = await createBookingFixture();
  const socket = await SocketClient.open(attendee);

  await collaborator.createCashPayment(booking.id, { amountCents: 10_000 });

  assert.equal((await socket.waitForFrame("notification")).kind, "cash_received");
});
