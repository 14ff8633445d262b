import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useTranslation } from "react-i18next";

import { useScanUpload } from "../../hooks/checkIn/useScanUpload";
import { Banner } from "../ui/Banner";

export function QueuedScansBanner() {
  const { t } = useTranslation("entry");
  const { queuedCount, doorError, busError } = useScanUpload();
  if (queuedCount === 0) return null;

  const summary = t("queue.waiting", { count: queuedCount });
  if (doorError?.code === "FORBIDDEN") {
    return <Banner tone="danger" title={summary} message={t("queue.refused")} />;
  }
  if (busError?.code === "FORBIDDEN") {
    return <Banner tone="danger" title={summary} message={t("queue.refusedBus")} />;
  }
  return <Banner icon={CloudUpload} message={summary} />;
}
