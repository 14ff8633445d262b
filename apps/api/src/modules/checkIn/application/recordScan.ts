import { getTokenHash } from "@rueda/shared/rules/entry";
import type { ExtraHandover, ScanOutcome, ScanRequest } from "@rueda/shared/schemas/checkIn";

import { runTransaction, type Transaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { setCheckedInAt } from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
import { evaluateEventScan } from "../domain/evaluateEventScan.ts";
import { insertScan, requireStoredScan } from "../infrastructure/scanRepository.ts";
import type { DoorInput } from "./doorInput.ts";
import { lockScannedGuest } from "./lockScannedGuest.ts";

interface ScanInput extends DoorInput {
  request: ScanRequest & { handover?: ExtraHandover };
}

/** A valid check-in is three prepared statements: lock the booking, insert the scan, set `checkedInAt`. */
export async function applyScan(
  transaction: Transaction,
  { user, eventId, request }: ScanInput,
  now: Date
): Promise<ScanOutcome> {
  const { id, handover = null } = request;
  const identity = { id, eventId, scannerId: user.id, tokenHash: getTokenHash(request), handover };
  const scannedAt = now.toISOString();

  const outcome = evaluateEventScan(await lockScannedGuest(transaction, request), identity, scannedAt);
  const bookingId = outcome.guest?.bookingId ?? null;
  if (!bookingId) await requireEvent(transaction, eventId);

  if (!(await insertScan(transaction, identity, { ...outcome, bookingId, scannedAt }))) {
    const { result, reason, checkedInAt } = await requireStoredScan(transaction, identity);
    return {
      result,
      reason: reason ?? undefined,
      checkedInAt: checkedInAt ?? undefined,
      guest: outcome.guest
    };
  }

  const isCheckIn = outcome.result === "valid" && !handover;
  if (bookingId && isCheckIn) await setCheckedInAt(transaction, bookingId, scannedAt);
  return outcome;
}

export function recordScan({ database, clock }: Dependencies, input: ScanInput): Promise<ScanOutcome> {
  const now = clock.now();
  return runTransaction(database, (transaction) => applyScan(transaction, input, now));
}
