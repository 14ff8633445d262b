import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";

import { selectSnapshot, snapshotSaved } from "../../store/chat/snapshotsSlice";
import type { Timeline } from "../../store/chat/timeline";
import { selectTimeline, timelineOpened } from "../../store/chat/timelinesSlice";
import { syncTimeline } from "../../store/chat/timelineThunks";
import { useCurrentUser } from "../accounts/useCurrentUser";
import { useAppSelector, useAppStore } from "../useAppStore";
import { useNetworkStatus } from "../useNetworkStatus";
import { useChannelSubscription, useFrameListener } from "../useRealtime";
import { useThrottledCallback } from "../useThrottledCallback";

const SNAPSHOT_INTERVAL_MS = 3_000;

/** Opens the timeline from its snapshot, and keeps the snapshot current. */
function useSnapshot(channel: string, timeline: Timeline): void {
  const { dispatch, getState } = useAppStore();
  const saveSnapshot = useCallback(() => {
    const currentTimeline = selectTimeline(getState(), channel);
    if (currentTimeline.firstSequence > 0) dispatch(snapshotSaved({ channel, timeline: currentTimeline }));
  }, [channel, dispatch, getState]);
  const scheduleSnapshot = useThrottledCallback(saveSnapshot, SNAPSHOT_INTERVAL_MS);

  useEffect(() => {
    dispatch(timelineOpened({ channel, snapshot: selectSnapshot(getState(), channel) }));
  }, [channel, dispatch, getState]);

  useEffect(() => scheduleSnapshot(), [timeline, scheduleSnapshot]);
}

/** Requests that arrive during a sync are combined into one further sync. */
function useSync(channel: string) {
  const { dispatch } = useAppStore();
  const { id: userId } = useCurrentUser();
  const [error, setError] = useState<unknown>();
  const status = useRef({ isRunning: false, isRequested: false });

  async function requestSync() {
    status.current.isRequested = true;
    if (status.current.isRunning) return;
    status.current = { isRunning: true, isRequested: false };
    setError(undefined);
    await dispatch(syncTimeline(channel, userId)).catch(setError);
    status.current.isRunning = false;
    if (status.current.isRequested) await requestSync();
  }

  return { error, requestSync };
}

/** Subscribes to `channel` and keeps its timeline complete while mounted. */
export function useTimeline(channel: string) {
  const timeline = useAppSelector((state) => selectTimeline(state, channel));
  const { isOffline } = useNetworkStatus();
  const { error, requestSync } = useSync(channel);
  const startSync = useEffectEvent(() => void requestSync());
  const outOfOrderCount = timeline.outOfOrderRevisions.length;

  function handleSubscriptionChange(frame: { channel: string }) {
    if (frame.channel === channel) void requestSync();
  }

  useSnapshot(channel, timeline);
  useChannelSubscription(channel);
  useFrameListener("subscribed", handleSubscriptionChange);
  useFrameListener("unsubscribed", handleSubscriptionChange);

  useEffect(() => startSync(), [channel, isOffline]);
  useEffect(() => {
    if (outOfOrderCount > 0) startSync();
  }, [outOfOrderCount]);

  return { timeline, error, requestSync };
}
