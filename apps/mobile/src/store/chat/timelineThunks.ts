import { MAX_PAGE_SIZE } from "@rueda/shared/limits";
import type { Message } from "@rueda/shared/schemas/chat";
import { memoize, Mutex } from "es-toolkit";

import { chatApi, type MessagePageRequest } from "../../api/chatApi";
import { isPermanentError } from "../../api/client/ApiError";
import type { Page } from "../../api/client/pagination";
import type { AppThunk } from "../createStore";
import { fetchChatSummary } from "./summaryThunks";
import { getOpeningSequence, MAX_CATCH_UP_MESSAGE_COUNT } from "./timeline";
import {
  changesLoaded,
  earlierPageLoaded,
  latestPageLoaded,
  selectTimeline,
  timelineCleared
} from "./timelinesSlice";

/** Loaded above the first unread message, so that opening there does not request an earlier page. */
const CONTEXT_MESSAGE_COUNT = 25;

const getChannelMutex = memoize<(channel: string) => Mutex>(() => new Mutex());

async function runExclusively(channel: string, load: () => Promise<void>): Promise<void> {
  const mutex = getChannelMutex(channel);
  await mutex.acquire();
  await load().finally(() => mutex.release());
}

export function waitForPendingLoads(channel: string): Promise<void> {
  return runExclusively(channel, async () => {});
}

function unwrapResult<Data>(
  channel: string,
  { data, error }: { data?: Data; error?: unknown }
): AppThunk<Data> {
  return (dispatch) => {
    if (data && !error) return data;
    // The user is no longer a member of the channel.
    if (isPermanentError(error)) dispatch(timelineCleared(channel));
    throw error;
  };
}

function fetchPage(request: MessagePageRequest): AppThunk<Promise<Page<Message>>> {
  return async (dispatch) => {
    const result = await dispatch(chatApi.endpoints.fetchMessagePage.initiate(request, { track: false }));
    return dispatch(unwrapResult(request.channel, result));
  };
}

function loadChanges(channel: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const afterRevision = selectTimeline(getState(), channel).revision;
    const { items, nextCursor } = await dispatch(fetchPage({ channel, afterRevision, limit: MAX_PAGE_SIZE }));
    dispatch(changesLoaded({ channel, page: items }));
    if (nextCursor) await dispatch(loadChanges(channel));
  };
}

function loadEarlierPages(channel: string, sequence: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const getTimeline = () => selectTimeline(getState(), channel);
    while (getTimeline().firstSequence > Math.max(sequence, 1)) {
      const { firstSequence, revision } = getTimeline();
      const limit = Math.min(firstSequence - sequence, MAX_PAGE_SIZE);
      const { items: page } = await dispatch(fetchPage({ channel, cursor: firstSequence, limit }));

      // A deletion that arrived during the request may concern this page, so those changes are loaded again.
      const hasChanged = getTimeline().revision > revision;
      dispatch(earlierPageLoaded({ channel, page, revision }));
      if (hasChanged) await dispatch(loadChanges(channel));
    }
  };
}

/** Loads the changes that the timeline has missed, and the history back to the first unread message. */
export function syncTimeline(channel: string): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    runExclusively(channel, async () => {
      const { revision, readSequence, unreadCount } = dispatch(
        unwrapResult(channel, await dispatch(fetchChatSummary(channel)))
      );

      const timeline = selectTimeline(getState(), channel);
      if (timeline.firstSequence === 0 || revision - timeline.revision > MAX_CATCH_UP_MESSAGE_COUNT) {
        const { items: page } = await dispatch(fetchPage({ channel }));
        dispatch(latestPageLoaded({ channel, page, revision }));
      } else await dispatch(loadChanges(channel));

      if (unreadCount === 0) return;
      const openingSequence = getOpeningSequence(selectTimeline(getState(), channel), readSequence);
      await dispatch(loadEarlierPages(channel, openingSequence - CONTEXT_MESSAGE_COUNT));
    });
}

/** Loads earlier pages until the timeline starts at or before `sequence`. */
export function loadHistoryFrom(channel: string, sequence: number): AppThunk<Promise<void>> {
  return (dispatch) => runExclusively(channel, () => dispatch(loadEarlierPages(channel, sequence)));
}
