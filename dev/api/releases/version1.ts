// What commit c141e67 wrote: the seeded database, some API responses, and the seeded dancer's phone.
// These files stand for users' stored data, so they are never regenerated or edited.
import { readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";

import pg from "pg";

/** Loads the dump into the empty database that `databaseUrl` names. */
export async function restoreVersion1Database(databaseUrl: string): Promise<void> {
  const dump = gunzipSync(readFileSync(path.join(import.meta.dirname, "version1/database.sql.gz")));
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(dump.toString()).finally(() => client.end());
}
