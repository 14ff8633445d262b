import { MAX_UPLOADED_SCANS } from "@rueda/shared/schemas/checkIn";
import { chunk, groupBy } from "es-toolkit";

import { useUploadScansMutation, guestsObserved } from "../../api/checkInApi";
import { selectQueuedScans } from "../../store/checkIn/checkInSelectors";
import { scansDequeued } from "../../store/checkIn/scanQueueSlice";
import { useAppDispatch, useAppSelector } from "../useAppStore";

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
