import { findSeat } from "@rueda/shared/rules/boarding";

import { boardingApi, passengersObserved, type RouteKey } from "../../api/boardingApi";
import { selectQueuedScans } from "../checkIn/checkInSelectors";
import { queuedScanUndone } from "../checkIn/scanQueueSlice";
import type { AppThunk } from "../createStore";

/**
 * Needs the server unless the boarding is still in this phone's queue. `isBoardedAgain` is true when the
 * server reports a later boarding, which stays in effect.
 */
export function undoBoarding(
  { eventId, routeId }: RouteKey,
  boardingId: string
): AppThunk<Promise<{ isBoardedAgain: boolean }>> {
  return async (dispatch, getState) => {
    if (selectQueuedScans(getState()).some(({ id }) => id === boardingId)) {
      dispatch(queuedScanUndone(boardingId));
      return { isBoardedAgain: false };
    }
    const request = boardingApi.endpoints.deleteBoarding.initiate({ routeId, boardingId }, { track: false });
    const passenger = await dispatch(request).unwrap();
    dispatch(passengersObserved(eventId, [passenger]));
    return { isBoardedAgain: Boolean(findSeat(passenger, routeId)?.boarding) };
  };
}
