import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { ImportButtons } from "../../components/tableImport/ImportButtons";
import { LoadingState } from "../../components/ui/LoadingState";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { BookingPreview } from "./BookingPreview";
import { FileGuide } from "./FileGuide";
import { useBookingImport } from "./useBookingImport";

export function BookingImportScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation(["bookingImport", "tableImport", "manage"]);
  const eventQuery = useGetEventQuery(eventId);
  const bookingImport = useBookingImport(eventId);
  const { current, fileName, isBusy, confirmImport } = bookingImport;

  function getImportAction() {
    if (!current || current.preview.rows.length === 0) return undefined;
    const { rows, optionValues, collaboratorValues, shortages } = current.preview;
    const unmappedCount = [...optionValues, ...collaboratorValues].filter((value) => !value.isMapped).length;
    const newCount = rows.filter((row) => row.state === "new").length;

    const disabledAction = { onPress: confirmImport, isDisabled: true };
    if (unmappedCount > 0) return { ...disabledAction, label: t("mapFirst", { count: unmappedCount }) };
    if (shortages.length > 0) return { ...disabledAction, label: t("shortage.action") };
    return newCount > 0 ? { label: t("confirm", { count: newCount }), onPress: confirmImport } : undefined;
  }

  function renderContent() {
    if (!current) return isBusy ? <LoadingState message={t("tableImport:checking")} /> : <FileGuide />;
    return (
      <QueryView query={eventQuery}>
        {(event) => <BookingPreview event={event} preview={current.preview} bookingImport={bookingImport} />}
      </QueryView>
    );
  }

  return (
    <Screen
      title={t("manage:tools.booking-import")}
      subtitle={fileName ?? eventQuery.currentData?.name}
      isScrollable={!current}
      footer={<ImportButtons tableImport={bookingImport} importAction={getImportAction()} />}
    >
      {renderContent()}
    </Screen>
  );
}
