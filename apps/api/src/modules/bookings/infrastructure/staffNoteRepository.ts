import type { StaffNote } from "@rueda/shared/schemas/bookings";
import { eq } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { bookingNotes } from "./tables.ts";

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
