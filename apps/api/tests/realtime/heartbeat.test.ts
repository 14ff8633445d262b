import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";

import { CLOSE_CODE_UNAUTHENTICATED } from "@rueda/shared/schemas/realtime";

import { HEARTBEAT_INTERVAL_MS } from "../../src/realtime/startHeartbeat.ts";
import { advanceClock, api, createUser, SocketClient } from "../support/harness.ts";

const CLOSE_CODE_ABNORMAL = 1006;

/** Call before opening a socket. Returns the function that fires its heartbeat timer. */
function mockHeartbeatTimer(context) {
  context.mock.timers.enable({ apis: ["setInterval"] });
  return () => context.mock.timers.tick(HEARTBEAT_INTERVAL_MS);
}

async function createSocketFixture(context) {
  const user = await createUser();
  const fireTimer = mockHeartbeatTimer(context);
  const client = await SocketClient.open(user);

  /** Resolves once the server has received the answer to its ping. */
  async function completeHeartbeat() {
    fireTimer();
    await Promise.race([once(client.socket, "ping"), client.closeCode]);
    client.sendFrame({ type: "ping" });
    await client.waitForFrame("pong");
  }
  return { user, client, fireTimer, completeHeartbeat };
}

test("terminates a socket that has not authenticated after one interval", async (context) => {
  const fireTimer = mockHeartbeatTimer(context);
  const client = await SocketClient.openAnonymous(api.url);

  fireTimer();

  assert.equal(await client.closeCode, CLOSE_CODE_ABNORMAL);
});

test("terminates a socket that leaves a ping unanswered", async (context) => {
  const { client, fireTimer } = await createSocketFixture(context);

  fireTimer();
  fireTimer();

  assert.equal(await client.closeCode, CLOSE_CODE_ABNORMAL);
});

test("asks for re-authentication only when the token is about to expire", async (context) => {
  const { client, completeHeartbeat } = await createSocketFixture(context);

  await completeHeartbeat();
  advanceClock({ minutes: 14, seconds: 10 });
  await completeHeartbeat();

  assert.deepEqual(
    client.frames.map(({ type }) => type),
    ["ready", "pong", "token_expiring", "pong"]
  );
});

test("closes a socket that keeps an expired token after the request", async (context) => {
  const { client, fireTimer, completeHeartbeat } = await createSocketFixture(context);
  advanceClock({ minutes: 16 });
  await completeHeartbeat();

  fireTimer();

  assert.equal(await client.closeCode, CLOSE_CODE_UNAUTHENTICATED);
});

test("keeps a socket that re-authenticates after the request", async (context) => {
  const { user, client, completeHeartbeat } = await createSocketFixture(context);
  advanceClock({ minutes: 16 });
  await completeHeartbeat();

  await user.refreshTokens();
  client.sendFrame({ type: "auth", accessToken: user.accessToken });
  await client.waitForFrame("ready");
  await completeHeartbeat();

  assert.equal(client.socket.readyState, client.socket.OPEN);
});
