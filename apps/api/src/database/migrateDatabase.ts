import path from "node:path";

import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";

export const MIGRATIONS_DIRECTORY = path.join(import.meta.dirname, "../../migrations");

/** Safe under concurrent starts: the advisory lock is held until the connection closes. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('rueda:migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    await client.end();
  }
}
