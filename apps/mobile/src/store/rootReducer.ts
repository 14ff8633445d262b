import { combineSlices, type UnknownAction } from "@reduxjs/toolkit";

import { baseApi } from "../api/baseApi";
import { autoTranslationSlice } from "../chat/autoTranslationSlice";
import { draftsSlice } from "../chat/draftsSlice";
import { outboxSlice } from "../chat/outboxSlice";
import { snapshotsSlice } from "../chat/snapshotsSlice";
import { timelinesSlice } from "../chat/timelinesSlice";
import { guestListsSlice } from "../entry/guestListsSlice";
import { guestUpdatesSlice } from "../entry/guestUpdatesSlice";
import { scanQueueSlice } from "../entry/scanQueueSlice";
import { busBroadcastSlice } from "../location/busBroadcastSlice";
import { locationSharingSlice } from "../location/locationSharingSlice";
import { accountSlice } from "./accountSlice";
import { authSlice, signedOut } from "./authSlice";
import { favouritesSlice } from "./favouritesSlice";
import { networkSlice } from "./networkSlice";
import { offlineCacheSlice } from "./persistence/offlineCacheSlice";
import { persistenceSlice } from "./persistence/persistenceSlice";

/** Saved to AsyncStorage and restored at launch. */
export const persistedSlices = [
  persistenceSlice,
  offlineCacheSlice,
  accountSlice,
  autoTranslationSlice,
  draftsSlice,
  outboxSlice,
  snapshotsSlice,
  guestListsSlice,
  guestUpdatesSlice,
  scanQueueSlice,
  locationSharingSlice,
  favouritesSlice
] as const;

const combinedReducer = combineSlices(
  baseApi,
  authSlice,
  busBroadcastSlice,
  networkSlice,
  timelinesSlice,
  ...persistedSlices
);

export type RootState = ReturnType<typeof combinedReducer>;

/**
 * Sign-out resets every slice that is not named here, so a new slice cannot leak data to the next account.
 * Queued scans are discarded only by `SignOutSheet`, after its warning.
 */
export function rootReducer(state: Partial<RootState> | undefined, action: UnknownAction): RootState {
  if (!signedOut.match(action)) return combinedReducer(state, action);
  return combinedReducer({ network: state?.network, scanQueue: state?.scanQueue }, action);
}
