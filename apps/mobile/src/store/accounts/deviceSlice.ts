import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { SessionRevocation } from "@rueda/shared/schemas/accounts";

interface DeviceState {
  /** From the last sign-in. It exempts this phone from a lockout that another client has caused. */
  deviceToken?: string;
  /** The sessions that have ended on this phone, but not yet on the server. */
  pendingRevocations: SessionRevocation[];
}

const initialState: DeviceState = { pendingRevocations: [] };

/** Survives a sign-out, so it holds no personal data and nothing that grants access. */
export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    deviceTokenReceived(state, action: PayloadAction<string>) {
      state.deviceToken = action.payload;
    },
    revocationQueued(state, action: PayloadAction<SessionRevocation>) {
      state.pendingRevocations.push(action.payload);
    },
    revocationDelivered(state, { payload }: PayloadAction<SessionRevocation>) {
      state.pendingRevocations = state.pendingRevocations.filter(
        ({ authSessionId }) => authSessionId !== payload.authSessionId
      );
    }
  },
  selectors: {
    selectDeviceToken: (state) => state.deviceToken,
    selectPendingRevocations: (state) => state.pendingRevocations
  }
});

export const { deviceTokenReceived, revocationQueued, revocationDelivered } = deviceSlice.actions;
export const { selectDeviceToken, selectPendingRevocations } = deviceSlice.selectors;
