import type { QueryState } from "./QueryState";

/** Returns the state of `query` with derived `data` in place of its result, once it has one. */
export function replaceQueryData<Data>(query: QueryState<unknown>, data: Data): QueryState<Data> {
  const currentData = query.currentData === undefined ? undefined : data;
  return { ...query, data: currentData, currentData };
}
