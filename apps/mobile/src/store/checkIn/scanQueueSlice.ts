import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { OfflineDoorScan } from "@rueda/shared/schemas/checkIn";

/** A boarding when it has `routeId`, a handover when it has `handover`, and otherwise a check-in. */
export interface QueuedScan extends OfflineDoorScan {
  eventId: string;
  routeId?: string;
  /** Only this user's session reads or uploads the scan. */
  scannerId: string;
}

const initialState: QueuedScan[] = [];

/** Scans that the server has not confirmed. They outlive an expired session and hold no name or token. */
export const scanQueueSlice = createSlice({
  name: "scanQueue",
  initialState,
  reducers: {
    scanQueued(state, action: PayloadAction<QueuedScan>) {
      state.push(action.payload);
    },
    /** The scan stays queued, because a request that timed out may have recorded it on the server. */
    queuedScanUndone(state, { payload: scanId }: PayloadAction<string>) {
      const scan = state.find(({ id }) => id === scanId);
      if (scan) scan.isUndone = true;
    },
    /** Keeps a scan that was undone during its upload. */
    scansDequeued: (state, { payload: scans }: PayloadAction<QueuedScan[]>) =>
      state.filter((scan) => !scans.some(({ id, isUndone }) => id === scan.id && isUndone === scan.isUndone))
  }
});

export const { scanQueued, queuedScanUndone, scansDequeued } = scanQueueSlice.actions;
