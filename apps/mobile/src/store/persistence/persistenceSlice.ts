import { createSlice } from "@reduxjs/toolkit";

import { FORMAT_VERSION } from "./migrations";

export const persistenceSlice = createSlice({
  name: "persistence",
  initialState: { formatVersion: FORMAT_VERSION },
  reducers: {}
});
