import { bookingColumns, rowStates, type BookingImportPreview } from "@rueda/shared/schemas/bookingImport";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { sortBy } from "es-toolkit";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { ColumnMappingSection } from "../../components/tableImport/ColumnMappingSection";
import { PreviewRowList } from "../../components/tableImport/PreviewRowList";
import { TableIssues } from "../../components/tableImport/TableIssues";
import { Text } from "../../components/ui/Text";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useFormatters } from "../../i18n/useFormatters";
import { ImportedBookingRow } from "./ImportedBookingRow";
import { ImportSummary } from "./ImportSummary";
import type { BookingImport } from "./useBookingImport";
import { ValueMappingSection } from "./ValueMappingSection";

interface BookingPreviewProps {
  event: EventDetail;
  preview: BookingImportPreview;
  bookingImport: BookingImport;
}

export function BookingPreview({ event, preview, bookingImport }: BookingPreviewProps) {
  const { t } = useTranslation("bookingImport");
  const { formatPrice } = useFormatters();
  const formatOption = useOptionFormatter();
  const { table, rows } = preview;
  const { isBusy, mapColumn, mapValue, decideRow } = bookingImport;

  const columnOptions = bookingColumns.map((value) => ({ value, label: t(`columns.${value}`) }));
  const roomOptions = event.roomOptions.map((option) => ({
    value: option.id,
    label: formatOption(option),
    description: formatPrice(option.priceCents)
  }));
  // The rows that need a decision come first, and keep their position after it.
  const items = useMemo(
    () =>
      sortBy(
        rows.map((row, index) => ({ row, index })),
        [({ row }) => (row.isUncertain ? -1 : rowStates.indexOf(row.state))]
      ),
    [rows]
  );

  return (
    <PreviewRowList
      items={items}
      renderItem={({ row, index }) => (
        <ImportedBookingRow
          row={row}
          optionName={roomOptions.find(({ value }) => value === row.roomOptionId)?.label}
          onDecide={(isNew) => decideRow({ index, isNew })}
        />
      )}
    >
      {rows.length > 0 ? (
        <ImportSummary preview={preview} roomOptions={roomOptions} />
      ) : (
        <TableIssues table={table} columnOptions={columnOptions} />
      )}
      <ValueMappingSection
        kind="options"
        values={preview.optionValues}
        targets={roomOptions}
        isDisabled={isBusy}
        onMapValue={(key, targetId) => mapValue("optionMapping", key, targetId)}
      />
      <ValueMappingSection
        kind="collaborators"
        values={preview.collaboratorValues.filter(({ key }) => key !== "")}
        targets={event.collaborators.map(({ id, name }) => ({ value: id, label: name }))}
        isDisabled={isBusy}
        onMapValue={(key, targetId) => mapValue("collaboratorMapping", key, targetId)}
      />
      <ColumnMappingSection
        table={table}
        columnOptions={columnOptions}
        isDisabled={isBusy}
        onMapColumn={mapColumn}
      />
      {rows.length > 0 && (
        <Text variant="heading" role="heading">
          {t("people")}
        </Text>
      )}
    </PreviewRowList>
  );
}
