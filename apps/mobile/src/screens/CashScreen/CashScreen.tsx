import Banknote from "lucide-react-native/icons/banknote";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetEventsQuery } from "../../api/eventsApi";
import { AddBookingButton } from "../../components/bookings/AddBookingButton";
import { ChipRow } from "../../components/ui/ChipRow";
import { EmptyState } from "../../components/ui/EmptyState";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { BalanceList } from "./BalanceList";

export function CashScreen() {
  const { t } = useTranslation("payments");
  const eventsQuery = useGetEventsQuery({ scope: "assigned" });
  const [selectedEventId, setSelectedEventId] = useState<string>();

  const events = eventsQuery.data ?? [];
  const event =
    events.find(({ id }) => id === selectedEventId) ??
    events.find(({ status }) => status !== "finished") ??
    events[0];

  if (!event) {
    return (
      <Screen variant="tab" title={t("cash.title")} onRefresh={eventsQuery.refetch}>
        <QueryView query={eventsQuery}>
          {() => <EmptyState icon={Banknote} title={t("cash.noEvents")} message={t("cash.noEventsHint")} />}
        </QueryView>
      </Screen>
    );
  }

  return (
    <Screen
      variant="tab"
      title={t("cash.title")}
      subtitle={events.length === 1 ? event.name : undefined}
      actions={<AddBookingButton event={event} />}
      isScrollable={false}
    >
      <BalanceList event={event}>
        {events.length > 1 && (
          <ChipRow
            options={events.map(({ id, name }) => ({ value: id, label: name }))}
            value={event.id}
            onChange={setSelectedEventId}
          />
        )}
      </BalanceList>
    </Screen>
  );
}
