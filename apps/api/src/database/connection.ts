import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "pino";

import { buildPoolConfig, closeSilentConnections, defaultDatabaseTimeouts } from "./timeouts.ts";

/** A larger pool only lengthens the queue on contended inventory rows. */
const POOL_SIZE = 10;
/** A connection holds the prepared statements and compiled triggers, which the default of 10 s would discard. */
const IDLE_CONNECTION_TIMEOUT_MS = 300_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = NodePgDatabase & { $client: pg.PoolClient };

/** The pool or an open transaction. */
export type Executor = NodePgDatabase;

export function openDatabase(
  databaseUrl: string,
  logger: Logger,
  timeouts = defaultDatabaseTimeouts
): Database {
  const pool = new pg.Pool({
    ...buildPoolConfig(databaseUrl, timeouts),
    max: POOL_SIZE,
    idleTimeoutMillis: IDLE_CONNECTION_TIMEOUT_MS,
    // The default of 4 assumes a spinning disk, and makes a name search scan every booking.
    onConnect: (client) => client.query("set random_page_cost = 1.1")
  });
  closeSilentConnections(pool, timeouts);
  const logConnectionError = (error: Error) => logger.warn({ err: error }, "database connection lost");
  // An unhandled "error" event ends the process. The pool emits it for idle clients only.
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  return drizzle({ client: pool, casing: "snake_case" });
}

function memoizeByObject<Key extends object, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}

// One Drizzle instance per connection lets a prepared query outlive the transaction that first ran it.
const getClientExecutor = memoizeByObject((client: pg.PoolClient) =>
  drizzle({ client, casing: "snake_case" })
);

/** `work` must query through `transaction` only: waiting for a second connection can exhaust the pool. */
export async function runTransaction<Result>(
  database: Database,
  work: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const executor = getClientExecutor(client);
    return await executor.transaction(() => work(executor));
  } finally {
    client.release();
  }
}

/** For hot paths: builds the SQL once per executor and parses it once per connection. */
export function prepareQuery<Prepared>(
  name: string,
  buildQuery: (executor: Executor) => { prepare(name: string): Prepared }
): (executor: Executor) => Prepared {
  return memoizeByObject((executor: Executor) => buildQuery(executor).prepare(name));
}
