import { createSelector } from "@reduxjs/toolkit";
import type { Guest } from "@rueda/shared/schemas/checkIn";

import { selectUser } from "../accounts/accountSlice";
import type { RootState } from "../rootReducer";
import type { QueuedScan } from "./scanQueueSlice";

const selectEventId = (_state: RootState, eventId: string) => eventId;

export const selectQueuedScans = createSelector(
  [(state: RootState) => state.scanQueue, (state: RootState) => selectUser(state)?.id],
  (scans, userId) => scans.filter((scan) => scan.scannerId === userId)
);

/** The event's queued check-ins and handovers. */
export const selectQueuedDoorScans = createSelector([selectQueuedScans, selectEventId], (scans, eventId) =>
  scans.filter((scan) => scan.eventId === eventId && !scan.routeId)
);

export const selectGuestList = (state: RootState, eventId: string) => state.guestLists[eventId];

function applyQueuedScan(guest: Guest, { id, handover, scannedAt, isUndone }: QueuedScan): Guest {
  if (!handover) return isUndone ? guest : { ...guest, checkedInAt: guest.checkedInAt ?? scannedAt };
  // The server reports a queued scan already when only the response to its request was lost.
  const otherHandovers = guest.handovers.filter(({ scanId }) => scanId !== id);
  return {
    ...guest,
    handovers: isUndone ? otherHandovers : [...otherHandovers, { ...handover, scanId: id }]
  };
}

/** The downloaded list with later updates and queued scans applied. Undefined before the first download. */
export const selectGuests = createSelector(
  [selectGuestList, (state: RootState) => state.guestUpdates, selectQueuedDoorScans, selectEventId],
  (list, updates, queuedScans, eventId): Guest[] | undefined => {
    if (!list) return undefined;

    const guests = new Map(list.guests.map((guest) => [guest.bookingId, guest]));
    for (const update of Object.values(updates)) {
      if (update?.eventId !== eventId) continue;
      // An update has no `phone`.
      guests.set(update.guest.bookingId, { ...guests.get(update.guest.bookingId), ...update.guest });
    }
    for (const scan of queuedScans) {
      const guest = guests.get(scan.bookingId);
      if (guest) guests.set(scan.bookingId, applyQueuedScan(guest, scan));
    }
    return [...guests.values()];
  }
);

/** The guest as the server last reported them, without queued scans. */
export function selectServerGuest(state: RootState, eventId: string, bookingId: string): Guest | undefined {
  const listedGuests = selectGuestList(state, eventId)?.guests;
  return state.guestUpdates[bookingId]?.guest ?? listedGuests?.find((guest) => guest.bookingId === bookingId);
}

/** Also finds a guest who was scanned before the first download. */
export function selectGuest(state: RootState, eventId: string, bookingId: string): Guest | undefined {
  const listedGuest = selectGuests(state, eventId)?.find((guest) => guest.bookingId === bookingId);
  return listedGuest ?? selectServerGuest(state, eventId, bookingId);
}
