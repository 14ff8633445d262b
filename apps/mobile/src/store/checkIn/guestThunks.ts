import type { Guest } from "@rueda/shared/schemas/checkIn";

import { checkInApi, guestsObserved } from "../../api/checkInApi";
import type { AppThunk } from "../createStore";
import { selectGuest, selectQueuedDoorScans, selectServerGuest } from "./checkInSelectors";
import { queuedScanUndone } from "./scanQueueSlice";

/** Undoes one check-in or handover. It needs the server unless the scan is still in this phone's queue. */
export function undoScan(eventId: string, scanId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectQueuedDoorScans(getState(), eventId).some(({ id }) => id === scanId)) {
      dispatch(queuedScanUndone(scanId));
      return;
    }
    const request = checkInApi.endpoints.deleteScan.initiate({ eventId, scanId }, { track: false });
    dispatch(guestsObserved(eventId, [await dispatch(request).unwrap()]));
  };
}

/**
 * Undoes the check-in that `scanId` made or, without `scanId`, the one that `guest` shows.
 * `isCheckedInElsewhere` is true when the server reports another scan that stays in effect.
 */
export function undoCheckIn(
  eventId: string,
  { bookingId, checkedInAt }: Guest,
  scanId?: string
): AppThunk<Promise<{ isCheckedInElsewhere: boolean }>> {
  return async (dispatch, getState) => {
    const queuedScan = selectQueuedDoorScans(getState(), eventId).find(
      (scan) => scan.bookingId === bookingId && !scan.handover && !scan.isUndone
    );
    if (queuedScan) {
      dispatch(queuedScanUndone(queuedScan.id));
      return { isCheckedInElsewhere: false };
    }

    if (scanId) {
      await dispatch(undoScan(eventId, scanId));
    } else if (checkedInAt) {
      const input = { eventId, bookingId, expectedCheckedInAt: checkedInAt };
      const request = checkInApi.endpoints.deleteCheckIn.initiate(input, { track: false });
      dispatch(guestsObserved(eventId, [await dispatch(request).unwrap()]));
    }
    return { isCheckedInElsewhere: Boolean(selectGuest(getState(), eventId, bookingId)?.checkedInAt) };
  };
}

/** Applies a payment of the whole balance to the downloaded list, without a request. */
export function markGuestPaid(eventId: string, bookingId: string): AppThunk<void> {
  return (dispatch, getState) => {
    const guest = selectServerGuest(getState(), eventId, bookingId);
    if (guest) dispatch(guestsObserved(eventId, [{ ...guest, status: "paid", outstandingCents: 0 }]));
  };
}
