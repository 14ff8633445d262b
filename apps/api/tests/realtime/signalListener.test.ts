import assert from "node:assert/strict";
import { mock, test } from "node:test";

import { z } from "zod";

import { defaultDatabaseTimeouts } from "../../src/database/timeouts.ts";
import { createLogger } from "../../src/logger.ts";
import { SignalListener } from "../../src/realtime/signalListener.ts";
import { defineSignal, publishSignal } from "../../src/realtime/signals.ts";
import { startDatabaseProxy } from "../failover/startDatabaseProxy.ts";
import { api, database, waitUntil } from "../support/harness.ts";

const testSignal = defineSignal("test", z.string());

test("resumes listening after its connection goes silent", async (testContext) => {
  const proxy = await startDatabaseProxy(api.databaseUrl);
  const listener = new SignalListener({
    databaseUrl: proxy.databaseUrl,
    logger: createLogger("silent"),
    databaseTimeouts: { ...defaultDatabaseTimeouts, connectionMs: 1_500 }
  });
  const [handleSignal, handleResync] = [mock.fn(), mock.fn()];
  listener.onSignal(testSignal, handleSignal);
  listener.onResync(handleResync);
  await listener.start();
  testContext.after(() => Promise.all([listener.stop(), proxy.close()]));

  proxy.silenceConnections();
  await waitUntil(() => handleResync.mock.callCount() === 2);
  await publishSignal(database, testSignal, "after the outage");

  assert.deepEqual(await waitUntil(() => handleSignal.mock.calls[0]?.arguments), ["after the outage"]);
});
