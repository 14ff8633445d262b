import { activeStatuses, confirmedStatuses } from "@rueda/shared/rules/bookingBalance";
import { and, eq, inArray, lte, sql } from "drizzle-orm";

import { createNotFoundError } from "../../../appError.ts";
import { prepareQuery, type Executor, type Transaction } from "../../../database/connection.ts";
import { selectJsonRow } from "../../../database/jsonRows.ts";
import { prepareWrite } from "../../../database/prepareWrite.ts";
import { getSingleRow } from "../../../database/rows.ts";
import { bookings, type BookingRow } from "./tables.ts";

export const isActiveBooking = inArray(bookings.status, activeStatuses);
export const isConfirmedBooking = inArray(bookings.status, confirmedStatuses);

export const bookingSelection = { booking: selectJsonRow(bookings) };

const selectBooking = prepareQuery("select_booking", (executor) =>
  executor
    .select(bookingSelection)
    .from(bookings)
    .where(eq(bookings.id, sql.placeholder("bookingId")))
);

export async function findBooking(executor: Executor, bookingId: string): Promise<BookingRow | undefined> {
  const [row] = await selectBooking(executor).execute({ bookingId });
  return row?.booking;
}

const selectBookingForUpdate = prepareQuery("select_booking_for_update", (executor) =>
  executor
    .select(bookingSelection)
    .from(bookings)
    .where(eq(bookings.id, sql.placeholder("bookingId")))
    .for("no key update")
);

/** Every change to a booking or its payments takes this lock first. */
export async function lockBooking(transaction: Transaction, bookingId: string): Promise<BookingRow> {
  const [row] = await selectBookingForUpdate(transaction).execute({ bookingId });
  if (!row) throw createNotFoundError("booking", bookingId);
  return row.booking;
}

/** Locks the active bookings that have every given value, in id order, which prevents deadlocks. */
export function lockActiveBookings(
  transaction: Transaction,
  { eventId, userId, collaboratorId }: { eventId?: string; userId?: string; collaboratorId?: string }
): Promise<BookingRow[]> {
  return transaction
    .select()
    .from(bookings)
    .where(
      and(
        isActiveBooking,
        eventId ? eq(bookings.eventId, eventId) : undefined,
        userId ? eq(bookings.userId, userId) : undefined,
        collaboratorId ? eq(bookings.collaboratorId, collaboratorId) : undefined
      )
    )
    .orderBy(bookings.id)
    .for("no key update");
}

const selectActiveBooking = prepareQuery("select_active_booking", (executor) =>
  executor
    .select(bookingSelection)
    .from(bookings)
    .where(
      and(
        eq(bookings.eventId, sql.placeholder("eventId")),
        eq(bookings.userId, sql.placeholder("userId")),
        isActiveBooking
      )
    )
);

export async function findActiveBooking(
  executor: Executor,
  eventId: string,
  userId: string
): Promise<BookingRow | undefined> {
  const [row] = await selectActiveBooking(executor).execute({ eventId, userId });
  return row?.booking;
}

const updateBookingRow = prepareWrite("update_booking", bookings, (executor, changes) =>
  executor
    .update(bookings)
    .set(changes)
    .where(eq(bookings.id, sql.placeholder("bookingId")))
    .returning(bookingSelection)
);

/** Amounts and status change through `recalculateBooking` instead. */
export async function updateBooking(
  executor: Executor,
  bookingId: string,
  changes: Partial<BookingRow>
): Promise<BookingRow> {
  return getSingleRow(await updateBookingRow(executor, changes, { bookingId })).booking;
}

const updateCheckedInAt = prepareQuery("update_checked_in_at", (executor) =>
  executor
    .update(bookings)
    .set({ checkedInAt: sql`${sql.placeholder("checkedInAt")}` })
    .where(eq(bookings.id, sql.placeholder("bookingId")))
);

export async function setCheckedInAt(
  transaction: Transaction,
  bookingId: string,
  checkedInAt: string | null
): Promise<void> {
  await updateCheckedInAt(transaction).execute({ bookingId, checkedInAt });
}

/** Ordered by deadline, oldest first. */
export function listBookingsPastDeadline(executor: Executor, now: Date): Promise<{ id: string }[]> {
  return executor
    .select({ id: bookings.id })
    .from(bookings)
    .where(lte(bookings.expiresAt, now.toISOString()))
    .orderBy(bookings.expiresAt);
}

export async function clearRoommateNames(executor: Executor, userId: string): Promise<void> {
  await executor.update(bookings).set({ roommateName: null }).where(eq(bookings.userId, userId));
}
