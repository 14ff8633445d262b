import pLimit from "p-limit";
import type { Job, JobResult } from "pg-boss";

import type { Dependencies } from "../dependencies.ts";
import { jobDefinitions } from "./jobDefinitions.ts";
import type { JobDefinition } from "./jobQueue.ts";

const scheduledWorkerOptions = { pollingIntervalSeconds: 10 };
// Without `burstWhenBatchFull`, a worker waits for the polling interval after each batch of a backlog.
const payloadWorkerOptions = { pollingIntervalSeconds: 1, batchSize: 25, burstWhenBatchFull: true };
/** High enough that a batch ends within `expireInSeconds` even when every delivery times out. */
const BATCH_CONCURRENCY = 4;

async function runJob(
  dependencies: Dependencies,
  definition: JobDefinition,
  { id, data }: Job<object>
): Promise<JobResult> {
  try {
    await definition.run(dependencies, data);
    return { id, status: "completed" };
  } catch (error) {
    dependencies.logger.error({ err: error, job: definition.name }, "job failed");
    return { id, status: "failed" };
  }
}

export async function startWorkers(dependencies: Dependencies): Promise<void> {
  for (const definition of jobDefinitions) {
    const options = definition.cron ? scheduledWorkerOptions : payloadWorkerOptions;
    await dependencies.jobQueue.work(
      definition.name,
      { ...options, perJobResults: true },
      (batch: Job<object>[]) =>
        pLimit(BATCH_CONCURRENCY).map(batch, (job) => runJob(dependencies, definition, job))
    );
  }
}

/** pg-boss enqueues each occurrence once, however many processes call this. */
export async function scheduleJobs({ jobQueue }: Dependencies): Promise<void> {
  for (const { name, cron } of jobDefinitions) {
    if (cron) await jobQueue.schedule(name, cron);
  }
}
