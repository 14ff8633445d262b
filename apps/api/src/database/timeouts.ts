import type { Socket } from "node:net";

import type pg from "pg";

export interface DatabaseTimeouts {
  lockMs: number;
  idleInTransactionMs: number;
  statementMs: number;
  /** Enforced by the client, for a server that stops answering. It exceeds the three timeouts above. */
  queryMs: number;
  /** For opening a connection or for taking one from the pool. */
  connectionMs: number;
}

export const defaultDatabaseTimeouts: DatabaseTimeouts = {
  lockMs: 5_000,
  idleInTransactionMs: 15_000,
  statementMs: 20_000,
  queryMs: 25_000,
  connectionMs: 10_000
};

const KEEP_ALIVE_DELAY_MS = 10_000;

export function buildPoolConfig(databaseUrl: string, timeouts: DatabaseTimeouts) {
  return {
    connectionString: databaseUrl,
    connectionTimeoutMillis: timeouts.connectionMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    // Runs once per connection. A pooler would refuse these settings as start-up parameters.
    verify: (client: pg.PoolClient, done: (error?: Error) => void) =>
      client.query(
        `set lock_timeout = ${timeouts.lockMs};
         set idle_in_transaction_session_timeout = ${timeouts.idleInTransactionMs};
         set statement_timeout = ${timeouts.statementMs}`,
        done
      )
  };
}

/** pg's `query_timeout` would return a transaction's silent connection to the pool. This closes it. */
export function closeSilentConnections(pool: pg.Pool, { queryMs }: DatabaseTimeouts): void {
  const getSocket = (client: pg.PoolClient) => (client as unknown as pg.Client).connection.stream as Socket;

  pool.on("connect", (client) => {
    const socket = getSocket(client);
    socket.on("timeout", () => socket.destroy(new Error(`no database traffic within queryMs ${queryMs}`)));
  });
  pool.on("acquire", (client) => getSocket(client).setTimeout(queryMs));
  pool.on("release", (_error, client) => getSocket(client).setTimeout(0));
}
