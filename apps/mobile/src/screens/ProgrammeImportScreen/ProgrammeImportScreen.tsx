import { programmeColumns } from "@rueda/shared/schemas/programmeImport";
import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { ColumnMappingSection } from "../../components/tableImport/ColumnMappingSection";
import { TableIssues } from "../../components/tableImport/TableIssues";
import { LoadingState } from "../../components/ui/LoadingState";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { ImportFooter } from "./ImportFooter";
import { ImportGuide } from "./ImportGuide";
import { PreviewList } from "./PreviewList";
import { useProgrammeImport } from "./useProgrammeImport";

export function ProgrammeImportScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation(["programme", "tableImport"]);
  const eventQuery = useGetEventQuery(eventId);
  const programmeImport = useProgrammeImport(eventId);
  const { current, fileName, isBusy, mapColumn, changeOptions } = programmeImport;

  const hasSessions = current !== undefined && current.preview.sessions.length > 0;
  const columnOptions = programmeColumns.map((value) => ({ value, label: t(`columns.${value}`) }));

  function renderContent() {
    if (!current)
      return isBusy ? (
        <LoadingState message={t("tableImport:checking")} />
      ) : (
        <ImportGuide eventId={eventId} />
      );

    const tableProps = { table: current.preview.table, columnOptions };
    const columnsSection = (
      <ColumnMappingSection {...tableProps} isDisabled={isBusy} onMapColumn={mapColumn} />
    );
    if (!hasSessions) {
      return (
        <>
          <TableIssues {...tableProps} />
          {columnsSection}
        </>
      );
    }
    return (
      <QueryView query={eventQuery}>
        {(event) => (
          <PreviewList
            event={event}
            preview={current.preview}
            mode={current.options.mode}
            header={columnsSection}
            onChangeOptions={changeOptions}
          />
        )}
      </QueryView>
    );
  }

  return (
    <Screen
      title={t("import.title")}
      subtitle={fileName}
      isScrollable={!hasSessions}
      footer={<ImportFooter programmeImport={programmeImport} />}
    >
      {renderContent()}
    </Screen>
  );
}
