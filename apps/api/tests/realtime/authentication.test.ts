import assert from "node:assert/strict";
import { test } from "node:test";

import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";
import { CLOSE_CODE_UNAUTHENTICATED } from "@rueda/shared/schemas/realtime";

import { ChatClient, createChatFixture } from "../chat/chatFixtures.ts";
import {
  advanceClock,
  anonymous,
  api,
  createUser,
  fakes,
  requireData,
  runJob,
  SocketClient,
  staff,
  startSecondApi
} from "../support/harness.ts";

async function assertRefused(client, expectedCode) {
  assert.equal(await client.closeCode, CLOSE_CODE_UNAUTHENTICATED);
  assert.equal(client.frames.at(-1).code, expectedCode);
}

test("closes a socket whose first frame is not auth", async () => {
  const client = await SocketClient.openAnonymous(api.url);

  client.sendFrame({ type: "ping" });

  await assertRefused(client, "UNAUTHENTICATED");
});

test("closes a socket that presents an invalid token", async () => {
  const client = await SocketClient.openAnonymous(api.url);

  client.sendFrame({ type: "auth", accessToken: "invalid" });

  await assertRefused(client, "UNAUTHENTICATED");
});

test("closes a socket that presents an expired token", async () => {
  const { accessToken } = await createUser();
  const client = await SocketClient.openAnonymous(api.url);
  advanceClock({ hours: 1 });

  client.sendFrame({ type: "auth", accessToken });

  await assertRefused(client, "TOKEN_EXPIRED");
});

test("handles a subscribe that is sent before ready arrives", async () => {
  const { sender, channel } = await createChatFixture();
  const client = await SocketClient.openAnonymous(api.url);

  client.sendFrame({ type: "auth", accessToken: sender.attendee.accessToken });

  assert.deepEqual(await client.subscribe(channel), { type: "subscribed", channel, revision: 0 });
});

test("keeps subscriptions through re-authentication", async () => {
  const { sender, recipient } = await createChatFixture();
  advanceClock({ minutes: 10 });
  await recipient.attendee.refreshTokens();

  recipient.chat.socket.sendFrame({ type: "auth", accessToken: recipient.attendee.accessToken });
  await recipient.chat.socket.waitForFrame("ready");
  const message = await sender.chat.sendMessage({ text: "Salut" });

  assert.deepEqual(await recipient.chat.waitForMessage(message.id), message);
});

test("closes a socket that re-authenticates as another user", async () => {
  const client = await SocketClient.open(await createUser());

  client.sendFrame({ type: "auth", accessToken: (await createUser()).accessToken });

  await assertRefused(client, "UNAUTHENTICATED");
});

test("ends a demoted staff member's admin subscription on another process", async (context) => {
  const { sender } = await createChatFixture();
  const colleague = await createUser({ role: "staff" });
  const chat = await ChatClient.subscribe(
    colleague,
    sender.adminChannel,
    (await startSecondApi(context)).url
  );

  await requireData(staff.put(`/users/${colleague.id}/role`, { role: "attendee" }));
  await sender.chat.sendMessage({ channel: sender.adminChannel, text: "Bonjour" });

  assert.equal((await chat.socket.waitForFrame("unsubscribed", "message")).type, "unsubscribed");
});

test("applies a promotion to an open socket", async () => {
  const { sender, recipient } = await createChatFixture();

  await requireData(staff.put(`/users/${recipient.id}/role`, { role: "staff" }));
  // Signals are handled in commit order, so this message follows the role change.
  await sender.chat.sendMessage({ text: "Salut" });

  assert.equal((await recipient.chat.socket.subscribe(sender.adminChannel)).type, "subscribed");
});

test("closes an open socket on a password reset", async () => {
  const user = await createUser();
  const { email } = user.user;
  const client = await SocketClient.open(user);
  await requireData(anonymous.post("/auth/password-reset/request", { email }));
  await runJob("deliver-email");
  const [code] = fakes.mailer.emails.findLast(({ to }) => to === email).text.match(/\d{6}/);

  await requireData(
    anonymous.post("/auth/password-reset/confirmation", { email, code, password: "another password" })
  );

  assert.equal(await client.closeCode, CLOSE_CODE_UNAUTHENTICATED);
});

test("closes an open socket on another process on account deletion", async (context) => {
  const user = await createUser();
  const client = await SocketClient.open(user, (await startSecondApi(context)).url);

  await requireData(user.delete("/me", { password: TEST_PASSWORD }));

  assert.equal(await client.closeCode, CLOSE_CODE_UNAUTHENTICATED);
});

test("closes an open socket on sign-out", async () => {
  const user = await createUser();
  const client = await SocketClient.open(user);

  await requireData(user.post("/auth/logout", { refreshToken: user.refreshToken }));

  assert.equal(await client.closeCode, CLOSE_CODE_UNAUTHENTICATED);
});
