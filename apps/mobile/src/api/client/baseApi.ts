import type { UnknownAction } from "@reduxjs/toolkit";
import { createApi, type CombinedState, type EndpointDefinitions } from "@reduxjs/toolkit/query/react";

import { baseQuery } from "./baseQuery";
import { stateRehydrated } from "./clientState";

type ApiState = CombinedState<EndpointDefinitions, never, "api">;

function extractRehydrationInfo(action: UnknownAction): ApiState | undefined {
  if (!stateRehydrated.match(action)) return undefined;
  // RTK Query reads only these three keys.
  return {
    queries: action.payload.offlineCache,
    mutations: {},
    provided: { tags: {}, keys: {} }
  } as ApiState;
}

/** Each area adds its tag types with `enhanceEndpoints` and its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery,
  extractRehydrationInfo,
  // By default, one slow request, such as an upload, delays every refetch until it settles.
  invalidationBehavior: "immediately",
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({})
});
