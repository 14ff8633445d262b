import assert from "node:assert/strict";
import { test } from "node:test";

import { UserClient } from "@rueda/dev-api/client/UserClient";
import { sql } from "drizzle-orm";
import { noop } from "es-toolkit";

import { openDatabase, runTransaction } from "../../src/database/connection.ts";
import { defaultDatabaseTimeouts } from "../../src/database/timeouts.ts";
import { openJobQueue } from "../../src/jobs/jobQueue.ts";
import { createLogger } from "../../src/logger.ts";
import { api, createBookingFixture, database, startSecondApi, waitUntil } from "../support/harness.ts";
import { startDatabaseProxy } from "./startDatabaseProxy.ts";

const logger = createLogger("silent");

const SHOW_TIMEOUTS = `select current_setting('lock_timeout') as lock,
  current_setting('idle_in_transaction_session_timeout') as idle, current_setting('statement_timeout') as statement`;
const expectedTimeouts = [{ lock: "5s", idle: "15s", statement: "20s" }];

async function openProxiedDatabase(testContext, timeouts) {
  const proxy = await startDatabaseProxy(api.databaseUrl);
  const proxiedDatabase = openDatabase(proxy.databaseUrl, logger, {
    ...defaultDatabaseTimeouts,
    ...timeouts
  });
  testContext.after(proxy.close);
  return { proxy, proxiedDatabase };
}

/** Resolves, once the row is locked, with the function that ends the transaction. */
async function lockBookingRow(lockingDatabase, bookingId) {
  const lockAcquisition = Promise.withResolvers();
  const lockRelease = Promise.withResolvers();
  runTransaction(lockingDatabase, async (transaction) => {
    await transaction.execute(sql`select from bookings where id = ${bookingId} for update`);
    lockAcquisition.resolve(lockRelease.resolve);
    await lockRelease.promise;
  }).catch(noop);
  return lockAcquisition.promise;
}

test("sets the timeouts on the request pool", async () => {
  assert.deepEqual((await database.execute(SHOW_TIMEOUTS)).rows, expectedTimeouts);
});

test("sets the timeouts on the job queue's pool", async () => {
  assert.deepEqual(
    (await api.dependencies.jobQueue.getDb().executeSql(SHOW_TIMEOUTS)).rows,
    expectedTimeouts
  );
});

test("answers SERVER_BUSY and logs the cause while a row stays locked", async (testContext) => {
  const { booking, collaborator } = await createBookingFixture();
  const logLines = [];
  const { url } = await startSecondApi(testContext, {
    databaseTimeouts: { ...defaultDatabaseTimeouts, lockMs: 200 },
    logger: createLogger("warn", { write: (line) => logLines.push(line) })
  });
  const client = await UserClient.signIn(url, collaborator.user.email);
  testContext.after(await lockBookingRow(database, booking.id));

  const response = await client.createCashPayment(booking.id, { amountCents: 1_000 });

  assert.equal(response.error.code, "SERVER_BUSY");
  assert.match(logLines.join(), /lock timeout/);
});

test("accepts a payment after a process vanished while it held the booking's lock", async (testContext) => {
  const { booking, collaborator } = await createBookingFixture();
  const { proxy, proxiedDatabase } = await openProxiedDatabase(testContext, { idleInTransactionMs: 1_000 });
  testContext.after(await lockBookingRow(proxiedDatabase, booking.id));
  proxy.silenceConnections();

  const response = await collaborator.createCashPayment(booking.id, { amountCents: 1_000 });

  assert.equal(response.status, 200);
});

test("replaces a connection that goes silent during a transaction", async (testContext) => {
  const { proxy, proxiedDatabase } = await openProxiedDatabase(testContext, { queryMs: 1_500 });
  const selectOne = () => runTransaction(proxiedDatabase, (transaction) => transaction.execute("select 1"));
  await selectOne();
  proxy.silenceConnections();

  await assert.rejects(selectOne);

  assert.equal((await selectOne()).rowCount, 1);
  assert.equal(proxiedDatabase.$client.totalCount, 1);
});

test("fails a job queue query whose connection goes silent", async (testContext) => {
  const proxy = await startDatabaseProxy(api.databaseUrl);
  const databaseTimeouts = { ...defaultDatabaseTimeouts, queryMs: 2_000 };
  const jobQueue = await openJobQueue({ databaseUrl: proxy.databaseUrl, logger, databaseTimeouts }, []);
  testContext.after(async () => {
    proxy.close();
    await jobQueue.stop();
  });
  proxy.silenceConnections();

  await assert.rejects(jobQueue.getQueues(), /Query read timeout/);
});

test("GET /ready fails on a silent connection, and succeeds again without a restart", async (testContext) => {
  const proxy = await startDatabaseProxy(api.databaseUrl);
  testContext.after(proxy.close);
  const { url } = await startSecondApi(testContext, {
    databaseUrl: proxy.databaseUrl,
    databaseTimeouts: { ...defaultDatabaseTimeouts, queryMs: 1_500 },
    logger
  });
  const isReady = async () => (await fetch(`${url}/ready`)).ok;
  await waitUntil(isReady);
  proxy.silenceConnections();

  assert.equal(await isReady(), false);
  await waitUntil(isReady);
});
