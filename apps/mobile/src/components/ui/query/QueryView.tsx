import type { ReactNode } from "react";

import { QueryFallback } from "./QueryFallback";
import { getDisplayableData, type QueryState } from "./QueryState";
import { RefetchErrorBanner } from "./RefetchErrorBanner";

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the query's data, cached data included, or else its loading or error state. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  const data = getDisplayableData(query);
  if (data === undefined) return <QueryFallback query={query} />;

  return (
    <>
      <RefetchErrorBanner query={query} />
      {children(data)}
    </>
  );
}
