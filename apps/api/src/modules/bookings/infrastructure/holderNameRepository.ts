import { and, eq, inArray, or } from "drizzle-orm";

import type { Executor, Transaction } from "../../../database/connection.ts";
import { isActiveBooking } from "./bookingRepository.ts";
import { recordBookingHistory } from "./historyRepository.ts";
import { bookingHistory, bookings } from "./tables.ts";

/** Staff see it in the history, because a rename could pass a booking to another person without a transfer. */
export async function recordHolderNameChange(
  transaction: Transaction,
  { userId, previousName, name }: { userId: string; previousName: string; name: string },
  now: Date
): Promise<void> {
  const rows = await transaction
    .select({ bookingId: bookings.id })
    .from(bookings)
    .where(and(eq(bookings.userId, userId), isActiveBooking));
  const note = `${previousName} → ${name}`;
  for (const { bookingId } of rows) {
    await recordBookingHistory(
      transaction,
      { bookingId, action: "holder_renamed", actorId: userId, note },
      now
    );
  }
}

/** For account deletion: removes the names that the user entered, and those on the user's bookings. */
export async function clearHolderNameChanges(executor: Executor, userId: string): Promise<void> {
  const ownBookingIds = executor
    .select({ id: bookings.id })
    .from(bookings)
    .where(eq(bookings.userId, userId));
  const concernsUser = or(
    eq(bookingHistory.actorId, userId),
    inArray(bookingHistory.bookingId, ownBookingIds)
  );
  await executor
    .update(bookingHistory)
    .set({ note: null })
    .where(and(concernsUser, eq(bookingHistory.action, "holder_renamed")));
}
