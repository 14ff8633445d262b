import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";

import { selectSnapshot, snapshotSaved } from "../../store/chat/snapshotsSlice";
import { fetchChatSummary } from "../../store/chat/summaryThunks";
import type { Timeline } from "../../store/chat/timeline";
import { selectTimeline, timelineOpened } from "../../store/chat/timelinesSlice";
import { syncTimeline, waitForPendingLoads } from "../../store/chat/timelineThunks";
import { useCurrentUser } from "../accounts/useCurrentUser";
import { useAppSelector, useAppStore } from "../useAppStore";
import { useNetworkStatus } from "../useNetworkStatus";
import { useFrameListener } from "../useRealtime";
import { useThrottledCallback } from "../useThrottledCallback";
import { useChatSummary } from "./useChatSummary";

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
  const [hasSynced, setHasSynced] = useState(false);
  const [isSyncing, setIsSyncing] = useState(false);
  const [error, setError] = useState<unknown>();
  const status = useRef({ isRunning: false, isRequested: false });

  async function requestSync() {
    status.current.isRequested = true;
    if (status.current.isRunning) return;
    status.current = { isRunning: true, isRequested: false };
    setError(undefined);
    setIsSyncing(true);
    await dispatch(syncTimeline(channel)).then(() => setHasSynced(true), setError);
    setIsSyncing(false);
    status.current.isRunning = false;
    if (status.current.isRequested) await requestSync();
  }

  return { error, hasSynced, isSyncing, requestSync };
}

/** Subscribes to `channel` and keeps its timeline complete while mounted. */
export function useTimeline(channel: string) {
  const { dispatch, getState } = useAppStore();
  const { id: userId } = useCurrentUser();
  const { isOffline } = useNetworkStatus();
  const timeline = useAppSelector((state) => selectTimeline(state, channel));
  const summary = useChatSummary(channel);
  const { error, hasSynced, isSyncing, requestSync } = useSync(channel);
  const startSync = useEffectEvent(() => void requestSync());
  const retryFailedSync = useEffectEvent(() => void (error && requestSync()));
  const isMember = summary !== undefined;
  const outOfOrderCount = timeline.outOfOrderRevisions.length;

  /** Sends no request when the timeline can have missed neither a change nor a read. */
  async function loadMissedUpdates(channelRevision: number) {
    await waitForPendingLoads(channel);
    const { messages, revision, recipientReadSequence } = selectTimeline(getState(), channel);
    const lastOwnSequence = messages.findLast(({ senderId }) => senderId === userId)?.sequence ?? 0;
    if (error || revision < channelRevision) await requestSync();
    else if (lastOwnSequence > recipientReadSequence) await dispatch(fetchChatSummary(channel));
  }

  useSnapshot(channel, timeline);
  useFrameListener("subscribed", (frame) => {
    if (frame.channel === channel) void loadMissedUpdates(frame.revision ?? Infinity);
  });
  useFrameListener("unsubscribed", (frame) => {
    if (frame.channel === channel && isMember) void requestSync();
  });

  useEffect(() => startSync(), [channel]);
  useEffect(() => {
    if (!isOffline) retryFailedSync();
  }, [isOffline]);
  useEffect(() => {
    if (outOfOrderCount > 0) startSync();
  }, [outOfOrderCount]);

  return { timeline, summary, error, hasSynced, isSyncing, requestSync };
}
