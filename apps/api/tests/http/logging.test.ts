import assert from "node:assert/strict";
import { test } from "node:test";

import { UserClient } from "@rueda/dev-api/client/UserClient";
import { TEST_PASSWORD } from "@rueda/dev-api/testLogins";

import { createLogger } from "../../src/logger.ts";
import {
  createBookingFixture,
  database,
  SocketClient,
  staff,
  startEvent,
  startSecondApi
} from "../support/harness.ts";

const coordinates = { lat: 36.527061, lng: -6.288596 };

/** Signs `user` in to an API that logs at the lowest level, and returns a function that reads the log. */
async function signInWithLog(testContext, { user }) {
  const lines = [];
  const { url } = await startSecondApi(testContext, {
    logger: createLogger("trace", { write: (line) => lines.push(line) })
  });
  return { client: await UserClient.signIn(url, user.email), readLog: () => lines.join("") };
}

function assertNotLogged(log, values) {
  assert.match(log, /request completed/);
  assert.deepEqual(
    values.filter((value) => log.includes(value)),
    []
  );
}

async function shareLocation(testContext) {
  const { attendee, event } = await createBookingFixture({ paidCents: 100 });
  await startEvent(event);
  const { client, readLog } = await signInWithLog(testContext, attendee);
  await client.put(`/events/${event.id}/location-share`, { enabled: true, ...coordinates });
  return readLog();
}

test("logs the method and route pattern of a request", async (testContext) => {
  const { client, readLog } = await signInWithLog(testContext, staff);

  await client.get(`/users/${client.id}`);

  assert.match(readLog(), /"method":"GET","route":"\/users\/:id"/);
});

test("logs no password or token", async (testContext) => {
  const { client, readLog } = await signInWithLog(testContext, staff);

  await SocketClient.open(client);
  await client.put("/me/push-token", { token: "device-push-token", platform: "ios" });

  assertNotLogged(readLog(), [TEST_PASSWORD, client.accessToken, client.refreshToken, "device-push-token"]);
});

test("logs no search text, even from a refused request", async (testContext) => {
  const { client, readLog } = await signInWithLog(testContext, staff);

  for (const path of ["/users", "/unknown", "/users/%E0%A4%A"]) await client.get(`${path}?query=Marrero`);

  assertNotLogged(readLog(), ["Marrero"]);
});

test("logs no coordinates", async (testContext) => {
  assertNotLogged(await shareLocation(testContext), Object.values(coordinates));
});

test("logs a failed query without its parameters or its row", async (testContext) => {
  await database.execute("alter table location_shares add constraint refuse_writes check (false) not valid");
  testContext.after(() => database.execute("alter table location_shares drop constraint refuse_writes"));

  const log = await shareLocation(testContext);

  assert.match(log, /violates check constraint/);
  assertNotLogged(log, Object.values(coordinates));
});
