import assert from "node:assert/strict";
import { test } from "node:test";

import { range } from "es-toolkit";

import { enqueueJobs } from "../../src/jobs/jobQueue.ts";
import { startWorkers } from "../../src/jobs/workers.ts";
import { createLogger } from "../../src/logger.ts";
import { deliverEmailJob } from "../../src/modules/notifications/index.ts";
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
