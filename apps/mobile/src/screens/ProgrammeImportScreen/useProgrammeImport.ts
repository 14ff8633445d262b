import type { ImportOptions, ImportPreview, ProgrammeColumn } from "@rueda/shared/schemas/programmeImport";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { isApiError } from "../../api/client/ApiError";
import { useImportProgrammeMutation, usePreviewProgrammeImportMutation } from "../../api/programmeApi";
import { useTablePreview } from "../../hooks/tableImport/useTablePreview";
import { useToast } from "../../hooks/useToast";

export type ProgrammeImport = ReturnType<typeof useProgrammeImport>;

export function useProgrammeImport(eventId: string) {
  const { t } = useTranslation("programme");
  const router = useRouter();
  const { showToast } = useToast();
  const [requestPreview] = usePreviewProgrammeImportMutation();
  const [requestImport, importResult] = useImportProgrammeMutation();
  const tablePreview = useTablePreview<ProgrammeColumn, ImportOptions, ImportPreview>((request) =>
    requestPreview({ ...request, eventId }).unwrap()
  );
  const { current } = tablePreview;

  async function confirmImport() {
    if (!current) return;
    const { file, options, preview } = current;
    const { error } = await requestImport({
      eventId,
      file,
      options: { ...options, afterMidnight: preview.afterMidnight, expectedVersion: preview.version }
    });
    if (!error) {
      showToast(t("import.done"));
      router.dismissTo(`/manage/events/${eventId}/programme`);
    } else if (isApiError(error) && error.code === "VERSION_CONFLICT") {
      await tablePreview.refreshPreview();
    }
  }

  return {
    ...tablePreview,
    isBusy: tablePreview.isLoading || importResult.isLoading,
    importError: importResult.originalArgs?.file === current?.file ? importResult.error : undefined,
    confirmImport
  };
}
