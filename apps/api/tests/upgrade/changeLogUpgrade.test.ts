import assert from "node:assert/strict";
import { cp, mkdtempDisposable, readFile, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, test } from "node:test";

import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";

import { auditDatabase } from "../../src/audit/auditDatabase.ts";
import { MIGRATIONS_DIRECTORY } from "../../src/database/migrateDatabase.ts";
import { startApiOnDatabase } from "../support/startTestApi.ts";
import { createVersion1Database } from "../support/testDatabase.ts";

async function applyFirstMigrations(database, migrationCount) {
  await using directory = await mkdtempDisposable(path.join(tmpdir(), "rueda-migrations-"));
  await cp(MIGRATIONS_DIRECTORY, directory.path, { recursive: true });
  const journalPath = path.join(directory.path, "meta/_journal.json");
  const { entries } = JSON.parse(await readFile(journalPath, "utf8"));
  await writeFile(journalPath, JSON.stringify({ entries: entries.slice(0, migrationCount) }));
  await migrate(database, { migrationsFolder: directory.path });
}

test("upgrades a database whose change log has rows with tag names", async () => {
  const databaseUrl = await createVersion1Database();
  const database = drizzle(databaseUrl);
  await applyFirstMigrations(database, 2);
  await database.execute("insert into resource_changes (audience, tag) values ('staff', 'Booking')");
  await database.$client.end();

  const api = await startApiOnDatabase(databaseUrl);
  after(api.close);

  assert.deepEqual(await auditDatabase(api.dependencies.database), []);
});
