import { openDatabase } from "./database/connection.ts";
import { migrateDatabase } from "./database/migrateDatabase.ts";
import type { Dependencies, Services } from "./dependencies.ts";
import { jobDefinitions } from "./jobs/jobDefinitions.ts";
import { openJobQueue } from "./jobs/jobQueue.ts";
import { openWorker } from "./worker/openWorker.ts";

/** Applies pending migrations, then opens the connection pool and the job queue. */
export async function openDependencies(services: Services): Promise<Dependencies> {
  await migrateDatabase(services.databaseUrl);
  const database = openDatabase(services.databaseUrl, services.logger, services.databaseTimeouts);
  const jobQueue = await openJobQueue(services, jobDefinitions);
  return { ...services, database, jobQueue, worker: openWorker() };
}

export async function closeDependencies({ database, jobQueue, worker }: Dependencies): Promise<void> {
  await jobQueue.stop();
  worker.stopProcess();
  await database.$client.end();
}
