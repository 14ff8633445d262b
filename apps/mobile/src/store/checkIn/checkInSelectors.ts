import { createSelector } from "@reduxjs/toolkit";
import type { Guest } from "@rueda/shared/schemas/checkIn";

import { selectUser } from "../accounts/accountSlice";
import type { RootState } from "../rootReducer";

const selectEventId = (_state: RootState, eventId: string) => eventId;

export const selectQueuedScans = createSelector(
  [(state: RootState) => state.scanQueue, (state: RootState) => selectUser(state)?.id],
  (scans, userId) => scans.filter((scan) => scan.scannerId === userId)
);

export const selectEventQueuedScans = createSelector([selectQueuedScans, selectEventId], (scans, eventId) =>
  scans.filter((scan) => scan.eventId === eventId)
);

export const selectGuestList = (state: RootState, eventId: string) => state.guestLists[eventId];

/** The downloaded list with later updates and queued admissions applied. Undefined before the first download. */
export const selectGuests = createSelector(
  [selectGuestList, (state: RootState) => state.guestUpdates, selectEventQueuedScans, selectEventId],
  (list, updates, queuedScans, eventId): Guest[] | undefined => {
    if (!list) return undefined;

    const guests = new Map(list.guests.map((guest) => [guest.bookingId, guest]));
    for (const update of Object.values(updates)) {
      if (update?.eventId !== eventId) continue;
      // An update has no `phone`.
      guests.set(update.guest.bookingId, { ...guests.get(update.guest.bookingId), ...update.guest });
    }
    for (const { bookingId, scannedAt, isUndone } of queuedScans) {
      const guest = guests.get(bookingId);
      if (guest && !isUndone)
        guests.set(bookingId, { ...guest, checkedInAt: guest.checkedInAt ?? scannedAt });
    }
    return [...guests.values()];
  }
);
