import type { DoorActivity, OfflineScan, ScanUploadRequest } from "@rueda/shared/schemas/checkIn";

import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { recordBookingHistory, setCheckedInAt } from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
import { correctScanTime } from "../domain/correctScanTime.ts";
import { evaluateEventScan } from "../domain/evaluateEventScan.ts";
import { lockGuestByBookingId } from "../infrastructure/guestRepository.ts";
import {
  insertScan,
  listAdmissions,
  requireStoredScan,
  updateScan
} from "../infrastructure/scanRepository.ts";
import type { ScanRow } from "../infrastructure/tables.ts";
import type { DoorInput } from "./doorInput.ts";
import { loadDoorActivity } from "./readDoorActivity.ts";

/** The earliest admission of the locked booking is its check-in, and each later one is a duplicate. */
async function reconcileAdmissions(transaction: Transaction, bookingId: string): Promise<void> {
  const admissions = await listAdmissions(transaction, bookingId);
  for (const [index, { id }] of admissions.entries()) {
    await updateScan(transaction, id, { isConflict: index > 0 });
  }
  await setCheckedInAt(transaction, bookingId, admissions[0]?.scannedAt ?? null);
}

async function recordOfflineScan(
  transaction: Transaction,
  { user, eventId, scan }: DoorInput & { scan: OfflineScan },
  now: Date
): Promise<ScanRow> {
  const { id, tokenHash, scannedAt, isUndone } = scan;
  const identity = { id, eventId, scannerId: user.id, tokenHash };
  const guest = await lockGuestByBookingId(transaction, scan.bookingId);
  const bookingId = guest?.eventId === eventId ? guest.bookingId : null;

  // The row exists already when this upload is a repeat, or when the online request arrived but timed out.
  await insertScan(transaction, identity, {
    ...evaluateEventScan(guest, identity, scannedAt),
    bookingId,
    scannedAt
  });
  const storedScan = await requireStoredScan(transaction, identity);
  if (storedScan.admission === "undone") return storedScan;

  await updateScan(transaction, id, {
    admission: isUndone ? "undone" : "admitted",
    isConflict: !isUndone && storedScan.result === "invalid",
    updatedAt: now.toISOString()
  });
  if (!bookingId) return storedScan;

  await reconcileAdmissions(transaction, bookingId);
  if (isUndone) {
    await recordBookingHistory(transaction, { bookingId, action: "check_in_undone", actorId: user.id }, now);
  }
  return storedScan;
}

/** Each scan commits separately and is idempotent, so an interrupted upload can be repeated. */
export async function uploadOfflineScans(
  { database, clock }: Dependencies,
  { user, eventId, sentAt, scans }: DoorInput & ScanUploadRequest
): Promise<DoorActivity> {
  const now = clock.now();
  await requireEvent(database, eventId);

  const storedScans: ScanRow[] = [];
  for (const uploadedScan of scans) {
    const scan = { ...uploadedScan, scannedAt: correctScanTime(uploadedScan.scannedAt, sentAt, now) };
    storedScans.push(
      await runTransaction(database, (transaction) =>
        recordOfflineScan(transaction, { user, eventId, scan }, now)
      )
    );
  }
  return loadDoorActivity(database, eventId, storedScans);
}
