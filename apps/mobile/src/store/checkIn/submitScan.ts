import { getTokenHash } from "@rueda/shared/rules/entry";
import type { ScanRequest } from "@rueda/shared/schemas/checkIn";

import { isApiError, type ApiError } from "../../api/client/ApiError";
import type { AppThunk } from "../createStore";
import { selectQueuedScans } from "./checkInSelectors";
import type { Checkpoint, CheckpointOutcome, ScanDecision } from "./Checkpoint";
import { scanQueued } from "./scanQueueSlice";

/** How long a scan waits for the server before the downloaded list decides. */
const SCAN_TIMEOUT_MS = 2_500;

/** Resolves with undefined when the server gives no result. Without `hasList`, the default timeout applies. */
function requestOutcome<Outcome extends CheckpointOutcome>(
  checkpoint: Checkpoint<Outcome>,
  { body, hasList }: { body: ScanRequest; hasList: boolean }
): AppThunk<Promise<Outcome | undefined>> {
  return async (dispatch) => {
    const request = dispatch(checkpoint.sendScan(body));
    const timer = setTimeout(() => hasList && request.abort(), SCAN_TIMEOUT_MS);
    try {
      const outcome = await request.unwrap();
      dispatch(checkpoint.createUpdateAction(outcome));
      return outcome;
    } catch (error) {
      if (!isApiError(error) || error.code !== "FORBIDDEN") return undefined;
      dispatch(checkpoint.createRefusalAction());
      throw error;
    } finally {
      clearTimeout(timer);
    }
  };
}

/** Asks the server, or else the downloaded list, and queues a valid scan that the list decided. */
export function submitScan<Outcome extends CheckpointOutcome>(
  checkpoint: Checkpoint<Outcome>,
  { scannerId, body }: { scannerId: string; body: ScanRequest }
): AppThunk<Promise<ScanDecision<Outcome>>> {
  return async (dispatch, getState) => {
    const { target } = checkpoint;
    const scan = { id: body.id, tokenHash: getTokenHash(body), scannedAt: new Date().toISOString() };
    const { outcome, bookingId } = checkpoint.evaluateOffline(getState(), scan) ?? {};

    // While scans are queued, the server is probably unreachable and does not know them.
    // It is still asked before a refusal, because the list may predate a booking or a payment.
    const hasQueuedScans = selectQueuedScans(getState()).some(
      ({ eventId, routeId }) => eventId === target.eventId && routeId === target.routeId
    );
    if (!hasQueuedScans || !outcome || outcome.result === "invalid") {
      const serverOutcome = await dispatch(
        requestOutcome(checkpoint, { body, hasList: outcome !== undefined })
      );
      if (serverOutcome) return { ...serverOutcome, scanId: scan.id, isOffline: false };
    }

    if (!outcome) {
      throw {
        code: "GUEST_LIST_MISSING",
        message: `eventId ${target.eventId} has no downloaded list`
      } satisfies ApiError;
    }
    if (outcome.result === "valid" && bookingId) {
      dispatch(scanQueued({ ...scan, ...target, scannerId, bookingId, isUndone: false }));
    }
    return { ...outcome, scanId: scan.id, isOffline: true };
  };
}
