import type { BookingExtra } from "@rueda/shared/schemas/bookings";
import type { BusSeat } from "@rueda/shared/schemas/busSeats";
import { getTableColumns, sql, type SQL } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import { mapValues } from "es-toolkit";

import { AppError } from "../../../appError.ts";
import { splitIntoBatches } from "../../../database/batches.ts";
import { prepareQuery, type Transaction } from "../../../database/connection.ts";
import { createIdempotencyError } from "../../../idempotency.ts";
import { findBooking } from "./bookingRepository.ts";
import { upsertBusSeats } from "./busSeatRepository.ts";
import { insertStaffNotes } from "./staffNoteRepository.ts";
import {
  bookingExtras,
  bookingHistory,
  bookings,
  instalments,
  type BookingRow,
  type InstalmentRow
} from "./tables.ts";
import { throwMissingItemError } from "./throwMissingItemError.ts";

export interface NewBooking {
  booking: Omit<BookingRow, "serialNumber">;
  instalments: InstalmentRow[];
  extras: BookingExtra[];
  busSeats: BusSeat[];
  staffNote?: string;
}

/** Every column is required, so a new one is a type error until it is given a value. */
interface NewRows {
  bookings: NewBooking["booking"][];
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
const insertRows = prepareQuery("insert_booking_rows", (executor) => {
  const insertedBookings = executor
    .$with("inserted_bookings", {
      id: sql<string>`id`.as("id"),
      serialNumber: sql`serial_number`.mapWith(Number).as("serial_number")
    })
    .as(sql`${buildJsonInsert(bookings, "bookings")} on conflict do nothing returning id, serial_number`);
  const hasNoConflict = sql`(select count(*) from inserted_bookings) = ${sql.placeholder("bookingCount")}`;
  const buildChildInsert = (table: PgTable, parameterName: keyof NewRows) =>
    executor
      .$with(`inserted_${parameterName}`, {})
      .as(sql`${buildJsonInsert(table, parameterName)} where ${hasNoConflict}`);

  return executor
    .with(
      insertedBookings,
      buildChildInsert(instalments, "instalments"),
      buildChildInsert(bookingExtras, "extras"),
      buildChildInsert(bookingHistory, "history")
    )
    .select()
    .from(insertedBookings);
});

function buildRows(batch: NewBooking[], actorId: string): NewRows {
  return {
    bookings: batch.map(({ booking }) => booking),
    instalments: batch.flatMap(({ instalments }) => instalments),
    extras: batch.flatMap(({ booking, extras }) =>
      extras.map((extra, index) => ({ ...extra, bookingId: booking.id, index }))
    ),
    history: batch.map(({ booking: { id, totalCents, createdAt } }) => ({
      bookingId: id,
      action: "created",
      actorId,
      amountCents: totalCents,
      note: null,
      createdAt
    }))
  };
}

async function createConflictError(
  transaction: Transaction,
  { id, userId, eventId }: NewBooking["booking"]
): Promise<AppError> {
  if (await findBooking(transaction, id)) return createIdempotencyError(id);
  return new AppError("ALREADY_BOOKED", `user ${userId} already has an active booking for event ${eventId}`);
}

async function insertBatch(
  transaction: Transaction,
  batch: NewBooking[],
  actorId: string
): Promise<BookingRow[]> {
  const parameters = mapValues(buildRows(batch, actorId), (rows) => JSON.stringify(rows));
  const insertedRows = await insertRows(transaction)
    .execute({ ...parameters, bookingCount: batch.length })
    .catch(throwMissingItemError);
  const serialNumbers = new Map(insertedRows.map((row) => [row.id, row.serialNumber]));

  const storedBookings: BookingRow[] = [];
  for (const { booking } of batch) {
    const serialNumber = serialNumbers.get(booking.id);
    if (serialNumber === undefined) throw await createConflictError(transaction, booking);
    storedBookings.push({ ...booking, serialNumber });
  }

  await upsertBusSeats(
    transaction,
    batch.flatMap(({ booking, busSeats }) => busSeats.map((seat) => ({ ...seat, bookingId: booking.id })))
  );
  await insertStaffNotes(
    transaction,
    batch.flatMap(({ booking, staffNote }) => (staffNote ? [{ bookingId: booking.id, text: staffNote }] : []))
  );
  return storedBookings;
}

/** Stores bookings with distinct ids, each with its items and first history entry, and returns them in order. */
export async function insertBookings(
  transaction: Transaction,
  newBookings: NewBooking[],
  actorId: string
): Promise<BookingRow[]> {
  const storedBookings: BookingRow[] = [];
  for (const batch of splitIntoBatches(newBookings)) {
    storedBookings.push(...(await insertBatch(transaction, batch, actorId)));
  }
  return storedBookings;
}
