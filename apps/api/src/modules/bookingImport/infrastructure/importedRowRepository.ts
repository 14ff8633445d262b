import { and, desc, eq, isNotNull, ne, or, sql } from "drizzle-orm";

import { splitIntoBatches } from "../../../database/batches.ts";
import type { Executor, Transaction } from "../../../database/connection.ts";
import { deliveryEmailColumn, users } from "../../accounts/index.ts";
import { bookings, formatBookingReference, isActiveBooking } from "../../bookings/index.ts";
import type { KnownBooking } from "../domain/findKnownBookings.ts";
import { buildRowIdentity } from "../domain/rowIdentity.ts";
import { importedRows } from "./tables.ts";

/** Serialises the event's imports, so that each sees the rows of those before it. It delays no other request. */
export async function lockEventImports(transaction: Transaction, eventId: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${`booking-import:${eventId}`}))`);
}

/** A booking keeps the identity of the first row that it was paired with. */
export async function insertImportedRows(
  transaction: Transaction,
  rows: (typeof importedRows.$inferInsert)[]
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    await transaction.insert(importedRows).values(batch).onConflictDoNothing();
  }
}

/** Active bookings first. Omits a booking that expired before any import saw it, since its dancer needs a new one. */
export async function listKnownBookings(executor: Executor, eventId: string): Promise<KnownBooking[]> {
  const rows = await executor
    .select({
      id: bookings.id,
      serialNumber: bookings.serialNumber,
      name: users.name,
      phone: users.phone,
      email: deliveryEmailColumn,
      importedRow: importedRows
    })
    .from(bookings)
    .innerJoin(users, eq(users.id, bookings.userId))
    .leftJoin(importedRows, eq(importedRows.bookingId, bookings.id))
    .where(
      and(
        eq(bookings.eventId, eventId),
        or(ne(bookings.status, "expired"), isNotNull(importedRows.bookingId))
      )
    )
    .orderBy(desc(isActiveBooking), bookings.serialNumber);

  return rows.map(({ importedRow, ...booking }) => ({
    ...booking,
    ...(importedRow ?? { ...buildRowIdentity(eventId, booking), importId: null }),
    reference: formatBookingReference(booking.serialNumber)
  }));
}
