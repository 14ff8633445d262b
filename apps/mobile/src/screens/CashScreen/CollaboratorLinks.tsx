import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import Users from "lucide-react-native/icons/users";
import Wallet from "lucide-react-native/icons/wallet";
import { useTranslation } from "react-i18next";

import { useGetCashAccountQuery } from "../../api/cashLedgerApi";
import { useListMyDancersQuery } from "../../api/collaboratorDancersApi";
import { Badge } from "../../components/ui/Badge";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useFormatters } from "../../i18n/useFormatters";

export function CollaboratorLinks({ eventId }: { eventId: string }) {
  const { t } = useTranslation(["dancers", "ledger"]);
  const { formatMoney } = useFormatters();
  const collaboratorId = useCurrentUser().id;
  const { currentData: account } = useGetCashAccountQuery({ eventId, collaboratorId });
  const { currentData: dancers = [] } = useListMyDancersQuery(eventId);
  const lateCount = dancers.filter(({ overdueDays }) => overdueDays > 0).length;

  return (
    <ListGroup>
      {account && (
        <ListRow
          icon={Wallet}
          tone="success"
          title={t("ledger:youHold", { amount: formatMoney(account.heldCents) })}
          subtitle={
            account.commissionCents > 0
              ? t("ledger:commission.amount", { amount: formatMoney(account.commissionCents) })
              : t("ledger:youHoldHint")
          }
          onPress={() => router.push(`/events/${eventId}/cash/${collaboratorId}`)}
        />
      )}
      <ListRow
        icon={Users}
        title={t("title")}
        trailing={lateCount > 0 && <Badge tone="danger" label={t("lateCount", { lateCount })} />}
        onPress={() => router.push(`/events/${eventId}/my-dancers`)}
      />
      {dancers.some(({ outstandingCents }) => outstandingCents > 0) && (
        <ListRow
          icon={ListChecks}
          title={t("instalments.title")}
          onPress={() => router.push(`/events/${eventId}/record-instalments`)}
        />
      )}
    </ListGroup>
  );
}
