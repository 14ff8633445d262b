import { combineSlices, type UnknownAction } from "@reduxjs/toolkit";

import { baseApi } from "../api/baseApi";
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
  locationSharingSlice,
  favouritesSlice
] as const;

const combinedReducer = combineSlices(
  baseApi,
  authSlice,
  busBroadcastSlice,
  networkSlice,
  ...persistedSlices
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Sign-out resets every slice except `network`, so a new slice cannot leak data to the next account. */
export function rootReducer(state: Partial<RootState> | undefined, action: UnknownAction): RootState {
  return combinedReducer(signedOut.match(action) ? { network: state?.network } : state, action);
}
