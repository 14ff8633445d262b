import { evaluateBoarding, findSeat } from "@rueda/shared/rules/boarding";
import { getTokenHash } from "@rueda/shared/rules/entry";
import type { BoardingOutcome, BoardingUploadRequest, Passenger } from "@rueda/shared/schemas/boarding";
import type { OfflineScan, ScanRequest } from "@rueda/shared/schemas/checkIn";
import { compact } from "es-toolkit";

import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { correctScanTime } from "../../checkIn/index.ts";
import { insertOrFindBoarding, setAdmission } from "../infrastructure/boardingRepository.ts";
import { listPassengersByIds, lockScannedBooking } from "../infrastructure/passengerRepository.ts";
import type { BoardingRow } from "../infrastructure/tables.ts";
import type { BoardingInput } from "./boardingAccess.ts";

/** Locks the scanned booking and stores the scan's result. A repeated `id` returns the first row. */
async function storeScan(
  transaction: Transaction,
  input: BoardingInput,
  scan: ScanRequest & { scannedAt: string }
): Promise<BoardingRow> {
  const values = { ...input, id: scan.id, scannedAt: scan.scannedAt, tokenHash: getTokenHash(scan) };
  const booking = await lockScannedBooking(transaction, scan);
  if (booking?.eventId !== input.eventId) {
    const reason = booking ? "other_event" : "unknown_code";
    return insertOrFindBoarding(transaction, { ...values, result: "invalid", reason, admission: "refused" });
  }

  // A transfer or a claim replaces the code that an older passenger list holds.
  const passengers = await listPassengersByIds(transaction, [booking.id]);
  const passenger = passengers.find(({ tokenHash }) => tokenHash === values.tokenHash);
  const { result, reason } = evaluateBoarding(passenger, values);
  const admission = result === "valid" ? "admitted" : "refused";
  return insertOrFindBoarding(transaction, { ...values, bookingId: booking.id, result, reason, admission });
}

/** Never writes the booking, so its code stays valid for entry. */
export function recordBoarding(
  { database, clock }: Dependencies,
  input: BoardingInput,
  request: ScanRequest
): Promise<BoardingOutcome> {
  const scannedAt = clock.now().toISOString();
  return runTransaction(database, async (transaction) => {
    const { result, reason, bookingId } = await storeScan(transaction, input, { ...request, scannedAt });
    const [passenger] = await listPassengersByIds(transaction, compact([bookingId]));
    if (reason) return { result, reason, passenger };
    return {
      result,
      boardedAt: passenger && findSeat(passenger, input.routeId)?.boarding?.boardedAt,
      passenger
    };
  });
}

/** The passenger is on the bus whatever the server would have answered, so the phone's decision stands. */
async function storeOfflineScan(
  transaction: Transaction,
  input: BoardingInput,
  scan: OfflineScan
): Promise<BoardingRow> {
  const boarding = await storeScan(transaction, input, scan);
  if (boarding.admission !== "undone") {
    await setAdmission(transaction, boarding.id, scan.isUndone ? "undone" : "admitted");
  }
  return boarding;
}

/** Returns the scanned passengers. Each scan commits separately, so an interrupted upload can be repeated. */
export async function uploadOfflineBoardings(
  { database, clock }: Dependencies,
  input: BoardingInput,
  { sentAt, scans }: BoardingUploadRequest
): Promise<Passenger[]> {
  const now = clock.now();
  const bookingIds: string[] = [];
  for (const scan of scans) {
    const scannedAt = correctScanTime(scan.scannedAt, sentAt, now);
    const { bookingId } = await runTransaction(database, (transaction) =>
      storeOfflineScan(transaction, input, { ...scan, scannedAt })
    );
    if (bookingId) bookingIds.push(bookingId);
  }
  return listPassengersByIds(database, bookingIds);
}
