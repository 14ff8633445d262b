import type {
  BookingColumn,
  BookingImportOptions,
  BookingImportPreview,
  RowDecision
} from "@rueda/shared/schemas/bookingImport";
import { useRouter } from "expo-router";
import { useTranslation } from "react-i18next";

import { useImportBookingsMutation, usePreviewBookingImportMutation } from "../../api/bookingImportApi";
import { isPermanentError } from "../../api/client/ApiError";
import { useTablePreview } from "../../hooks/tableImport/useTablePreview";
import { useToast } from "../../hooks/useToast";

export type BookingImport = ReturnType<typeof useBookingImport>;

export function useBookingImport(eventId: string) {
  const { t } = useTranslation("bookingImport");
  const router = useRouter();
  const { showToast } = useToast();
  const [requestPreview] = usePreviewBookingImportMutation();
  const [requestImport, importResult] = useImportBookingsMutation();
  const tablePreview = useTablePreview<BookingColumn, BookingImportOptions, BookingImportPreview>((request) =>
    requestPreview({ ...request, eventId }).unwrap()
  );
  const { current, changeOptions } = tablePreview;

  function mapValue(
    mappingName: "optionMapping" | "collaboratorMapping",
    key: string,
    targetId: string | null
  ) {
    return changeOptions({ [mappingName]: { ...current?.options[mappingName], [key]: targetId } });
  }

  function decideRow(decision: RowDecision) {
    const otherDecisions =
      current?.options.rowDecisions?.filter(({ index }) => index !== decision.index) ?? [];
    return changeOptions({ rowDecisions: [...otherDecisions, decision] });
  }

  async function confirmImport() {
    if (!current) return;
    const options = { ...current.options, expectedVersion: current.preview.version };
    const { error } = await requestImport({ eventId, file: current.file, options });
    if (!error) {
      showToast(t("done"));
      router.replace(`/manage/events/${eventId}/bookings`);
    } else if (isPermanentError(error)) {
      // Beds were sold, a price changed or somebody else imported the file.
      await tablePreview.refreshPreview();
    }
  }

  return {
    ...tablePreview,
    mapValue,
    decideRow,
    confirmImport,
    isBusy: tablePreview.isLoading || importResult.isLoading,
    importError: importResult.originalArgs?.file === current?.file ? importResult.error : undefined
  };
}
