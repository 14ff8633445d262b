import type { StaffNote, StaffNoteRequest } from "@rueda/shared/schemas/bookings";

import { applyVersionedEdit } from "../../../applyVersionedEdit.ts";
import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { lockBooking } from "../infrastructure/bookingRepository.ts";
import { loadStaffNote, saveStaffNote } from "../infrastructure/staffNoteRepository.ts";
import { requireBooking } from "./bookingAccess.ts";

export async function getStaffNote({ database }: Dependencies, bookingId: string): Promise<StaffNote> {
  await requireBooking(database, bookingId);
  return loadStaffNote(database, bookingId);
}

export function setStaffNote(
  { database }: Dependencies,
  { bookingId, text, expectedVersion }: StaffNoteRequest & { bookingId: string }
): Promise<StaffNote> {
  return runTransaction(database, async (transaction) => {
    await lockBooking(transaction, bookingId);
    const note = applyVersionedEdit(await loadStaffNote(transaction, bookingId), { text }, expectedVersion);
    await saveStaffNote(transaction, bookingId, note);
    return note;
  });
}
