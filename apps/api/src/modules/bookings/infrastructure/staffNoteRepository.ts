import type { StaffNote } from "@rueda/shared/schemas/bookings";
import { eq, inArray } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { bookingNotes, bookings } from "./tables.ts";

export async function loadStaffNote(executor: Executor, bookingId: string): Promise<StaffNote> {
  const [note] = await executor.select().from(bookingNotes).where(eq(bookingNotes.bookingId, bookingId));
  return note ?? { text: "", version: 0 };
}

export async function insertStaffNotes(
  transaction: Transaction,
  notes: { bookingId: string; text: string }[]
): Promise<void> {
  if (notes.length > 0) await transaction.insert(bookingNotes).values(notes);
}

export async function saveStaffNote(
  transaction: Transaction,
  bookingId: string,
  note: StaffNote
): Promise<void> {
  await transaction
    .insert(bookingNotes)
    .values({ ...note, bookingId })
    .onConflictDoUpdate({ target: bookingNotes.bookingId, set: note });
}

/** Deletes the notes on the user's bookings, for account deletion. */
export async function deleteUserStaffNotes(executor: Executor, userId: string): Promise<void> {
  const bookingIds = executor.select({ id: bookings.id }).from(bookings).where(eq(bookings.userId, userId));
  await executor.delete(bookingNotes).where(inArray(bookingNotes.bookingId, bookingIds));
}
