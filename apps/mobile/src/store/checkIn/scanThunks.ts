import { evaluateScan, getTokenHash } from "@rueda/shared/rules/entry";
import type { GuestCheckInRequest, ScanOutcome, ScanRequest } from "@rueda/shared/schemas/checkIn";

import { checkInApi, doorAccessRefused, guestsObserved } from "../../api/checkInApi";
import type { ApiError } from "../../api/client/ApiError";
import type { AppThunk } from "../createStore";
import { selectEventQueuedScans, selectGuestList, selectGuests } from "./checkInSelectors";
import { queuedScanUndone, scanQueued } from "./scanQueueSlice";

/** How long a guest waits for the server before the downloaded list decides. */
const SCAN_TIMEOUT_MS = 2_500;

export interface ScanDecision extends ScanOutcome {
  /** True when the downloaded list decided. */
  isOffline: boolean;
}

interface Scan {
  eventId: string;
  scannerId: string;
  body: ScanRequest | GuestCheckInRequest;
}

/** Resolves with undefined when the server gives no result within `SCAN_TIMEOUT_MS`. */
function requestOutcome({ eventId, body }: Scan): AppThunk<Promise<ScanOutcome | undefined>> {
  return async (dispatch, getState) => {
    const request = dispatch(checkInApi.endpoints.recordScan.initiate({ eventId, body }, { track: false }));
    // Without a list there is no fallback, so the request keeps the default timeout.
    const timer = setTimeout(() => selectGuestList(getState(), eventId) && request.abort(), SCAN_TIMEOUT_MS);
    const { data: outcome, error } = await request;
    clearTimeout(timer);

    if (error?.code === "FORBIDDEN") {
      dispatch(doorAccessRefused(eventId));
      throw error;
    }
    if (outcome?.guest)
      dispatch(guestsObserved({ eventId, guests: [outcome.guest], observedAt: Date.now() }));
    return outcome;
  };
}

function evaluateOffline({ eventId, body }: Scan, scannedAt: string): AppThunk<ScanOutcome | undefined> {
  return (_dispatch, getState) => {
    const guests = selectGuests(getState(), eventId);
    const tokenHash = getTokenHash(body);
    const guest = guests?.find((candidate) => candidate.tokenHash === tokenHash);
    return guests && evaluateScan(guest, scannedAt);
  };
}

/** Asks the server, or else the downloaded list, and queues an admission that the list decided. */
export function submitScan(scan: Scan): AppThunk<Promise<ScanDecision>> {
  return async (dispatch, getState) => {
    const { eventId, scannerId, body } = scan;
    const scannedAt = new Date().toISOString();
    const outcome = dispatch(evaluateOffline(scan, scannedAt));

    // While scans are queued, the server is probably unreachable and does not know those admissions.
    // It is still asked before a refusal, because the list may predate a booking or a payment.
    const hasQueuedScans = selectEventQueuedScans(getState(), eventId).length > 0;
    if (!hasQueuedScans || !outcome || outcome.result === "invalid") {
      const serverOutcome = await dispatch(requestOutcome(scan));
      if (serverOutcome) return { ...serverOutcome, isOffline: false };
    }

    if (!outcome) {
      throw {
        code: "GUEST_LIST_MISSING",
        message: `eventId ${eventId} has no downloaded guest list`
      } satisfies ApiError;
    }
    if (outcome.result === "valid" && outcome.guest) {
      const { bookingId, tokenHash } = outcome.guest;
      dispatch(
        scanQueued({ id: body.id, eventId, scannerId, bookingId, tokenHash, scannedAt, isUndone: false })
      );
    }
    return { ...outcome, isOffline: true };
  };
}

/** Needs the server unless the admission is still in this phone's queue. */
export function undoCheckIn(eventId: string, bookingId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const queuedScan = selectEventQueuedScans(getState(), eventId).find(
      (scan) => scan.bookingId === bookingId && !scan.isUndone
    );
    if (queuedScan) {
      dispatch(queuedScanUndone(queuedScan.id));
      return;
    }
    const request = checkInApi.endpoints.deleteCheckIn.initiate({ eventId, bookingId }, { track: false });
    const guest = await dispatch(request).unwrap();
    dispatch(guestsObserved({ eventId, guests: [guest], observedAt: Date.now() }));
  };
}
