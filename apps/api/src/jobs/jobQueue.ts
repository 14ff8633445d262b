import { PgBoss } from "pg-boss";

import { buildPoolConfig, defaultDatabaseTimeouts } from "../database/timeouts.ts";
import type { Dependencies, Services } from "../dependencies.ts";
import { RETRY_DELAY_SECONDS } from "./enqueueJobs.ts";

export type JobQueue = PgBoss;

/** A job runs on its `cron` schedule or, without one, once per enqueued payload. It must be idempotent. */
export interface JobDefinition<Payload extends object = object> {
  name: string;
  cron?: string;
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

const RETRY_LIMIT = 8;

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
