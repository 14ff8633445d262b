import type { UnknownAction } from "@reduxjs/toolkit";
import { createApi, type CombinedState, type EndpointDefinitions } from "@reduxjs/toolkit/query/react";
import { resourceTags, type ResourceTag } from "@rueda/shared/schemas/changes";

import { baseQuery } from "./baseQuery";
import { stateRehydrated } from "./clientState";

type ApiState = CombinedState<EndpointDefinitions, ResourceTag, "api">;

function extractRehydrationInfo(action: UnknownAction): ApiState | undefined {
  if (!stateRehydrated.match(action)) return undefined;
  // RTK Query reads only these three keys.
  return {
    queries: action.payload.offlineCache,
    mutations: {},
    provided: { tags: {}, keys: {} }
  } as ApiState;
}

/** Each area injects its endpoints. A query is fetched again when the server reports a tag that it provides. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: resourceTags,
  extractRehydrationInfo,
  // By default, one slow request, such as an upload, delays every refetch until it settles.
  invalidationBehavior: "immediately",
  endpoints: () => ({})
});
