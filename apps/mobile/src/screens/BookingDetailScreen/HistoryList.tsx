import type { BookingAction, BookingHistoryEntry } from "@rueda/shared/schemas/bookingHistory";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { useFormatters } from "../../i18n/useFormatters";

/** For these actions, `amountCents` is the new price of the changed part, not a payment. */
const repricingActions: BookingAction[] = [
  "room_changed",
  "extras_changed",
  "bus_seats_changed",
  "discount_changed"
];

export function HistoryList({ entries, timeZone }: { entries: BookingHistoryEntry[]; timeZone: string }) {
  const { t } = useTranslation("manage");
  const { formatDateTime, formatMoney } = useFormatters();

  function formatEntryDetails({ actorName, note, createdAt }: BookingHistoryEntry) {
    const actor = actorName === null ? t("history.automatic") : actorName || t("deletedAccount");
    return compact([note, `${actor} · ${formatDateTime(createdAt, timeZone)}`]).join("\n");
  }

  function formatAmount({ action, amountCents }: BookingHistoryEntry) {
    if (amountCents === null) return undefined;
    const amount = formatMoney(amountCents);
    return repricingActions.includes(action) ? t("history.newAmount", { amount }) : amount;
  }

  return (
    <ListGroup>
      {entries.map((entry) => (
        <ListRow
          key={entry.id}
          title={t(`history.actions.${entry.action}`)}
          subtitle={formatEntryDetails(entry)}
          value={formatAmount(entry)}
        />
      ))}
    </ListGroup>
  );
}
