import type { BookingExtra } from "@rueda/shared/schemas/bookings";
import { getTableColumns, sql } from "drizzle-orm";
import { mapValues, omit } from "es-toolkit";

import { prepareQuery, type Transaction } from "../../../database/connection.ts";
import { bookings, type BookingRow, type InstalmentRow } from "./tables.ts";

export type NewBookingRow = Omit<BookingRow, "serialNumber">;

const insertBookingRows = prepareQuery("insert_booking_rows", (executor) => {
  const columns = omit(getTableColumns(bookings), ["serialNumber"]);
  const booking = executor.$with("booking").as(
    executor
      .insert(bookings)
      .values(mapValues(columns, (_column, name) => sql.placeholder(name)))
      .onConflictDoNothing()
      .returning()
  );
  const instalmentRows = executor.$with("instalment_rows", {}).as(sql`
    insert into instalments (booking_id, id, index, amount_cents, due_date)
    select booking.id, item.*
    from booking, json_to_recordset(${sql.placeholder("instalmentsJson")})
      as item (id uuid, index integer, "amountCents" integer, "dueDate" date)`);
  const extraRows = executor.$with("extra_rows", {}).as(sql`
    insert into booking_extras (booking_id, index, extra_id, name, size, qty, price_cents)
    select booking.id, item.*
    from booking, json_to_recordset(${sql.placeholder("extrasJson")})
      as item (index integer, "extraId" uuid, name text, size text, qty integer, "priceCents" integer)`);
  const historyRow = executor.$with("history_row", {}).as(sql`
    insert into booking_history (booking_id, action, actor_id, amount_cents, created_at)
    select id, 'created', user_id, total_cents, created_at from booking`);

  return executor
    .with(booking, instalmentRows, extraRows, historyRow)
    .select({ serialNumber: booking.serialNumber })
    .from(booking);
});

/**
 * Stores a booking with its instalments, extras and first history entry, in one round trip.
 * Returns undefined when `id` is taken or the user already has an active booking for the event.
 */
export async function insertBooking(
  transaction: Transaction,
  booking: NewBookingRow,
  { instalments, extras }: { instalments: InstalmentRow[]; extras: BookingExtra[] }
): Promise<BookingRow | undefined> {
  const [row] = await insertBookingRows(transaction).execute({
    ...booking,
    instalmentsJson: JSON.stringify(instalments),
    extrasJson: JSON.stringify(extras.map((extra, index) => ({ ...extra, index })))
  });
  return row && { ...booking, ...row };
}
