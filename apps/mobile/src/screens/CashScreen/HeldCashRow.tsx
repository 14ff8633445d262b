import type { CashAccount } from "@rueda/shared/schemas/cashLedger";
import { router } from "expo-router";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";

import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { useFormatters } from "../../i18n/useFormatters";

export function HeldCashRow({ eventId, account }: { eventId: string; account: CashAccount }) {
  const { t } = useTranslation("ledger");
  const { formatMoney } = useFormatters();

  return (
    <ListGroup>
      <ListRow
        icon={Wallet}
        tone="success"
        title={t("youHold", { amount: formatMoney(account.heldCents) })}
        subtitle={t("youHoldHint")}
        onPress={() => router.push(`/events/${eventId}/cash/${account.collaborator.id}`)}
      />
    </ListGroup>
  );
}
