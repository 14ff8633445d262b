import type { Guest } from "@rueda/shared/schemas/checkIn";

import { createNotFoundError } from "../../../appError.ts";
import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { lockBooking, recordBookingHistory } from "../../bookings/index.ts";
import { loadGuest } from "../infrastructure/guestRepository.ts";
import { findScan, updateScan } from "../infrastructure/scanRepository.ts";
import type { ScanRow } from "../infrastructure/tables.ts";
import type { DoorInput } from "./doorInput.ts";
import { reconcileAdmissions } from "./reconcileAdmissions.ts";

/** Requires the lock of the scan's booking. */
export async function markScanUndone(
  transaction: Transaction,
  { id, bookingId, handover }: ScanRow,
  actorId: string,
  now: Date
): Promise<void> {
  await updateScan(transaction, id, { admission: "undone", isConflict: false, updatedAt: now.toISOString() });
  if (!bookingId || handover) return;
  await reconcileAdmissions(transaction, bookingId);
  await recordBookingHistory(transaction, { bookingId, action: "check_in_undone", actorId }, now);
}

/** Undoes one check-in or handover. Any other scan of the booking stays in effect. */
export function undoScan(
  { database, clock }: Dependencies,
  { user, eventId, scanId }: DoorInput & { scanId: string }
): Promise<Guest> {
  return runTransaction(database, async (transaction) => {
    const scan = await findScan(transaction, scanId);
    if (scan?.eventId !== eventId || !scan.bookingId) throw createNotFoundError("scan", scanId);

    await lockBooking(transaction, scan.bookingId);
    const currentScan = await findScan(transaction, scanId);
    if (currentScan?.admission === "admitted") await markScanUndone(transaction, scan, user.id, clock.now());
    return loadGuest(transaction, scan.bookingId);
  });
}
