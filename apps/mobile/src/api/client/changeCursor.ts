import {
  CHANGE_CURSOR_HEADER,
  CHANGED_TAGS_HEADER,
  resourceTags,
  type Changes
} from "@rueda/shared/schemas/changes";

import type { AppThunk } from "../../store/createStore";
import { changesReceived, changesRequestFailed, selectChangeCursor } from "./clientState";
import { sendAuthorizedRequest } from "./sendAuthorizedRequest";
import type { ApiResult } from "./sendRequest";

/** By the `getState` function, which identifies a store. */
const pendingFirstCursors = new WeakMap<object, Promise<ApiResult>>();

/** Marks the queries whose resources have changed as stale, and advances the cursor. */
export function fetchChanges(): AppThunk<Promise<ApiResult>> {
  return async (dispatch, getState) => {
    const params = { cursor: selectChangeCursor(getState()) };
    const result = await dispatch(sendAuthorizedRequest({ url: "/me/changes", params }));
    dispatch(result.error ? changesRequestFailed() : changesReceived(result.data as Changes));
    return result;
  };
}

/** Concurrent callers share one request: a second first cursor would skip the changes between the two. */
export function fetchFirstCursor(): AppThunk<Promise<ApiResult>> {
  return (dispatch, getState) => {
    const request =
      pendingFirstCursors.get(getState) ??
      dispatch(fetchChanges()).finally(() => pendingFirstCursors.delete(getState));
    pendingFirstCursors.set(getState, request);
    return request;
  };
}

/** The changes that the response to a write reports, those of the write itself included. */
export function readChangeHeaders(headers: Headers | undefined): Changes | undefined {
  const cursor = headers?.get(CHANGE_CURSOR_HEADER);
  const names = headers?.get(CHANGED_TAGS_HEADER)?.split(",") ?? [];
  return cursor ? { cursor, tags: resourceTags.filter((tag) => names.includes(tag)) } : undefined;
}
