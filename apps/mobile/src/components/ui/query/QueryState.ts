import { isPermanentError } from "../../../api/client/ApiError";

/** The part of an RTK Query hook result that `QueryView` and `QueryList` read. */
export interface QueryState<Data> {
  /** The latest result, possibly for a previous argument. */
  data?: Data;
  /** The result for the current argument. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Cached data outlives a network or server failure, but not a refusal such as 403 or 404. */
export function getDisplayableData<Data>(query: QueryState<Data>): Data | undefined {
  return isPermanentError(query.error) ? undefined : query.currentData;
}
