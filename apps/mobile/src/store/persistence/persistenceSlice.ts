import { createAction, createSlice } from "@reduxjs/toolkit";
import { REMEMBER_REHYDRATED } from "redux-remember";

import { FORMAT_VERSION } from "./migrations";
import type { OfflineCache } from "./offlineCacheSlice";

export const stateRehydrated = createAction<{ offlineCache: OfflineCache }>(REMEMBER_REHYDRATED);

export const persistenceSlice = createSlice({
  name: "persistence",
  initialState: { formatVersion: FORMAT_VERSION },
  reducers: {}
});
