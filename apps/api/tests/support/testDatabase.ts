import { hash, randomUUID } from "node:crypto";

import {
  createDatabaseIfMissing,
  getDevDatabaseUrl,
  hasDatabase,
  replaceDatabaseName,
  runOnServer
} from "@rueda/dev-api/databases";
import { restoreVersion1Database } from "@rueda/dev-api/releases/version1";
import { readMigrationFiles } from "drizzle-orm/migrator";

import { migrateDatabase, MIGRATIONS_DIRECTORY } from "../../src/database/migrateDatabase.ts";

const serverUrl = getDevDatabaseUrl();
const migrationHashes = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(
  (migration) => `${migration.folderMillis}:${migration.hash}`
);
const templateName = `rueda_template_${hash("sha256", migrationHashes.join()).slice(0, 12)}`;

export function generateDatabaseName(): string {
  return `rueda_test_${randomUUID().replaceAll("-", "")}`;
}

/** Returns the URL of a new database with the contents of a version 1 installation. The caller drops it. */
export async function createVersion1Database(): Promise<string> {
  const databaseUrl = replaceDatabaseName(serverUrl, generateDatabaseName());
  await createDatabaseIfMissing(databaseUrl);
  await restoreVersion1Database(databaseUrl);
  return databaseUrl;
}

/** Returns the URL of a new, migrated, empty database. The caller drops it. */
export async function createTestDatabase(): Promise<string> {
  const databaseName = generateDatabaseName();
  const databaseUrl = replaceDatabaseName(serverUrl, databaseName);

  await runOnServer(serverUrl, async (client) => {
    await client.query("select pg_advisory_lock(hashtext($1))", [templateName]);
    if (!(await hasDatabase(client, templateName))) {
      // The template gets its name only once it is complete.
      await client.query(`create database ${databaseName}`);
      await migrateDatabase(databaseUrl);
      await client.query(`alter database ${databaseName} rename to ${templateName}`);
    }
    await client.query(`create database ${databaseName} template ${templateName}`);
  });
  return databaseUrl;
}
