import assert from "node:assert/strict";
import { test } from "node:test";

import { ApiClient, requireData } from "@rueda/dev-api/client/ApiClient";
import { getDevDatabaseUrl, replaceDatabaseName } from "@rueda/dev-api/databases";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { range } from "es-toolkit";

import { MIGRATIONS_DIRECTORY } from "../../src/database/migrateDatabase.ts";
import { jobDefinitions } from "../../src/jobs/jobDefinitions.ts";
import { scheduleJobs } from "../../src/jobs/workers.ts";
import { createLogger } from "../../src/logger.ts";
import { closeDependencies, openDependencies } from "../../src/openDependencies.ts";
import { createEmptyDatabase } from "../support/createEmptyDatabase.ts";
import { requiredEnvironment, runEntryPoint, startServerProcess } from "../support/productionProcess.ts";

const missingDatabaseUrl = replaceDatabaseName(getDevDatabaseUrl(), "rueda_test_missing");

function runServer(overrides) {
  return runEntryPoint("server.ts", {
    environment: { ...requiredEnvironment, DATABASE_URL: missingDatabaseUrl, ...overrides }
  });
}

test("exits with the name of a missing variable and no stack trace", async () => {
  const result = await runServer({ TOKEN_SECRET: "" });

  assert.deepEqual(result, { exitCode: 1, stdout: "", stderr: "TOKEN_SECRET: is required\n" });
});

test("exits with one line when the database does not exist", async () => {
  const { exitCode, stderr } = await runServer();

  assert.equal(exitCode, 1);
  assert.match(stderr, /^DATABASE_URL: cannot connect to PostgreSQL \(.*rueda_test_missing.*\)\n$/);
});

test("exits with one line when PORT is in use", async (testContext) => {
  const environment = { DATABASE_URL: await createEmptyDatabase(testContext) };
  const { url } = await startServerProcess(testContext, environment);

  const { exitCode, stderr } = await runServer({ ...environment, PORT: new URL(url).port });

  assert.equal(exitCode, 1);
  assert.match(stderr, /^HOST, PORT: listen EADDRINUSE.*\n$/);
});

test("three processes start concurrently on an empty database", async (testContext) => {
  const environment = { DATABASE_URL: await createEmptyDatabase(testContext) };

  const servers = await Promise.all(range(3).map(() => startServerProcess(testContext, environment)));

  for (const { url } of servers)
    assert.deepEqual(await requireData(new ApiClient(url).get("/ready")), { status: "ok" });
});

test("six concurrent starts apply each migration and schedule each job once", async (testContext) => {
  const services = { databaseUrl: await createEmptyDatabase(testContext), logger: createLogger("error") };

  const instances = await Promise.all(range(6).map(() => openDependencies(services)));
  await Promise.all(instances.map(scheduleJobs));

  const migrations = await instances[0].database.execute("select from drizzle.__drizzle_migrations");
  const schedules = await instances[0].jobQueue.getSchedules();
  await Promise.all(instances.map(closeDependencies));
  assert.equal(migrations.rowCount, readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).length);
  assert.equal(schedules.length, jobDefinitions.filter((job) => job.cron).length);
});
