import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";

import type { BookingStatus } from "../schemas/bookings.ts";
import type { Guest, InvalidReason, ScanOutcome } from "../schemas/checkIn.ts";

const TOKEN_HASH_BYTES = 16;

/** A scanned code, or an item of the guest list. */
export type ScanCredential = { qrToken: string } | Pick<Guest, "bookingId" | "tokenHash">;

const invalidReasonsByStatus: Partial<Record<BookingStatus, InvalidReason>> = {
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
export function getInvalidReason(guest: Guest): InvalidReason | undefined {
  return invalidReasonsByStatus[guest.status];
}

/** The entry rule of the server and of an offline phone. `guest` is undefined for an unrecognised code. */
export function evaluateScan(guest: Guest | undefined, scannedAt: string): ScanOutcome {
  if (!guest) return { result: "invalid", reason: "unknown_code" };
  const reason = getInvalidReason(guest);
  if (reason) return { result: "invalid", reason, guest };
  if (guest.checkedInAt) return { result: "used", checkedInAt: guest.checkedInAt, guest };
  return { result: "valid", checkedInAt: scannedAt, guest: { ...guest, checkedInAt: scannedAt } };
}
