import { pino } from "pino";

import { openDatabase, type Executor } from "../../../database/connection.ts";

/** Runs `query` on the worker's own connection, because decoding and cloning the rows would also block the server. */
export function queryInWorker<Result>(
  databaseUrl: string,
  query: (executor: Executor) => Promise<Result>
): Promise<Result> {
  // A lost connection rejects the query, and the server logs that error.
  const database = openDatabase(databaseUrl, pino({ enabled: false }));
  return query(database).finally(() => database.$client.end());
}
