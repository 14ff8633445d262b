import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../../components/sheets/ConfirmSheet";
import { ImportButtons } from "../../components/tableImport/ImportButtons";
import { useSheet } from "../../hooks/sheets/useSheet";
import type { ProgrammeImport } from "./useProgrammeImport";

export function ImportFooter({ programmeImport }: { programmeImport: ProgrammeImport }) {
  const { t } = useTranslation("programme");
  const { openSheet, sheetProps } = useSheet();
  const { current, confirmImport } = programmeImport;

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

  return (
    <>
      <ImportButtons tableImport={programmeImport} importAction={getImportAction()} />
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
