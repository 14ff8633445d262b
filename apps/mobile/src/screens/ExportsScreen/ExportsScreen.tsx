import { exportTableNames, type ExportFormat } from "@rueda/shared/schemas/exports";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { AccountingExportRow } from "../../components/reports/AccountingExportRow";
import { ExportFormatPicker } from "../../components/reports/ExportFormatPicker";
import { ListGroup } from "../../components/ui/ListGroup";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { ExportRow } from "./ExportRow";

export function ExportsScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("manage");
  const eventQuery = useGetEventQuery(eventId);
  const [format, setFormat] = useState<ExportFormat>("xlsx");

  return (
    <Screen title={t("tools.exports")} subtitle={eventQuery.currentData?.name}>
      <QueryView query={eventQuery}>
        {(event) => (
          <Stack gap="lg">
            <ExportFormatPicker value={format} onChange={setFormat} />
            <ListGroup>
              {exportTableNames
                .filter((table) => table !== "passengers" || event.busRoutes.length > 0)
                .map((table) => (
                  <ExportRow key={table} event={event} table={table} format={format} />
                ))}
            </ListGroup>
            <ListGroup>
              <AccountingExportRow />
            </ListGroup>
            <Text variant="caption" color="textMuted">
              {t("exports.privacy")}
            </Text>
          </Stack>
        )}
      </QueryView>
    </Screen>
  );
}
