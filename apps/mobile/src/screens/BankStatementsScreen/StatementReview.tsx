import { statementColumns } from "@rueda/shared/schemas/bankStatements";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { ColumnMappingSection } from "../../components/tableImport/ColumnMappingSection";
import { ImportButtons } from "../../components/tableImport/ImportButtons";
import { PreviewRowList } from "../../components/tableImport/PreviewRowList";
import { TableIssues } from "../../components/tableImport/TableIssues";
import { LoadingState } from "../../components/ui/LoadingState";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";
import { StatementCreditRow } from "./StatementCreditRow";
import { StatementSummary } from "./StatementSummary";
import type { StatementImport } from "./useStatementImport";

export function StatementReview({ statementImport }: { statementImport: StatementImport }) {
  const { t } = useTranslation(["bankStatements", "tableImport"]);
  const { current, fileName, isBusy, mapColumn, clearFile, confirmImport } = statementImport;

  const newCredits = useMemo(
    () => current?.preview.credits.filter((credit) => credit.state !== "duplicate") ?? [],
    [current]
  );
  const count = newCredits.length;
  const importAction =
    count > 0 ? { label: t("import.confirm", { count }), onPress: confirmImport } : undefined;

  function renderContent() {
    if (!current) return isBusy && <LoadingState message={t("tableImport:checking")} />;
    const { table, credits } = current.preview;
    const columnOptions = statementColumns.map((value) => ({ value, label: t(`columns.${value}`) }));
    const isValid = table.missingColumns.length === 0 && table.issueCount === 0;

    return (
      <PreviewRowList items={newCredits} renderItem={(credit) => <StatementCreditRow credit={credit} />}>
        {isValid ? (
          <StatementSummary credits={credits} />
        ) : (
          <TableIssues table={table} columnOptions={columnOptions} />
        )}
        <ColumnMappingSection
          table={table}
          columnOptions={columnOptions}
          isDisabled={isBusy}
          onMapColumn={mapColumn}
        />
        {count > 0 && (
          <Text variant="heading" role="heading">
            {t("import.newCredits")}
          </Text>
        )}
      </PreviewRowList>
    );
  }

  return (
    <Screen
      title={t("import.title")}
      subtitle={fileName}
      isScrollable={false}
      onBack={isBusy ? undefined : clearFile}
      footer={<ImportButtons tableImport={statementImport} importAction={importAction} />}
    >
      {renderContent()}
    </Screen>
  );
}
