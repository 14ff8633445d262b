import { createNotFoundError } from "@rueda/api/appError";
import type { Dependencies } from "@rueda/api/dependencies";
import { jobDefinitions } from "@rueda/api/jobs/jobDefinitions";
import type { JobDefinition } from "@rueda/api/jobs/jobQueue";

/** Gives each enqueued payload one attempt, without waiting for its retry delay. */
async function drainQueue(dependencies: Dependencies, job: JobDefinition): Promise<void> {
  const { jobQueue } = dependencies;
  for (const { id, data } of await jobQueue.fetch<object>(job.name, {
    batchSize: 10_000,
    ignoreStartAfter: true
  })) {
    try {
      await job.run(dependencies, data);
      await jobQueue.complete(job.name, id);
    } catch (error) {
      await jobQueue.fail(job.name, id, { message: String(error) });
    }
  }
}

/** Runs a scheduled job now, then everything that is enqueued. For any other job name, only the latter. */
export async function runJobToCompletion(dependencies: Dependencies, name: string): Promise<void> {
  const job = jobDefinitions.find((definition) => definition.name === name);
  if (!job) throw createNotFoundError("job", name);
  if (job.cron) await job.run(dependencies, {});

  for (const definition of jobDefinitions) {
    if (!definition.cron) await drainQueue(dependencies, definition);
  }
}
