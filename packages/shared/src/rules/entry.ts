import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

import type { BookingStatus } from "../schemas/bookings.ts";
import type { CodeInvalidReason, Guest, ScanOutcome } from "../schemas/checkIn.ts";
import { getLocalDate, hasHubClosed, type HubPeriod } from "./eventTime.ts";

const TOKEN_HASH_BYTES = 16;

/** A scanned code, or an item of the guest list. */
export type ScanCredential = { qrToken: string } | Pick<Guest, "bookingId" | "tokenHash">;

const invalidReasonsByStatus: Partial<Record<BookingStatus, CodeInvalidReason>> = {
  pending: "unpaid",
  expired: "expired",
  cancelled: "cancelled"
};

/** The first 128 bits of the token's SHA-256, in hexadecimal. */
export function hashQrToken(qrToken: string): string {
  return bytesToHex(sha256(utf8ToBytes(qrToken)).subarray(0, TOKEN_HASH_BYTES));
}

export function getTokenHash(credential: ScanCredential): string {
  return "qrToken" in credential ? hashQrToken(credential.qrToken) : credential.tokenHash;
}

/** Undefined when the booking's status grants entry. */
export function getInvalidReason({ status }: { status: BookingStatus }): CodeInvalidReason | undefined {
  return invalidReasonsByStatus[status];
}

/** True from `startDate` to `endDate`, and after that midnight until the last programme session ends. */
export function isDuringEvent(event: HubPeriod, now: Date): boolean {
  const hasStarted = getLocalDate(now, event.timeZone) >= event.startDate;
  return hasStarted && !hasHubClosed({ ...event, busEndsAt: null }, now);
}

/** The entry rule of the server and of an offline phone. `guest` is undefined for an unrecognised code. */
export function evaluateScan(guest: Guest | undefined, scannedAt: string): ScanOutcome {
  if (!guest) return { result: "invalid", reason: "unknown_code" };
  const reason = getInvalidReason(guest);
  if (reason) return { result: "invalid", reason, guest };
  if (guest.checkedInAt) return { result: "used", checkedInAt: guest.checkedInAt, guest };
  return { result: "valid", checkedInAt: scannedAt, guest: { ...guest, checkedInAt: scannedAt } };
}
