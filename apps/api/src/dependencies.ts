import type { Logger } from "pino";

import type { Settings } from "./config.ts";
import { openDatabase, type Database } from "./database/connection.ts";
import { migrateDatabase } from "./database/migrateDatabase.ts";
import { jobDefinitions } from "./jobs/jobDefinitions.ts";
import { openJobQueue, type JobQueue } from "./jobs/jobQueue.ts";
import type { Clock } from "./ports/clock.ts";
import type { Mailer } from "./ports/mailer.ts";
import type { PaymentGateway } from "./ports/paymentGateway.ts";
import type { PushSender } from "./ports/pushSender.ts";
import type { Translator } from "./ports/translator.ts";

/** What an entry point supplies. An adapter is null where the operator has not configured it. */
export interface Services {
  databaseUrl: string;
  settings: Settings;
  logger: Logger;
  clock: Clock;
  mailer: Mailer | null;
  paymentGateway: PaymentGateway | null;
  pushSender: PushSender | null;
  translator: Translator | null;
}

export interface Dependencies extends Services {
  database: Database;
  jobQueue: JobQueue;
}

/** Applies pending migrations, then opens the connection pool and the job queue. */
export async function openDependencies(services: Services): Promise<Dependencies> {
  await migrateDatabase(services.databaseUrl);
  const database = openDatabase(services.databaseUrl, services.logger);
  const jobQueue = await openJobQueue(services.databaseUrl, services.logger, jobDefinitions);
  return { ...services, database, jobQueue };
}

export async function closeDependencies({ database, jobQueue }: Dependencies): Promise<void> {
  await jobQueue.stop();
  await database.$client.end();
}
