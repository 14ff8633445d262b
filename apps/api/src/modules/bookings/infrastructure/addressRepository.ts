import { eq, sql } from "drizzle-orm";

import type { Transaction } from "../../../database/connection.ts";
import { bookings } from "./tables.ts";

/** Until the transaction ends, other requests with `addressHash` wait here, so the count stays true. */
export async function lockAndCountAddressBookings(
  transaction: Transaction,
  addressHash: string
): Promise<number> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${addressHash}, 0))`);
  return transaction.$count(bookings, eq(bookings.addressHash, addressHash));
}
