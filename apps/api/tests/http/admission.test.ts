import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request as sendHttpRequest } from "node:http";
import { test } from "node:test";

import { once as callOnce, range } from "es-toolkit";

import {
  api,
  createBookingFixture,
  createUser,
  database,
  requireData,
  staff,
  waitUntil
} from "../support/harness.ts";
import { isLockAwaited } from "../support/isLockAwaited.ts";

const pool = database.$client;

/** Takes every connection and leaves one query waiting. Returns the function that frees the pool. */
async function saturatePool(testContext) {
  const clients = await Promise.all(range(pool.options.max).map(() => pool.connect()));
  void pool.query("select");
  const freePool = callOnce(() => clients.forEach((client) => client.release()));
  testContext.after(freePool);
  return freePool;
}

test("answers 503 with Retry-After when a request cannot start in time", async (testContext) => {
  await saturatePool(testContext);

  const response = await staff.fetchResponse("GET", "/events");

  assert.deepEqual(
    [response.status, (await response.json()).error.code, response.headers.get("retry-after")],
    [503, "SERVER_BUSY", "3"]
  );
});

test("starts a scan while earlier requests are still waiting", async (testContext) => {
  const { event, booking } = await createBookingFixture({ paidCents: 100 });
  const freePool = await saturatePool(testContext);
  const listResponse = staff.get("/events");
  await once(api.app.server, "request");

  const scanResponse = staff.post(`/events/${event.id}/scans`, {
    id: randomUUID(),
    qrToken: booking.qrToken
  });
  await waitUntil(() => pool.waitingCount === 2);
  freePool();

  assert.deepEqual([(await scanResponse).status, (await listResponse).status], [200, 200]);
});

test("skips a waiting request whose client has disconnected", async (testContext) => {
  const [user, other] = [await createUser(), await createUser()];
  const freePool = await saturatePool(testContext);
  const headers = { authorization: `Bearer ${user.accessToken}` };
  const request = sendHttpRequest(`${api.url}/me/blocks/${other.id}`, { method: "PUT", headers }).end();
  const [{ socket }, response] = await once(api.app.server, "request");

  request.destroy();
  await Promise.all([once(request, "error"), once(socket, "close")]);
  freePool();
  await waitUntil(() => response.writableEnded);

  assert.deepEqual([response.statusCode, await requireData(user.get("/me/blocks"))], [503, []]);
});

test("starts other requests while a scan waits for a lock", async (testContext) => {
  const { event, booking } = await createBookingFixture({ paidCents: 100 });
  const client = await pool.connect();
  testContext.after(() => client.release());
  await client.query(`begin; select from bookings where id = '${booking.id}' for update`);
  const scan = { id: randomUUID(), qrToken: booking.qrToken };
  const scanResponse = staff.post(`/events/${event.id}/scans`, scan);
  await waitUntil(() => isLockAwaited(database));

  const listResponse = await staff.get("/events");
  await client.query("commit");

  assert.deepEqual([listResponse.status, (await scanResponse).status], [200, 200]);
});
