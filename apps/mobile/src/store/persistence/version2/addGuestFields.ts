import { mapValues } from "es-toolkit";

import type { PersistedState } from "../migrations";

interface Version1Guest {
  extras: object[];
}

function upgradeGuest(guest: Version1Guest) {
  const extras = guest.extras.map((extra) => ({ ...extra, extraId: null }));
  return { ...guest, extras, handovers: [], roomOptionName: null, roomNumber: null };
}

/** The scan queue needs no change: a version 1 scan is a check-in. */
export function addGuestFields(state: PersistedState): PersistedState {
  const lists = (state.guestLists ?? {}) as Record<string, { guests: Version1Guest[] }>;
  const updates = (state.guestUpdates ?? {}) as Record<string, { guest: Version1Guest }>;
  return {
    ...state,
    guestLists: mapValues(lists, (list) => ({ ...list, guests: list.guests.map(upgradeGuest) })),
    guestUpdates: mapValues(updates, (update) => ({ ...update, guest: upgradeGuest(update.guest) }))
  };
}
