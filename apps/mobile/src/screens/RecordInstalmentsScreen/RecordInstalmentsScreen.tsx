import { deburr, keyBy, sortBy, unionBy } from "es-toolkit";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useListMyDancersQuery } from "../../api/collaboratorDancersApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { useDiscardGuard } from "../../components/forms/useDiscardGuard";
import { Button } from "../../components/ui/Button";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";
import { AmountSheet } from "./AmountSheet";
import { InstalmentEntryRow } from "./InstalmentEntryRow";
import { InstalmentsFooter } from "./InstalmentsFooter";
import { useInstalmentEntries, type InstalmentEntry } from "./useInstalmentEntries";

export function RecordInstalmentsScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("dancers");
  const { currentData: event } = useGetEventQuery(eventId);
  const dancersQuery = useListMyDancersQuery(eventId);
  const { entries, selectDancer, deselectDancer, sendEntries } = useInstalmentEntries(eventId);
  const [amountEdit, setAmountEdit] = useState<Pick<InstalmentEntry, "dancer" | "amountCents">>();
  const { discardSheet } = useDiscardGuard(entries.some(({ outcome }) => !outcome));

  // A row stays once it has an entry, and the order is by name, so that a payment moves no row.
  const entriesByBookingId = keyBy(entries, ({ dancer }) => dancer.id);
  const knownDancers = unionBy(
    dancersQuery.data ?? [],
    entries.map(({ dancer }) => dancer),
    ({ id }) => id
  );
  const dancers = sortBy(
    knownDancers.filter(({ id, outstandingCents }) => outstandingCents > 0 || entriesByBookingId[id]),
    [({ name }) => deburr(name).toLowerCase(), "reference"]
  );
  const unselectedDancers = dancers.filter(({ id }) => !entriesByBookingId[id]);
  const data = dancersQuery.data && dancers;

  return (
    <Screen
      title={t("instalments.title")}
      subtitle={event?.name}
      isScrollable={false}
      footer={dancers.length > 0 && <InstalmentsFooter entries={entries} onSend={sendEntries} />}
    >
      <QueryList
        query={{ ...dancersQuery, data, currentData: data }}
        header={
          dancers.length > 0 && (
            <>
              <Text color="textMuted">{t("instalments.hint")}</Text>
              <Button
                variant="secondary"
                icon={ListChecks}
                label={t("instalments.selectAll")}
                isDisabled={unselectedDancers.length === 0}
                onPress={() => unselectedDancers.forEach((dancer) => selectDancer(dancer))}
              />
            </>
          )
        }
        separator="divider"
        getKey={(dancer) => dancer.id}
        renderItem={(dancer) => (
          <InstalmentEntryRow
            dancer={dancer}
            entry={entriesByBookingId[dancer.id]}
            onSelect={() => selectDancer(dancer)}
            onDeselect={() => deselectDancer(dancer)}
            onEditAmount={(amountCents) => setAmountEdit({ dancer, amountCents })}
          />
        )}
        empty={{
          icon: CircleCheck,
          tone: "success",
          title: t("instalments.empty"),
          message: t("instalments.emptyHint")
        }}
      />
      {amountEdit && (
        <AmountSheet
          {...amountEdit}
          onChange={(amountCents) => selectDancer(amountEdit.dancer, amountCents)}
          onClose={() => setAmountEdit(undefined)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
