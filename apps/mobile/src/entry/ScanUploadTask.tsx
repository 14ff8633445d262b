import { useNetworkStatus } from "../api/useNetworkStatus";
import { useForegroundInterval } from "../hooks/useForegroundInterval";
import { useScanUpload } from "./useScanUpload";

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
