import { auditDatabase } from "../audit/auditDatabase.ts";
import { loadDatabaseUrl } from "../config.ts";
import { openDatabase } from "../database/connection.ts";
import { defaultDatabaseTimeouts } from "../database/timeouts.ts";
import { createLogger } from "../logger.ts";
import { requireDatabaseConnection, runCommand } from "./runCommand.ts";

/** Distinct from 1, which means that the audit could not run. */
const VIOLATION_EXIT_CODE = 2;

await runCommand(async () => {
  const databaseUrl = loadDatabaseUrl();
  await requireDatabaseConnection(databaseUrl);
  // The audit reads whole tables. A timeout of 0 is disabled.
  const timeouts = { ...defaultDatabaseTimeouts, statementMs: 0, queryMs: 0 };
  const database = openDatabase(databaseUrl, createLogger("warn"), timeouts);
  const violations = await auditDatabase(database);
  await database.$client.end();

  for (const { invariant, recordId, actual, expected } of violations) {
    console.log(`${invariant} of ${recordId}: found ${actual}, expected ${expected}`);
  }
  console.log(`Violations: ${violations.length}`);
  if (violations.length > 0) process.exitCode = VIOLATION_EXIT_CODE;
});
