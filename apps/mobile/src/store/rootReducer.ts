import { combineSlices } from "@reduxjs/toolkit";

import { authSlice } from "./authSlice";
import { networkSlice } from "./networkSlice";

export const rootReducer = combineSlices(authSlice, networkSlice);

export type RootState = ReturnType<typeof rootReducer>;
