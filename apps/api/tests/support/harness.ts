// Importing this module gives the test file its own API, database and fixtures. The audit runs last.
import assert from "node:assert/strict";
import { after, beforeEach } from "node:test";
import { setTimeout } from "node:timers/promises";

import { startDevApi } from "@rueda/dev-api/startDevApi";
import { add } from "date-fns/add";

import { auditDatabase } from "../../src/audit/auditDatabase.ts";
import { createFixtures } from "./fixtures.ts";
import { startTestApi } from "./startTestApi.ts";

export { requireData } from "@rueda/dev-api/client/ApiClient";
export { SocketClient } from "@rueda/dev-api/client/SocketClient";

/** Every test starts at 12:00 in Madrid on this day. */
export const START_TIME = "2027-01-15T11:00:00.000Z";

const WAIT_TIMEOUT_MS = 20_000;

export const api = await startTestApi();
export const { fakes } = api;
export const { database } = api.dependencies;

fakes.clock.setTime(START_TIME);
beforeEach(() => fakes.clock.setTime(START_TIME));
after(async () => {
  const violations = await auditDatabase(database).finally(api.close);
  assert.deepEqual(violations, []);
});

export const {
  anonymous,
  staff,
  runJob,
  createUser,
  createEventFixture,
  createBookingFixture,
  createConfirmedAttendee,
  startEvent,
  cancelBooking,
  getEvent
} = await createFixtures(api.url);

export function advanceClock(duration) {
  fakes.clock.setTime(add(fakes.clock.now(), duration));
}

/** Another API instance on the same database and fakes, with its own pool and sockets, until the test ends. */
export async function startSecondApi(testContext, serviceOverrides = {}) {
  const secondApi = await startDevApi({ databaseUrl: api.databaseUrl, fakes, serviceOverrides });
  testContext.after(() => secondApi.close());
  return secondApi;
}

export function runConcurrently(count, operation) {
  return Promise.all(Array.from({ length: count }, (_, index) => operation(index)));
}

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil(getValue) {
  const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
  for (;;) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(20, undefined, { signal });
  }
}
