import { combineSlices, type UnknownAction } from "@reduxjs/toolkit";

import { baseApi } from "../api/client/baseApi";
import { signedOut } from "../api/client/clientState";
import { accountSlice } from "./accounts/accountSlice";
import { authSlice } from "./accounts/authSlice";
import { deviceSlice } from "./accounts/deviceSlice";
import { passengerListsSlice } from "./boarding/passengerListsSlice";
import { busBroadcastSlice } from "./bus/busBroadcastSlice";
import { changesSlice } from "./changes/changesSlice";
import { autoTranslationSlice } from "./chat/autoTranslationSlice";
import { draftsSlice } from "./chat/draftsSlice";
import { outboxSlice } from "./chat/outboxSlice";
import { snapshotsSlice } from "./chat/snapshotsSlice";
import { summariesSlice } from "./chat/summariesSlice";
import { timelinesSlice } from "./chat/timelinesSlice";
import { translationChoicesSlice } from "./chat/translationChoicesSlice";
import { guestListsSlice } from "./checkIn/guestListsSlice";
import { guestUpdatesSlice } from "./checkIn/guestUpdatesSlice";
import { scanQueueSlice } from "./checkIn/scanQueueSlice";
import { linkCodesSlice } from "./events/linkCodesSlice";
import { locationSharingSlice } from "./locations/locationSharingSlice";
import { pendingPathSlice } from "./navigation/pendingPathSlice";
import { busyRetriesSlice } from "./network/busyRetriesSlice";
import { networkSlice } from "./network/networkSlice";
import { offlineCacheSlice } from "./persistence/offlineCacheSlice";
import { persistenceSlice } from "./persistence/persistenceSlice";
import { favouriteChangesSlice } from "./programme/favouriteChangesSlice";
import { storageStatusSlice } from "./persistence/storageStatusSlice";
import { favouritesSlice } from "./programme/favouritesSlice";

/** Saved to AsyncStorage and restored at launch. */
export const persistedSlices = [
  persistenceSlice,
  offlineCacheSlice,
  accountSlice,
  deviceSlice,
  autoTranslationSlice,
  draftsSlice,
  outboxSlice,
  snapshotsSlice,
  guestListsSlice,
  guestUpdatesSlice,
  passengerListsSlice,
  scanQueueSlice,
  locationSharingSlice,
  favouriteChangesSlice,
  favouritesSlice
] as const;

const combinedReducer = combineSlices(
  baseApi,
  authSlice,
  busBroadcastSlice,
  busyRetriesSlice,
  changesSlice,
  linkCodesSlice,
  networkSlice,
  pendingPathSlice,
  storageStatusSlice,
  summariesSlice,
  timelinesSlice,
  translationChoicesSlice,
  ...persistedSlices
);

export type RootState = ReturnType<typeof combinedReducer>;

/**
 * Sign-out resets every slice that is not named here, so a new slice cannot leak data to the next account.
 * Queued scans are discarded only by `SignOutSheet`, after its warning.
 */
export function rootReducer(state: Partial<RootState> | undefined, action: UnknownAction): RootState {
  if (!signedOut.match(action)) return combinedReducer(state, action);
  // A sign-out at launch means that the stored account was unreadable. Its unsent messages wait for it.
  const chatOutbox = state?.auth?.status === "restoring" ? state.chatOutbox : undefined;
  return combinedReducer(
    { network: state?.network, device: state?.device, scanQueue: state?.scanQueue, chatOutbox },
    action
  );
}
