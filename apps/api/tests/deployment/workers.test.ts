import assert from "node:assert/strict";
import { test } from "node:test";

import { range } from "es-toolkit";

import { enqueueJobs } from "../../src/jobs/enqueueJobs.ts";
import { startWorkers } from "../../src/jobs/workers.ts";
import { createLogger } from "../../src/logger.ts";
import { deliverEmailJob } from "../../src/modules/bookingDocuments/index.ts";
import { EmailRefusedError } from "../../src/ports/mailer.ts";
import { api, database, fakes, staff, waitUntil } from "../support/harness.ts";

test("workers deliver each e-mail of a backlog once", async () => {
  const titles = range(200).map(String);
  const payloads = titles.map((title) => ({ userId: staff.id, title, body: "Hola" }));
  await enqueueJobs(database, api.dependencies.jobQueue, deliverEmailJob, payloads);

  await startWorkers(api.dependencies);

  await waitUntil(() => fakes.mailer.emails.length >= titles.length);
  assert.deepEqual(fakes.mailer.emails.map(({ subject }) => subject).sort(), titles.sort());
});

test("workers schedule a retry for only the failed job of a batch", async (context) => {
  context.mock.method(fakes.mailer, "sendEmail", async ({ subject }) => assert.notEqual(subject, "refused"));
  const payloads = ["refused", "accepted"].map((title) => ({ userId: staff.id, title, body: "Mixed batch" }));
  await enqueueJobs(database, api.dependencies.jobQueue, deliverEmailJob, payloads);

  await startWorkers({ ...api.dependencies, logger: createLogger("silent") });

  const states = await waitUntil(async () => {
    const { rows } = await database.execute(`
      select state from pgboss.job
      where data->>'body' = 'Mixed batch' and state in ('completed', 'retry') order by data->>'title'`);
    return rows.length === payloads.length && rows.map(({ state }) => state);
  });
  assert.deepEqual(states, ["completed", "retry"]);
});

test("completes an e-mail job that the server refuses permanently", async (context) => {
  context.mock.method(fakes.mailer, "sendEmail", () => Promise.reject(new EmailRefusedError()));
  const dependencies = { ...api.dependencies, logger: createLogger("silent") };

  await assert.doesNotReject(
    deliverEmailJob.run(dependencies, { userId: staff.id, title: "Hola", body: "Hola" })
  );
});

test("logs the message of a job queue error that is a plain object", () => {
  const logLines = [];
  const logger = createLogger("warn", { write: (line) => logLines.push(JSON.parse(line)) });

  logger.warn({
    err: { message: "Connection terminated (Queue: deliver-push)", client: { password: "secret" } }
  });

  assert.deepEqual(logLines[0].err, { message: "Connection terminated (Queue: deliver-push)" });
});
