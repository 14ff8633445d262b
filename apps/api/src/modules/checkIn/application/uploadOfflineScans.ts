import type { DoorActivity, OfflineDoorScan, ScanUploadRequest } from "@rueda/shared/schemas/checkIn";

import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { requireEvent } from "../../events/index.ts";
import { correctScanTime } from "../domain/correctScanTime.ts";
import { evaluateEventScan } from "../domain/evaluateEventScan.ts";
import { insertScan, requireStoredScan, updateScan } from "../infrastructure/scanRepository.ts";
import type { ScanRow } from "../infrastructure/tables.ts";
import type { DoorInput } from "./doorInput.ts";
import { lockScannedGuest } from "./lockScannedGuest.ts";
import { loadDoorActivity } from "./readDoorActivity.ts";
import { reconcileAdmissions } from "./reconcileAdmissions.ts";
import { markScanUndone } from "./undoScan.ts";

async function markScanAdmitted(transaction: Transaction, scan: ScanRow, now: Date): Promise<void> {
  // `reconcileAdmissions` decides which of two check-ins is the duplicate.
  const isConflict = scan.handover ? scan.result !== "valid" : scan.result === "invalid";
  await updateScan(transaction, scan.id, { admission: "admitted", isConflict, updatedAt: now.toISOString() });
  if (scan.bookingId && !scan.handover) await reconcileAdmissions(transaction, scan.bookingId);
}

async function recordOfflineScan(
  transaction: Transaction,
  { user, eventId, scan }: DoorInput & { scan: OfflineDoorScan },
  now: Date
): Promise<ScanRow> {
  const { id, tokenHash, scannedAt, isUndone, handover = null } = scan;
  const identity = { id, eventId, scannerId: user.id, tokenHash, handover };
  const guest = await lockScannedGuest(transaction, scan);
  const bookingId = guest?.eventId === eventId ? guest.bookingId : null;

  // The row exists already when this upload is a repeat, or when the online request arrived but timed out.
  await insertScan(transaction, identity, {
    ...evaluateEventScan(guest, identity, scannedAt),
    bookingId,
    scannedAt
  });
  const storedScan = await requireStoredScan(transaction, identity);
  if (storedScan.admission === "undone") return storedScan;

  if (isUndone) await markScanUndone(transaction, storedScan, user.id, now);
  else await markScanAdmitted(transaction, storedScan, now);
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
