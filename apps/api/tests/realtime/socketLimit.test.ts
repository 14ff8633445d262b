import assert from "node:assert/strict";
import { test } from "node:test";

import {
  CLOSE_CODE_TOO_MANY_SOCKETS,
  MAX_SOCKETS_PER_ACCOUNT
} from "../../src/realtime/connectionRegistry.ts";
import { api, createUser, runConcurrently, SocketClient } from "../support/harness.ts";

function openSockets(user, socketCount) {
  return runConcurrently(socketCount, async () => {
    const client = await SocketClient.openAnonymous(api.url);
    client.sendFrame({ type: "auth", accessToken: user.accessToken });
    await client.waitForFrame("ready");
  });
}

test("an account keeps a limited number of sockets", async () => {
  const user = await createUser();

  await openSockets(user, 5 * MAX_SOCKETS_PER_ACCOUNT);

  assert.equal(api.app.realtime.connections.byUserId.get(user.id).size, MAX_SOCKETS_PER_ACCOUNT);
});

test("a socket over the limit replaces the account's oldest", async () => {
  const user = await createUser();
  const oldest = await SocketClient.open(user);

  await openSockets(user, MAX_SOCKETS_PER_ACCOUNT);

  assert.equal(await oldest.closeCode, CLOSE_CODE_TOO_MANY_SOCKETS);
});
