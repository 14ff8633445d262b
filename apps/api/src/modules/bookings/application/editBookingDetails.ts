import type { User } from "@rueda/shared/schemas/accounts";
import type { BookingAction } from "@rueda/shared/schemas/bookingHistory";

import type { Transaction } from "../../../database/connection.ts";
import { requireExpectedVersion } from "../../../preconditions.ts";
import { lockBooking, updateBooking } from "../infrastructure/bookingRepository.ts";
import { recordBookingHistory } from "../infrastructure/historyRepository.ts";
import type { BookingRow } from "../infrastructure/tables.ts";
import { requireActiveStatus, requireOwnerOrStaff, type BookingInput } from "./bookingAccess.ts";

/** Who edits an attendee's details, and the booking's `version` that they saw. */
export interface DetailsEditor {
  user: Pick<User, "id" | "role">;
  expectedVersion?: number;
}

interface DetailsEdit extends DetailsEditor {
  action: BookingAction;
  changes?: Partial<Pick<BookingRow, "danceRole" | "roommateName">>;
}

/** Locks an active booking for its owner or for staff. */
export async function lockEditableBooking(
  transaction: Transaction,
  { user, bookingId }: BookingInput
): Promise<BookingRow> {
  const booking = await lockBooking(transaction, bookingId);
  requireOwnerOrStaff(booking, user);
  requireActiveStatus(booking);
  return booking;
}

/** Saves an edit that affects no price. Its history entry omits the values, which are personal data. */
export async function saveDetailsEdit(
  transaction: Transaction,
  { id, version }: BookingRow,
  { user, expectedVersion, action, changes }: DetailsEdit,
  now: Date
): Promise<void> {
  requireExpectedVersion(version, expectedVersion);
  await updateBooking(transaction, id, { ...changes, version: version + 1 });
  await recordBookingHistory(transaction, { bookingId: id, action, actorId: user.id }, now);
}
