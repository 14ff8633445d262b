import { hash } from "node:crypto";

import { PgBoss } from "pg-boss";

import type { Database, Transaction } from "../database/connection.ts";
import { buildPoolConfig, defaultDatabaseTimeouts } from "../database/timeouts.ts";
import type { Dependencies, Services } from "../dependencies.ts";

export type JobQueue = PgBoss;

/** A job runs on its `cron` schedule or, without one, once per enqueued payload. It must be idempotent. */
export interface JobDefinition<Payload extends object = object> {
  name: string;
  cron?: string;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

const RETRY_LIMIT = 8;
export const RETRY_DELAY_SECONDS = 30;

// Payloads hold personal text, so finished jobs are deleted soon.
const commonOptions = { deleteAfterSeconds: 3_600, expireInSeconds: 300 };
const scheduledQueueOptions = { ...commonOptions, policy: "stately", retryLimit: 0 };
const payloadQueueOptions = {
  ...commonOptions,
  // In the shared table, a queue that was empty at the last ANALYZE is scanned whole for every batch.
  partition: true,
  retryLimit: RETRY_LIMIT,
  retryDelay: RETRY_DELAY_SECONDS,
  retryBackoff: true
};

export async function openJobQueue(
  { databaseUrl, logger, databaseTimeouts = defaultDatabaseTimeouts }: Services,
  jobs: JobDefinition[]
): Promise<JobQueue> {
  const poolConfig = {
    ...buildPoolConfig(databaseUrl, databaseTimeouts),
    query_timeout: databaseTimeouts.queryMs,
    max: 2
  };
  const jobQueue = new PgBoss({ ...poolConfig, maintenanceIntervalSeconds: 3_600 });
  jobQueue.on("error", (error) => logger.warn({ err: error }, "job queue error"));
  await jobQueue.start();
  for (const job of jobs) {
    await jobQueue.createQueue(job.name, job.cron ? scheduledQueueOptions : payloadQueueOptions);
  }
  return jobQueue;
}

/**
 * Enqueues one job per payload. The jobs commit or roll back with `executor`. A module that cannot import
 * the definition, which is in a higher tier, passes its name.
 */
export async function enqueueJobs<Payload extends object>(
  executor: Database | Transaction,
  jobQueue: JobQueue,
  job: JobDefinition<Payload> | Pick<JobDefinition, "name">,
  payloads: Payload[]
): Promise<void> {
  if (payloads.length === 0) return;
  const jobs = payloads.map((data) => ({ data }));
  // Every booking and payment runs this 3 KB statement. With a name, it is planned once per connection.
  const executeSql = (text: string, values?: unknown[]) =>
    executor.$client.query({ name: hash("sha256", text, "base64url"), text, values });
  await jobQueue.insert(job.name, jobs, { db: { executeSql } });
}
