import type {
  StatementColumn,
  StatementOptions,
  StatementPreview
} from "@rueda/shared/schemas/bankStatements";
import { useTranslation } from "react-i18next";

import { useImportStatementMutation, usePreviewStatementMutation } from "../../api/bankStatementsApi";
import { useTablePreview } from "../../hooks/tableImport/useTablePreview";
import { useToast } from "../../hooks/useToast";

/** Norma 43 has no MIME type, and banks name its files `.n43`, `.q43`, `.aeb` or `.txt`. */
const STATEMENT_MIME_TYPES = ["*/*"];

export type StatementImport = ReturnType<typeof useStatementImport>;

export function useStatementImport() {
  const { t } = useTranslation("bankStatements");
  const { showToast } = useToast();
  const [requestPreview] = usePreviewStatementMutation();
  const [requestImport, importResult] = useImportStatementMutation();
  const tablePreview = useTablePreview<StatementColumn, StatementOptions, StatementPreview>(
    (request) => requestPreview(request).unwrap(),
    STATEMENT_MIME_TYPES
  );
  const { current } = tablePreview;

  async function confirmImport() {
    if (!current) return;
    const { data: credits } = await requestImport({ file: current.file, options: current.options });
    if (!credits) return;
    const count = credits.filter((credit) => credit.state === "matched").length;
    showToast(count > 0 ? t("import.credited", { count }) : t("import.done"));
    tablePreview.clearFile();
  }

  return {
    ...tablePreview,
    confirmImport,
    isBusy: tablePreview.isLoading || importResult.isLoading,
    importError: importResult.originalArgs?.file === current?.file ? importResult.error : undefined
  };
}
