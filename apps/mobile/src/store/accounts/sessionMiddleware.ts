import { createListenerMiddleware, type ThunkDispatch, type UnknownAction } from "@reduxjs/toolkit";
import { Image } from "expo-image";

import { baseApi } from "../../api/client/baseApi";
import { signedOut, tokensReceived, stateRehydrated } from "../../api/client/clientState";
import type { DeviceServices } from "../../device/DeviceServices";
import { getDeviceLanguage, i18n } from "../../i18n/i18n";
import type { RootState } from "../rootReducer";
import { selectUser } from "./accountSlice";
import { restoreSession } from "./sessionThunks";
import { removeTokens, writeTokens } from "./storedTokens";

type Dispatch = ThunkDispatch<RootState, DeviceServices, UnknownAction>;

/** Applies the session's changes to everything outside the store. */
export function createSessionMiddleware(services: DeviceServices) {
  const { middleware, startListening } = createListenerMiddleware<RootState, Dispatch>();

  startListening({
    actionCreator: stateRehydrated,
    effect: (_action, { dispatch }) => dispatch(restoreSession())
  });

  startListening({
    actionCreator: tokensReceived,
    effect: ({ payload }) => writeTokens(services.tokenStorage, payload)
  });

  startListening({
    actionCreator: signedOut,
    effect: async (_action, { dispatch }) => {
      dispatch(baseApi.util.resetApiState());
      await Promise.all([
        removeTokens(services.tokenStorage),
        services.notifications.clearAll(),
        services.fileSharing.deleteCachedFiles(),
        services.photoStorage.deleteAllPhotos(),
        Image.clearMemoryCache(),
        Image.clearDiskCache()
      ]);
    }
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectUser(state)?.language !== selectUser(previousState)?.language,
    effect: async (_action, { getState }) => {
      await i18n.changeLanguage(selectUser(getState())?.language ?? getDeviceLanguage());
    }
  });

  return middleware;
}
