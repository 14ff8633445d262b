import { MAX_UPLOADED_SCANS } from "@rueda/shared/schemas/checkIn";
import { chunk, uniqBy } from "es-toolkit";

import { passengersObserved, useUploadBoardingsMutation } from "../../api/boardingApi";
import { guestsObserved, useUploadScansMutation } from "../../api/checkInApi";
import { selectQueuedScans } from "../../store/checkIn/checkInSelectors";
import { scansDequeued, type QueuedScan } from "../../store/checkIn/scanQueueSlice";
import { useAppDispatch, useAppSelector } from "../useAppStore";

/** Scans with the same key go to the same endpoint. */
const getUploadKey = ({ eventId, routeId }: QueuedScan) => routeId ?? eventId;

/** A scan leaves the queue only when the server has stored it. Every caller shares the errors. */
export function useScanUpload() {
  const dispatch = useAppDispatch();
  const queuedScans = useAppSelector(selectQueuedScans);
  const [sendScans, scanUpload] = useUploadScansMutation({ fixedCacheKey: "scanUpload" });
  const [sendBoardings, boardingUpload] = useUploadBoardingsMutation({ fixedCacheKey: "boardingUpload" });

  /** Resolves with false when `scans` must stay in the queue. */
  async function uploadScans({ eventId, routeId }: QueuedScan, scans: QueuedScan[]): Promise<boolean> {
    if (!routeId) {
      const { data: activity } = await sendScans({ eventId, scans });
      if (activity) dispatch(guestsObserved(eventId, activity.guests));
      return activity !== undefined;
    }
    const { data: passengers, error } = await sendBoardings({ routeId, scans });
    if (passengers) dispatch(passengersObserved(eventId, passengers));
    // The boardings of a deleted route can never be stored.
    return passengers !== undefined || error?.code === "NOT_FOUND";
  }

  async function uploadQueuedScans() {
    if (scanUpload.isLoading || boardingUpload.isLoading) return;
    for (const firstScan of uniqBy(queuedScans, getUploadKey)) {
      const endpointScans = queuedScans.filter((scan) => getUploadKey(scan) === getUploadKey(firstScan));
      for (const scans of chunk(endpointScans, MAX_UPLOADED_SCANS)) {
        if (!(await uploadScans(firstScan, scans))) break;
        dispatch(scansDequeued(scans));
      }
    }
  }

  return {
    queuedCount: queuedScans.length,
    uploadQueuedScans,
    doorError: scanUpload.error,
    busError: boardingUpload.error
  };
}
