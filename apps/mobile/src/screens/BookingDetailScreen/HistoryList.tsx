import type { BookingHistoryEntry } from "@rueda/shared/schemas/bookings";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../../components/ListGroup";
import { ListRow } from "../../components/ListRow";
import { useFormatters } from "../../i18n/useFormatters";

export function HistoryList({ entries, timeZone }: { entries: BookingHistoryEntry[]; timeZone: string }) {
  const { t } = useTranslation("manage");
  const { formatDateTime, formatMoney } = useFormatters();

  function describeEntry({ actorName, note, createdAt }: BookingHistoryEntry) {
    const actor = actorName === null ? t("history.automatic") : actorName || t("deletedAccount");
    return compact([note, `${actor} · ${formatDateTime(createdAt, timeZone)}`]).join("\n");
  }

  return (
    <ListGroup>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          title={t(`history.actions.${entry.action}`)}
          subtitle={describeEntry(entry)}
          value={entry.amountCents === null ? undefined : formatMoney(entry.amountCents)}
        />
      ))}
    </ListGroup>
  );
}
