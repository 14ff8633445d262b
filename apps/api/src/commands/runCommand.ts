import pg from "pg";

import { AppError } from "../appError.ts";
import { ConfigError } from "../config.ts";

const CONNECTION_TIMEOUT_MS = 20_000;

/** Runs an entry point. An error that the operator can correct is printed without a stack trace. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof ConfigError || error instanceof AppError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

export async function requireDatabaseConnection(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(`DATABASE_URL: cannot connect to PostgreSQL (${error.message || error.code})`);
  });
  await client.end();
}
