import { deriveBalance, getNetPaidCents } from "@rueda/shared/rules/bookingBalance";
import { allocatePayment, getUnpaidCents } from "@rueda/shared/rules/instalments";

import type { Transaction } from "../../../database/connection.ts";
import { listInstalments } from "../infrastructure/bookingItemRepository.ts";
import { saveAllocations, saveCreditedBalances } from "../infrastructure/bulkBookingRepository.ts";
import type { BookingRow } from "../infrastructure/tables.ts";
import { requireActiveStatus } from "./bookingAccess.ts";

/** `recalculateBooking` in three statements, for any number of locked, active bookings whose `paidCents` has risen. */
export async function creditBookings(
  transaction: Transaction,
  lockedBookings: BookingRow[],
  paidCentsById: Map<string, number>
): Promise<void> {
  const storedInstalments = await listInstalments(transaction, [...paidCentsById.keys()]);
  const instalmentsById = Map.groupBy(storedInstalments, (instalment) => instalment.bookingId);

  const results = lockedBookings.map((lockedBooking) => {
    requireActiveStatus(lockedBooking);
    const { id } = lockedBooking;
    const paidCents = paidCentsById.get(id) ?? lockedBooking.paidCents;
    const booking = { ...lockedBooking, paidCents };
    const instalments = allocatePayment(instalmentsById.get(id) ?? [], getNetPaidCents(booking));
    const nextDueDate = instalments.find((instalment) => getUnpaidCents(instalment) > 0)?.dueDate ?? null;
    return { instalments, balance: { ...deriveBalance(booking), id, paidCents, nextDueDate } };
  });
  await saveAllocations(
    transaction,
    results.flatMap((result) => result.instalments)
  );
  await saveCreditedBalances(
    transaction,
    results.map((result) => result.balance)
  );
}
