import { exportMimeTypes, type ExportFormat } from "@rueda/shared/schemas/exports";

import { downloadFile } from "../../api/client/downloadFile";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useAppDispatch } from "../useAppStore";
import { useToast } from "../useToast";

/** Returns `shareExport`, which downloads `url` and opens the share sheet, or shows the error. */
export function useShareExport(format: ExportFormat) {
  const { showError } = useToast();
  const { fileSharing } = useDeviceServices();
  const dispatch = useAppDispatch();

  return (url: string, fileName: string) =>
    dispatch(downloadFile(url))
      .then((content) => fileSharing.shareFile({ fileName, mimeType: exportMimeTypes[format], content }))
      .catch(showError);
}
