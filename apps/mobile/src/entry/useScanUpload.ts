import { MAX_UPLOADED_SCANS } from "@rueda/shared/schemas/checkIn";
import { chunk, groupBy } from "es-toolkit";

import { useUploadScansMutation } from "../api/checkInApi";
import { useAppDispatch, useAppSelector } from "../store/hooks";
import { selectQueuedScans } from "./entrySelectors";
import { guestsObserved } from "./guestUpdatesSlice";
import { scansDequeued } from "./scanQueueSlice";

/** A scan leaves the queue only when the server has stored it. Every caller shares `error`. */
export function useScanUpload() {
  const dispatch = useAppDispatch();
  const queuedScans = useAppSelector(selectQueuedScans);
  const [uploadScans, { isLoading, error }] = useUploadScansMutation({ fixedCacheKey: "scanUpload" });

  async function uploadQueuedScans() {
    if (isLoading) return;
    for (const [eventId, eventScans] of Object.entries(groupBy(queuedScans, (scan) => scan.eventId))) {
      for (const scans of chunk(eventScans, MAX_UPLOADED_SCANS)) {
        const { data: activity } = await uploadScans({ eventId, scans });
        if (!activity) break;
        dispatch(guestsObserved({ eventId, guests: activity.guests, observedAt: Date.now() }));
        dispatch(scansDequeued(scans));
      }
    }
  }

  return { queuedCount: queuedScans.length, uploadQueuedScans, error };
}
