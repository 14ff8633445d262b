import type { CashHandover } from "@rueda/shared/schemas/cashLedger";
import HandCoins from "lucide-react-native/icons/hand-coins";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import {
  useGetCashAccountQuery,
  useGetCashHandoversInfiniteQuery,
  type CashAccountKey
} from "../../api/cashLedgerApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { CashFigures } from "../../components/payments/CashFigures";
import { QueryList } from "../../components/ui/query/QueryList";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { HandoverRow } from "./HandoverRow";
import { RecordHandoverButton } from "./RecordHandoverButton";
import { VoidHandoverSheet } from "./VoidHandoverSheet";

/** Staff and the collaborator see this same screen. Only staff get its actions. */
export function CashAccountScreen(accountKey: CashAccountKey) {
  const { t } = useTranslation(["ledger", "manage"]);
  const isStaff = useCurrentUser().role === "staff";
  const { currentData: event } = useGetEventQuery(accountKey.eventId);
  const accountQuery = useGetCashAccountQuery(accountKey);
  const handoversQuery = useGetCashHandoversInfiniteQuery(accountKey);
  const [handoverToVoid, setHandoverToVoid] = useState<CashHandover>();

  const account = accountQuery.currentData;
  const refetch = () => Promise.all([accountQuery.refetch(), handoversQuery.refetch()]);

  return (
    <Screen
      title={account?.collaborator.name || t("manage:tools.cash-ledger")}
      subtitle={event?.name}
      isScrollable={false}
      footer={isStaff && account && <RecordHandoverButton accountKey={accountKey} account={account} />}
    >
      <QueryView query={accountQuery}>
        {(figures) => (
          <QueryList
            query={{ ...handoversQuery, refetch }}
            header={
              <Stack gap="xl">
                <CashFigures {...figures} />
                <Text variant="heading" role="heading">
                  {t("handovers.title")}
                </Text>
              </Stack>
            }
            separator="divider"
            getKey={(handover) => handover.id}
            renderItem={(handover) => (
              <HandoverRow
                handover={handover}
                timeZone={event?.timeZone}
                onVoid={isStaff ? () => setHandoverToVoid(handover) : undefined}
              />
            )}
            empty={{ icon: HandCoins, title: t("handovers.empty"), message: t("handovers.emptyHint") }}
          />
        )}
      </QueryView>
      {handoverToVoid && (
        <VoidHandoverSheet handover={handoverToVoid} onClose={() => setHandoverToVoid(undefined)} />
      )}
    </Screen>
  );
}
