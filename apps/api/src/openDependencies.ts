import { openDatabase } from "./database/connection.ts";
import { migrateDatabase } from "./database/migrateDatabase.ts";
import type { Dependencies, Services } from "./dependencies.ts";
import { jobDefinitions } from "./jobs/jobDefinitions.ts";
import { openJobQueue } from "./jobs/jobQueue.ts";

/** Applies pending migrations, then opens the connection pool and the job queue. */
export async function openDependencies(services: Services): Promise<Dependencies> {
  await migrateDatabase(services.databaseUrl);
  const database = openDatabase(services.databaseUrl, services.logger, services.databaseTimeouts);
  const jobQueue = await openJobQueue(services, jobDefinitions);
  return { ...services, database, jobQueue };
}

export async function closeDependencies({ database, jobQueue }: Dependencies): Promise<void> {
  await jobQueue.stop();
  await database.$client.end();
}
