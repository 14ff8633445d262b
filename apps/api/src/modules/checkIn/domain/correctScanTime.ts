import { addMilliseconds } from "date-fns/addMilliseconds";
import { clamp } from "date-fns/clamp";
import { differenceInMilliseconds } from "date-fns/differenceInMilliseconds";
import { subYears } from "date-fns/subYears";

/** A smaller difference between the clocks cannot be told from the latency of the upload. */
const CLOCK_TOLERANCE_MS = 60_000;

/** Converts `scannedAt` from the phone's clock, which showed `sentAt` when the server's showed `now`. */
export function correctScanTime(scannedAt: string, sentAt: string, now: Date): string {
  const offsetMs = differenceInMilliseconds(now, sentAt);
  const corrected = addMilliseconds(scannedAt, Math.abs(offsetMs) > CLOCK_TOLERANCE_MS ? offsetMs : 0);
  return clamp(corrected, { start: subYears(now, 1), end: now }).toISOString();
}
