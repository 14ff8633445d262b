import { sql } from "drizzle-orm";

import type { Transaction } from "../../../database/connection.ts";

/** Makes a concurrent repeat of a sale wait until the first request has committed. */
export async function lockSaleId(transaction: Transaction, saleId: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`door-sale:${saleId}`}, 0))`);
}
