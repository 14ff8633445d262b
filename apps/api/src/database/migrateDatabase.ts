import path from "node:path";

import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";

import { migrateWithChangeTriggers } from "../modules/changes/index.ts";
import { PgBoss } from "pg-boss";

export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "../../migrations");

async function migrateJobQueue(client: pg.Client): Promise<void> {
  const db = { executeSql: (text: string, values?: unknown[]) => client.query(text, values) };
  const jobQueue = new PgBoss({ db, supervise: false, schedule: false });
  await jobQueue.start();
  await jobQueue.stop();
}

/**
 * Uses its own connection, which has no timeouts. Safe under concurrent starts: the advisory lock is held
 * until that connection closes.
 */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('rueda:migrations'))");
    await migrateWithChangeTriggers(client, () =>
      migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY })
    );
    await migrateJobQueue(client);
  } finally {
    await client.end();
  }
}
