import { evaluateScan } from "@rueda/shared/rules/entry";
import type { Guest, ScanOutcome } from "@rueda/shared/schemas/checkIn";

/** Adds the checks that only the server can make: `guest` is any event's, and a transfer replaces its code. */
export function evaluateEventScan(
  guest: (Guest & { eventId: string }) | undefined,
  scan: { eventId: string; tokenHash: string },
  scannedAt: string
): ScanOutcome {
  if (guest?.tokenHash !== scan.tokenHash) return { result: "invalid", reason: "unknown_code" };
  if (guest.eventId !== scan.eventId) return { result: "invalid", reason: "other_event" };
  return evaluateScan(guest, scannedAt);
}
