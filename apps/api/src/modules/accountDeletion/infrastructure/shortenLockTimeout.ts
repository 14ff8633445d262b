import { sql } from "drizzle-orm";

import type { Transaction } from "../../../database/connection.ts";

/** Well below PostgreSQL's `deadlock_timeout` of 1 s, so that this transaction fails before any other. */
export async function shortenLockTimeout(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`set local lock_timeout = '200ms'`);
}
