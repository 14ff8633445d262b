import { MAX_PAGE_SIZE } from "@rueda/shared/limits";
import { isRecipient } from "@rueda/shared/rules/chatChannels";
import type { Message } from "@rueda/shared/schemas/chat";
import { memoize, Mutex } from "es-toolkit";

import { chatApi, type MessagePageRequest } from "../../api/chatApi";
import { isPermanentError } from "../../api/client/ApiError";
import type { Page } from "../../api/client/pagination";
import type { AppThunk } from "../createStore";
import {
  changesLoaded,
  earlierPageLoaded,
  latestPageLoaded,
  recipientRead,
  selectTimeline,
  timelineCleared
} from "./timelinesSlice";

/** A timeline that is further behind restarts at the latest page. Scrolling up loads the rest. */
const MAX_CATCH_UP_MESSAGE_COUNT = 3 * MAX_PAGE_SIZE;

const getChannelMutex = memoize<(channel: string) => Mutex>(() => new Mutex());

async function runExclusively(channel: string, load: () => Promise<void>): Promise<void> {
  const mutex = getChannelMutex(channel);
  await mutex.acquire();
  await load().finally(() => mutex.release());
}

function fetchPage(request: MessagePageRequest): AppThunk<Promise<Page<Message>>> {
  return async (dispatch) => {
    const result = await dispatch(chatApi.endpoints.fetchMessagePage.initiate(request, { track: false }));
    if (result.data) return result.data;
    // The user is no longer a member of the channel.
    if (isPermanentError(result.error)) dispatch(timelineCleared(request.channel));
    throw result.error;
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

/** Loads the messages, deletions and reads that the timeline of `userId` has missed. */
export function syncTimeline(channel: string, userId: string): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    runExclusively(channel, async () => {
      const { items: page } = await dispatch(fetchPage({ channel }));
      const lastReadMessage = page.findLast(({ readBy }) =>
        readBy.some((readerId) => isRecipient(channel, userId, readerId))
      );
      dispatch(recipientRead({ channel, sequence: lastReadMessage?.sequence ?? 0 }));

      const { firstSequence, revision } = selectTimeline(getState(), channel);
      const missedCount = (page.at(-1)?.revision ?? 0) - revision;
      if (firstSequence === 0 || missedCount > MAX_CATCH_UP_MESSAGE_COUNT)
        dispatch(latestPageLoaded({ channel, page }));
      else await dispatch(loadChanges(channel));
    });
}

/** Loads earlier pages until the timeline starts at or before `sequence`. */
export function loadHistoryFrom(channel: string, sequence: number): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    runExclusively(channel, async () => {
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
    });
}
