import NetInfo from "@react-native-community/netinfo";
import { setupListeners } from "@reduxjs/toolkit/query/react";
import { AppState } from "react-native";

import type { AppStore } from "./createStore";
import { connectivityChanged, selectApiUrl, selectIsOffline } from "./networkSlice";

/** Tracks connectivity and triggers refetching on reconnect and focus. Returns the unsubscribe function. */
export function monitorNetwork(store: AppStore): () => void {
  NetInfo.configure({
    reachabilityUrl: `${selectApiUrl(store.getState())}/health`,
    // A 429 for the IP address that a whole hotel shares still proves that the API is reachable.
    reachabilityTest: (response) => Promise.resolve(response.status < 500),
    useNativeReachability: false
  });

  return setupListeners(store.dispatch, (dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
    const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // `null` means unknown, which counts as online.
      const isOffline = isConnected === false || isInternetReachable === false;
      if (isOffline === selectIsOffline(store.getState())) return;
      dispatch(connectivityChanged({ isOffline }));
      dispatch(isOffline ? onOffline() : onOnline());
    });
    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      // A reachability request can fail merely because the app was suspended.
      if (appState === "active") void NetInfo.refresh();
      dispatch(appState === "active" ? onFocus() : onFocusLost());
    });

    return () => {
      unsubscribeFromNetInfo();
      appStateSubscription.remove();
    };
  });
}
