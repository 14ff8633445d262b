import { evaluateScan } from "@rueda/shared/rules/entry";
import { evaluateHandover } from "@rueda/shared/rules/extraHandovers";
import type { ExtraHandover, Guest, ScanOutcome } from "@rueda/shared/schemas/checkIn";

/** Adds the checks that only the server can make: `guest` is any event's, and a transfer replaces its code. */
export function evaluateEventScan(
  guest: (Guest & { eventId: string }) | undefined,
  scan: { id: string; eventId: string; tokenHash: string; handover: ExtraHandover | null },
  scannedAt: string
): ScanOutcome {
  if (guest?.tokenHash !== scan.tokenHash) return { result: "invalid", reason: "unknown_code" };
  if (guest.eventId !== scan.eventId) return { result: "invalid", reason: "other_event" };
  if (scan.handover) return evaluateHandover(guest, { ...scan.handover, scanId: scan.id });
  return evaluateScan(guest, scannedAt);
}
