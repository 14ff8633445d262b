import { createSelector } from "@reduxjs/toolkit";
import { applyBoarding, findSeat } from "@rueda/shared/rules/boarding";
import type { Passenger } from "@rueda/shared/schemas/boarding";
import { groupBy } from "es-toolkit";

import { selectQueuedScans } from "../checkIn/checkInSelectors";
import type { QueuedScan } from "../checkIn/scanQueueSlice";
import type { RootState } from "../rootReducer";

export const selectPassengerList = (state: RootState, eventId: string) => state.passengerLists[eventId];

function applyQueuedScan(passenger: Passenger, { id, routeId, scannedAt, isUndone }: QueuedScan): Passenger {
  if (!routeId) return passenger;
  const boarding = findSeat(passenger, routeId)?.boarding;
  if (boarding && boarding.id !== id) return passenger;
  return applyBoarding(passenger, routeId, isUndone ? null : { id, boardedAt: scannedAt });
}

/** The passengers of every route, with queued boardings applied. Undefined before the first download. */
export const selectPassengers = createSelector(
  [selectPassengerList, selectQueuedScans],
  (list, queuedScans): Passenger[] | undefined => {
    if (!list) return undefined;
    const scansByBookingId = groupBy(queuedScans, ({ bookingId }) => bookingId);
    return Object.values(list.entries).map(({ passenger }) =>
      (scansByBookingId[passenger.bookingId] ?? []).reduce(applyQueuedScan, passenger)
    );
  }
);
