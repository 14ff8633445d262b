import { userInfo } from "node:os";

import pg from "pg";

/** `DATABASE_URL`, or the database `rueda_dev` of the current OS user on localhost. */
export function getDevDatabaseUrl(): string {
  return (
    process.env.DATABASE_URL ??
    `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/rueda_dev`
  );
}

/** The URL of `databaseName` on the same server as `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export class DatabaseUnreachableError extends Error {}

/** Runs `work` on the maintenance database of the server that `databaseUrl` names. */
export async function runOnServer<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>
): Promise<Result> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, "postgres"),
    connectionTimeoutMillis: 20_000
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new DatabaseUnreachableError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Start it, or set DATABASE_URL=postgres://user:password@host:5432/rueda_dev.`
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function hasDatabase(client: pg.Client, databaseName: string): Promise<boolean> {
  const { rowCount } = await client.query("select from pg_database where datname = $1", [databaseName]);
  return rowCount === 1;
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  return runOnServer(databaseUrl, async (client) => {
    if (await hasDatabase(client, databaseName)) return;
    await client.query(`create database ${pg.escapeIdentifier(databaseName)}`);
  });
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runOnServer(databaseUrl, (client) =>
    client.query(`drop database if exists ${identifier} with (force)`)
  );
}
