import { getTokenHash } from "@rueda/shared/rules/entry";
import type { GuestCheckInRequest, ScanOutcome, ScanRequest } from "@rueda/shared/schemas/checkIn";

import { runTransaction } from "../../../database/connection.ts";
import type { Dependencies } from "../../../dependencies.ts";
import { setCheckedInAt } from "../../bookings/index.ts";
import { requireEvent } from "../../events/index.ts";
import { evaluateEventScan } from "../domain/evaluateEventScan.ts";
import { lockGuestByBookingId, lockGuestByQrToken } from "../infrastructure/guestRepository.ts";
import { insertScan, requireStoredScan } from "../infrastructure/scanRepository.ts";
import type { DoorInput } from "./doorInput.ts";

/** A valid scan is three prepared statements: lock the booking, insert the scan, set `checkedInAt`. */
export function recordScan(
  { database, clock }: Dependencies,
  { user, eventId, request }: DoorInput & { request: ScanRequest | GuestCheckInRequest }
): Promise<ScanOutcome> {
  const identity = { id: request.id, eventId, scannerId: user.id, tokenHash: getTokenHash(request) };
  const scannedAt = clock.now().toISOString();

  return runTransaction(database, async (transaction) => {
    const guest =
      "qrToken" in request
        ? await lockGuestByQrToken(transaction, request.qrToken)
        : await lockGuestByBookingId(transaction, request.bookingId);
    const outcome = evaluateEventScan(guest, identity, scannedAt);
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

    if (bookingId && outcome.result === "valid") await setCheckedInAt(transaction, bookingId, scannedAt);
    return outcome;
  });
}
