import { useScanUpload } from "../hooks/checkIn/useScanUpload";
import { useForegroundInterval } from "../hooks/useForegroundInterval";
import { useNetworkStatus } from "../hooks/useNetworkStatus";

const RETRY_INTERVAL_MS = 5_000;

function ScanUploader() {
  useForegroundInterval(useScanUpload().uploadQueuedScans, RETRY_INTERVAL_MS);
  return null;
}

/** Uploads queued scans whenever the phone is online, on any screen. */
export function ScanUploadTask() {
  const { isOffline } = useNetworkStatus();
  const { queuedCount } = useScanUpload();
  return queuedCount > 0 && !isOffline ? <ScanUploader /> : null;
}
