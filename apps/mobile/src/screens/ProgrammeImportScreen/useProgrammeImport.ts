import { XLSX_MIME_TYPE } from "@rueda/shared/mimeTypes";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { useImportProgrammeMutation, usePreviewProgrammeImportMutation } from "../../api/programmeApi";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useToast } from "../../hooks/useToast";

/** Android's document providers report a CSV file under any of the last five. */
const IMPORT_MIME_TYPES = [
  XLSX_MIME_TYPE,
  "text/csv",
  "text/comma-separated-values",
  "text/plain",
  "application/csv",
  "application/vnd.ms-excel"
];

export function useProgrammeImport(eventId: string) {
  const { t } = useTranslation("programme");
  const router = useRouter();
  const { showToast, showError } = useToast();
  const { documentPicker } = useDeviceServices();
  const [requestPreview, preview] = usePreviewProgrammeImportMutation();
  const [importProgramme, { isLoading: isImporting }] = useImportProgrammeMutation();
  const file = preview.originalArgs?.file;

  async function chooseFile() {
    const pickedFile = await documentPicker.pickDocument(IMPORT_MIME_TYPES).catch(showError);
    if (pickedFile) await requestPreview({ eventId, file: pickedFile });
  }

  async function confirmImport() {
    if (!file) return;
    const { error } = await importProgramme({ eventId, file });
    if (error) return showError(error);
    showToast(t("import.done"));
    router.dismissTo(`/manage/events/${eventId}/programme`);
  }

  const refetchPreview = () => file && requestPreview({ eventId, file });

  return { fileName: file?.name, preview, isImporting, chooseFile, refetchPreview, confirmImport };
}
