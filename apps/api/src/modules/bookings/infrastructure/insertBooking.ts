import type { BookingExtra } from "@rueda/shared/schemas/bookings";
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import { mapValues } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import { prepareQuery, type Transaction } from "../../../database/connection.ts";
import { findBooking } from "./bookingRepository.ts";
import {
  bookingExtras,
  bookingHistory,
  bookings,
  instalments,
  type BookingRow,
  type InstalmentRow
} from "./tables.ts";

export type NewBookingRow = Omit<BookingRow, "serialNumber">;

/** Every column is required, so a new one is a type error until it is given a value. */
interface NewRows {
  bookings: NewBookingRow[];
  instalments: InstalmentRow[];
  extras: (typeof bookingExtras.$inferSelect)[];
  history: Omit<typeof bookingHistory.$inferSelect, "id">[];
}

/** Inserts the rows in the JSON parameter `parameterName`. The columns and their types come from `table`. */
function buildJsonInsert(table: PgTable, parameterName: keyof NewRows): SQL {
  const columns = Object.entries(getTableColumns(table)).filter(([, column]) => !column.generatedIdentity);
  const names = columns.map(([key]) => `"${toSnakeCase(key)}"`).join(", ");
  const definitions = columns.map(([key, column]) => `"${key}" ${column.getSQLType()}`).join(", ");
  return sql`
    insert into ${table} (${sql.raw(names)})
    select item.* from json_to_recordset(${sql.placeholder(parameterName)}) as item (${sql.raw(definitions)})`;
}

// One statement, because four plain Drizzle inserts cost the route a third of its throughput.
// After a conflict `booking` has no row, so the cross joins insert nothing either.
const insertRows = prepareQuery("insert_booking_rows", (executor) => {
  const booking = executor
    .$with("booking", { serialNumber: sql`serial_number`.mapWith(Number).as("serial_number") })
    .as(sql`${buildJsonInsert(bookings, "bookings")} on conflict do nothing returning serial_number`);
  const buildChildInsert = (table: PgTable, parameterName: keyof NewRows) =>
    executor
      .$with(`inserted_${parameterName}`, {})
      .as(sql`${buildJsonInsert(table, parameterName)} cross join booking`);

  return executor
    .with(
      booking,
      buildChildInsert(instalments, "instalments"),
      buildChildInsert(bookingExtras, "extras"),
      buildChildInsert(bookingHistory, "history")
    )
    .select()
    .from(booking);
});

/** Stores a booking with its instalments, extras and first history entry. Returns undefined when `id` is taken. */
export async function insertBooking(
  transaction: Transaction,
  booking: NewBookingRow,
  items: { instalments: InstalmentRow[]; extras: BookingExtra[] }
): Promise<BookingRow | undefined> {
  const { id: bookingId, userId, eventId, totalCents, createdAt } = booking;
  const rows: NewRows = {
    bookings: [booking],
    instalments: items.instalments,
    extras: items.extras.map((extra, index) => ({ ...extra, bookingId, index })),
    history: [
      { bookingId, action: "created", actorId: userId, amountCents: totalCents, note: null, createdAt }
    ]
  };
  const [insertedRow] = await insertRows(transaction).execute(
    mapValues(rows, (tableRows) => JSON.stringify(tableRows))
  );
  if (insertedRow) return { ...booking, ...insertedRow };

  if (await findBooking(transaction, bookingId)) return undefined;
  throw new AppError("ALREADY_BOOKED", `user ${userId} already has an active booking for event ${eventId}`);
}
