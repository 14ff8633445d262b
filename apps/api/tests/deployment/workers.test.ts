import assert from "node:assert/strict";
import { test } from "node:test";

import { range } from "es-toolkit";

import { enqueueJobs } from "../../src/jobs/jobQueue.ts";
import { startWorkers } from "../../src/jobs/workers.ts";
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
