import { usePathname } from "expo-router";
import { useCallback, useEffect, useEffectEvent, useRef } from "react";
import { useStore } from "react-redux";

import { changesReceived, selectChangeCursor } from "../../api/client/clientState";
import { useRealtimeClient } from "../../realtime/RealtimeProvider";
import { selectAreChangesUnknown } from "../../store/changes/changesSlice";
import { refetchStaleQueries, refreshQueries, retryFailedQueries } from "../../store/changes/refetchThunks";
import type { RootState } from "../../store/rootReducer";
import { useAppDispatch, useAppSelector } from "../useAppStore";
import { useIsInBackground } from "../useIsInBackground";
import { useFrameListener, useIsRealtimeConnected } from "../useRealtime";
import { useThrottledCallback } from "../useThrottledCallback";

/** Coalesces a stream of changes, such as the bookings of a sales opening on a dashboard. */
const MIN_READ_INTERVAL_MS = 1_000;
const RECOVERY_INTERVAL_MS = 30_000;

/** Reads the changes through the socket when it connects, and whenever the server reports more. */
function useChangeFrames(): void {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const client = useRealtimeClient();
  const isConnected = useIsRealtimeConnected();
  const hasCursor = useAppSelector((state) => selectChangeCursor(state) !== null);

  const readChanges = useCallback(() => {
    const cursor = selectChangeCursor(store.getState());
    if (cursor) client.sendFrame({ type: "read_changes", cursor });
  }, [client, store]);

  useEffect(() => {
    if (isConnected && hasCursor) readChanges();
  }, [hasCursor, isConnected, readChanges]);

  useFrameListener("changes_available", useThrottledCallback(readChanges, MIN_READ_INTERVAL_MS));

  useFrameListener("changes", ({ cursor, tags }) => {
    dispatch(changesReceived({ cursor, tags }));
    // The signal of the app's own write has no tags, and must not start a refetch that the write deferred.
    if (tags.length > 0) void dispatch(refetchStaleQueries());
  });
}

/** On each navigation and periodically, repeats failed queries and, without a socket, asks for the changes. */
function useQueryRecovery(): void {
  const dispatch = useAppDispatch();
  const client = useRealtimeClient();
  const isInBackground = useIsInBackground();
  const areChangesUnknown = useAppSelector(selectAreChangesUnknown);
  const pathname = usePathname();
  const previousPathname = useRef(pathname);

  const recoverQueries = useEffectEvent(() => {
    if (isInBackground) return;
    void dispatch(client.isDisconnected || areChangesUnknown ? refreshQueries() : retryFailedQueries());
  });

  useEffect(() => {
    if (pathname !== previousPathname.current) recoverQueries();
    previousPathname.current = pathname;
    const timer = setInterval(() => recoverQueries(), RECOVERY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [pathname]);

  useFrameListener("ready", () => void dispatch(retryFailedQueries()));
}

/** Keeps every query in use up to date with the server. */
export function useServerChanges(): void {
  useChangeFrames();
  useQueryRecovery();
}
