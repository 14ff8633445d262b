import type { Dependencies } from "../dependencies.ts";
import { jobDefinitions } from "./jobDefinitions.ts";
import type { JobDefinition } from "./jobQueue.ts";

const scheduledWorkerOptions = { pollingIntervalSeconds: 10 };
// Without `burstWhenBatchFull`, a worker waits for the polling interval after each job of a backlog.
const payloadWorkerOptions = { pollingIntervalSeconds: 1, localConcurrency: 3, burstWhenBatchFull: true };

async function runJob(dependencies: Dependencies, job: JobDefinition, payload: object): Promise<void> {
  try {
    await job.run(dependencies, payload);
  } catch (error) {
    dependencies.logger.error({ err: error, job: job.name }, "job failed");
    throw error;
  }
}

export async function startWorkers(dependencies: Dependencies): Promise<void> {
  for (const job of jobDefinitions) {
    const options = job.cron ? scheduledWorkerOptions : payloadWorkerOptions;
    await dependencies.jobQueue.work<object>(job.name, options, async (batch) => {
      for (const { data } of batch) await runJob(dependencies, job, data);
    });
  }
}

/** pg-boss enqueues each occurrence once, however many processes call this. */
export async function scheduleJobs({ jobQueue }: Dependencies): Promise<void> {
  for (const { name, cron } of jobDefinitions) {
    if (cron) await jobQueue.schedule(name, cron);
  }
}
