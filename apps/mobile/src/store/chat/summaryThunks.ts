import { chatApi } from "../../api/chatApi";
import type { AppThunk } from "../createStore";
import { selectChatSummary } from "./summariesSlice";

/** Concurrent calls for one channel share a request. */
export function fetchChatSummary(channel: string) {
  return chatApi.endpoints.getChatSummary.initiate(channel, { subscribe: false, forceRefetch: true });
}

/** Fetches the summary only if it lacks a change up to `revision`. */
export function refreshOutdatedSummary(channel: string, revision: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(chatApi.util.getRunningQueryThunk("getChatSummary", channel));
    const storedRevision = selectChatSummary(getState(), channel)?.revision ?? 0;
    if (storedRevision < revision) await dispatch(fetchChatSummary(channel));
  };
}
