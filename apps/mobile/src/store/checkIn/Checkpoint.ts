import type { UnknownAction } from "@reduxjs/toolkit";
import type { ScanRequest, ScanResult } from "@rueda/shared/schemas/checkIn";

import type { AppThunk } from "../createStore";
import type { RootState } from "../rootReducer";
import type { QueuedScan } from "./scanQueueSlice";

export interface CheckpointOutcome {
  result: ScanResult;
}

/** One purpose of a booking's code: entry, the handover of an extra, or boarding a route. */
export interface Checkpoint<Outcome extends CheckpointOutcome> {
  /** Stored with each queued scan. */
  target: Pick<QueuedScan, "eventId" | "routeId" | "handover">;
  /** Decides from the downloaded list. Returns undefined before the first download. */
  evaluateOffline(
    state: RootState,
    scan: Pick<QueuedScan, "id" | "tokenHash" | "scannedAt">
  ): { outcome: Outcome; bookingId?: string } | undefined;
  sendScan(body: ScanRequest): AppThunk<{ abort(): void; unwrap(): Promise<Outcome> }>;
  /** The action that applies the server's `outcome` to the downloaded list. */
  createUpdateAction(outcome: Outcome): UnknownAction;
  /** The action that deletes the downloaded list of a user who has lost access. */
  createRefusalAction(): UnknownAction;
}

export type ScanDecision<Outcome extends CheckpointOutcome = CheckpointOutcome> = Outcome & {
  scanId: string;
  /** True when the downloaded list decided. */
  isOffline: boolean;
};
