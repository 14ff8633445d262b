import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { setupListeners } from "@reduxjs/toolkit/query/react";
import { withTimeout } from "es-toolkit";
import { AppState } from "react-native";

import { isApiError } from "../../api/client/ApiError";
import { baseApi } from "../../api/client/baseApi";
import { selectApiUrl, selectIsOffline } from "../../api/client/clientState";
import { pushApi } from "../../api/pushApi";
import { refreshQueries, retryFailedQueries } from "../changes/refetchThunks";
import type { AppStore } from "../createStore";
import { connectivityChanged } from "./networkSlice";

const PROBE_TIMEOUT_MS = 3_000;
const PROBE_INTERVAL_MS = 10_000;

/** A 429 for the IP address that a whole hotel shares still proves that the API is reachable. */
const isApiResponse = async (response: Response) => response.status < 500;

function probeApi(healthUrl: string): Promise<boolean> {
  return withTimeout(() => fetch(healthUrl), PROBE_TIMEOUT_MS).then(isApiResponse, () => false);
}

function subscribeToConnectivity(healthUrl: string, setOffline: (isOffline: boolean) => void): () => void {
  let latestState: NetInfoState | undefined;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  async function handleState(state: NetInfoState) {
    latestState = state;
    clearTimeout(probeTimer);
    if (state.isConnected === false) return setOffline(true);
    // `null` means unknown, which counts as online.
    if (state.isInternetReachable !== false) return setOffline(false);

    // Android also reports false for a network that blocks only Google's connectivity check.
    const isReachable = await probeApi(healthUrl);
    if (state !== latestState) return;
    setOffline(!isReachable);
    if (!isReachable) probeTimer = setTimeout(() => handleState(state), PROBE_INTERVAL_MS);
  }

  NetInfo.configure({
    reachabilityUrl: healthUrl,
    reachabilityTest: isApiResponse,
    useNativeReachability: false
  });
  const unsubscribe = NetInfo.addEventListener(handleState);
  return () => {
    unsubscribe();
    latestState = undefined;
    clearTimeout(probeTimer);
  };
}

/** A request that was sent before a suspension or a change of network may never be answered. */
function retryInterruptedQueries({ dispatch }: AppStore): void {
  for (const query of dispatch(baseApi.util.getRunningQueriesThunk())) {
    void query.then(({ error }) => {
      if (isApiError(error) && error.status === undefined) void query.refetch();
    });
  }
}

/** Tracks connectivity and brings the queries up to date on reconnect and focus. Returns the unsubscribe function. */
export function monitorNetwork(store: AppStore): () => void {
  return setupListeners(store.dispatch, (dispatch, { onOnline, onOffline, onFocus, onFocusLost }) => {
    const unsubscribeFromConnectivity = subscribeToConnectivity(
      `${selectApiUrl(store.getState())}/health`,
      (isOffline) => {
        if (isOffline === selectIsOffline(store.getState())) return;
        dispatch(connectivityChanged({ isOffline }));
        if (isOffline) return void dispatch(onOffline());
        // The socket reads the missed changes when it has reconnected.
        retryInterruptedQueries(store);
        void store.dispatch(retryFailedQueries());
        dispatch(onOnline());
      }
    );

    const appStateSubscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") return void dispatch(onFocusLost());
      // A reachability request can fail merely because the app was suspended.
      void NetInfo.refresh();
      retryInterruptedQueries(store);
      void store.dispatch(refreshQueries());
      // The user may have changed a permission in the system's settings.
      dispatch(pushApi.util.invalidateTags(["PushPermission"]));
      dispatch(onFocus());
    });

    return () => {
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
    };
  });
}
