import { configureStore, type ThunkAction, type UnknownAction } from "@reduxjs/toolkit";
import { identity } from "es-toolkit";
import { rememberEnhancer, rememberReducer } from "redux-remember";

import { baseApi } from "../api/client/baseApi";
import type { DeviceServices } from "../device/DeviceServices";
import { createSessionMiddleware } from "./accounts/sessionMiddleware";
import { changesMiddleware } from "./changes/changesMiddleware";
import { createStorageDriver } from "./persistence/createStorageDriver";
import { offlineCacheMiddleware } from "./persistence/offlineCacheMiddleware";
import { restoreState } from "./persistence/restoreState";
import { selectHasWriteFailed, storageStatusChanged } from "./persistence/storageStatusSlice";
import { persistedSlices, rootReducer, type RootState } from "./rootReducer";

export const STORAGE_KEY_PREFIX = "rueda.";
/** Replaces redux-remember's throttle, which stops saving for as long as the device clock is set back. */
const PERSIST_DEBOUNCE_MS = 25;

export function createStore(services: DeviceServices, apiUrl: string) {
  const persistedKeys = persistedSlices.map((slice) => slice.reducerPath);

  function updateStorageStatus(hasWriteFailed: boolean): void {
    if (hasWriteFailed === selectHasWriteFailed(store.getState())) return;
    store.dispatch(storageStatusChanged({ hasWriteFailed }));
  }

  const store = configureStore({
    reducer: rememberReducer<RootState, UnknownAction, Partial<RootState>>(rootReducer),
    preloadedState: { network: { apiUrl, isOffline: false } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks traverse the whole cache on every action, and uploads pass a Blob as an argument.
        immutableCheck: false,
        serializableCheck: false
      })
        .prepend(createSessionMiddleware(services))
        .concat(changesMiddleware, offlineCacheMiddleware, baseApi.middleware),
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers().prepend(
        rememberEnhancer(createStorageDriver(updateStorageStatus), persistedKeys, {
          prefix: STORAGE_KEY_PREFIX,
          persistDebounce: PERSIST_DEBOUNCE_MS,
          serialize: identity,
          unserialize: identity,
          migrate: (storedState): object => restoreState(storedState, store.getState())
        })
      )
  });
  return store;
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore["dispatch"];
export type AppThunk<Result = void> = ThunkAction<Result, RootState, DeviceServices, UnknownAction>;
