import type { ScanCredential } from "@rueda/shared/rules/entry";
import type { ExtraHandover } from "@rueda/shared/schemas/checkIn";

import type { Transaction } from "../../../database/connection.ts";
import {
  loadGuest,
  lockGuestByBookingId,
  lockGuestByQrToken,
  type GuestRecord
} from "../infrastructure/guestRepository.ts";

export async function lockScannedGuest(
  transaction: Transaction,
  scan: ScanCredential & { handover?: ExtraHandover }
): Promise<GuestRecord | undefined> {
  const guest =
    "qrToken" in scan
      ? await lockGuestByQrToken(transaction, scan.qrToken)
      : await lockGuestByBookingId(transaction, scan.bookingId);
  // The snapshot of the locking statement omits handovers that committed while it waited.
  return guest && scan.handover ? loadGuest(transaction, guest.bookingId) : guest;
}
