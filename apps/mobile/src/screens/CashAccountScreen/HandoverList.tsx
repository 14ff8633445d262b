import type { CashHandover } from "@rueda/shared/schemas/cashLedger";
import HandCoins from "lucide-react-native/icons/hand-coins";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetCashHandoversInfiniteQuery } from "../../api/cashLedgerApi";
import { QueryList } from "../../components/ui/query/QueryList";
import type { AccountListProps } from "./AccountListProps";
import { HandoverRow } from "./HandoverRow";
import { VoidHandoverSheet } from "./VoidHandoverSheet";

export function HandoverList({ accountKey, heldCents, timeZone, isStaff, header }: AccountListProps) {
  const { t } = useTranslation("ledger");
  const handoversQuery = useGetCashHandoversInfiniteQuery(accountKey);
  const [handoverToVoid, setHandoverToVoid] = useState<CashHandover>();

  return (
    <>
      <QueryList
        query={handoversQuery}
        header={header}
        separator="divider"
        getKey={(handover) => handover.id}
        renderItem={(handover) => (
          <HandoverRow
            handover={handover}
            timeZone={timeZone}
            onVoid={isStaff ? () => setHandoverToVoid(handover) : undefined}
          />
        )}
        empty={{ icon: HandCoins, title: t("handovers.empty"), message: t("handovers.emptyHint") }}
      />
      {handoverToVoid && (
        <VoidHandoverSheet
          handover={handoverToVoid}
          heldCents={heldCents}
          onClose={() => setHandoverToVoid(undefined)}
        />
      )}
    </>
  );
}
