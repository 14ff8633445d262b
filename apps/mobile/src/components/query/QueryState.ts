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
