import { useTranslation } from "react-i18next";

import { isPermanentError } from "../../api/client/ApiError";
import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import type { ProgrammeImport } from "./useProgrammeImport";

export function ImportFooter({ programmeImport }: { programmeImport: ProgrammeImport }) {
  const { t } = useTranslation(["programme", "tableImport"]);
  const { isOffline } = useNetworkStatus();
  const { openSheet, sheetProps } = useSheet();
  const { current, fileName, isBusy, error, importError, chooseFile, retryPreview, confirmImport } =
    programmeImport;

  const mode = current?.options.mode;
  const absentCount = current?.preview.absentSessions.length ?? 0;
  const changeCount = current?.preview.sessions.filter(({ change }) => change !== "unchanged").length ?? 0;

  function getImportAction() {
    if (absentCount > 0 && !mode)
      return { label: t("import.chooseMode"), onPress: openSheet, isDisabled: true };
    if (absentCount > 0 && mode === "replace") return { label: t("import.replace"), onPress: openSheet };
    if (changeCount > 0)
      return { label: t("import.confirm", { count: changeCount }), onPress: confirmImport };
    return undefined;
  }
  const importAction = getImportAction();

  return (
    <>
      <ErrorBanner error={error} onRetry={isPermanentError(error) ? undefined : retryPreview} />
      {!error && <ErrorBanner error={importError} />}
      {importAction && <Button isDisabled={isOffline} isLoading={isBusy} {...importAction} />}
      <Button
        label={t(fileName ? "tableImport:chooseAnother" : "tableImport:choose")}
        variant={importAction ? "ghost" : "primary"}
        isCompact={importAction !== undefined}
        isDisabled={isOffline || isBusy}
        onPress={chooseFile}
      />
      <ConfirmSheet
        {...sheetProps}
        title={t("import.deleteTitle", { count: absentCount })}
        message={t("import.deleteMessage")}
        confirmLabel={t("modes.replace.label")}
        isDestructive
        onConfirm={confirmImport}
      />
    </>
  );
}
