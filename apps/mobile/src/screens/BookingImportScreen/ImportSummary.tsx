import { rowStates, type BookingImportPreview } from "@rueda/shared/schemas/bookingImport";
import { countBy, sumBy } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components/ui/Banner";
import { Card } from "../../components/ui/Card";
import { DetailRow } from "../../components/ui/DetailRow";
import type { Option } from "../../components/ui/Option";
import { Stack } from "../../components/ui/Stack";
import { useFormatters } from "../../i18n/useFormatters";

interface ImportSummaryProps {
  preview: BookingImportPreview;
  roomOptions: Option<string>[];
}

export function ImportSummary({ preview: { rows, shortages }, roomOptions }: ImportSummaryProps) {
  const { t } = useTranslation("bookingImport");
  const { formatMoney, formatNumber } = useFormatters();
  const countsByState = countBy(rows, (row) => row.state);
  const newRows = rows.filter((row) => row.state === "new");
  const uncertainCount = rows.filter((row) => row.isUncertain).length;
  if (countsByState.existing === rows.length && uncertainCount === 0)
    return <Banner tone="success" message={t("upToDate")} />;

  return (
    <Stack>
      {shortages.map(({ roomOptionId, ...counts }) => (
        <Banner
          key={roomOptionId}
          tone="danger"
          title={roomOptions.find(({ value }) => value === roomOptionId)?.label}
          message={t("shortage.message", counts)}
        />
      ))}
      {uncertainCount > 0 && <Banner tone="accent" message={t("uncertain", { count: uncertainCount })} />}
      <Card gap="sm">
        {rowStates
          .filter((state) => countsByState[state] > 0)
          .map((state) => (
            <DetailRow
              key={state}
              label={t(`summary.${state}`)}
              value={formatNumber(countsByState[state])}
              isStrong={state === "new"}
            />
          ))}
        {newRows.length > 0 && (
          <>
            <DetailRow
              label={t("summary.total")}
              value={formatMoney(sumBy(newRows, (row) => row.priceCents))}
            />
            <DetailRow
              label={t("columns.paid")}
              value={formatMoney(sumBy(newRows, (row) => row.paidCents))}
            />
          </>
        )}
      </Card>
    </Stack>
  );
}
