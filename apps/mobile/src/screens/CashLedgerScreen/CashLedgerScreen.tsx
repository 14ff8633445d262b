import { orderBy, sumBy } from "es-toolkit";
import { router } from "expo-router";
import Banknote from "lucide-react-native/icons/banknote";
import { useTranslation } from "react-i18next";

import { useGetCashAccountsQuery } from "../../api/cashLedgerApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { CashMetrics } from "../../components/payments/CashMetrics";
import { Avatar } from "../../components/ui/Avatar";
import { EmptyState } from "../../components/ui/EmptyState";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { useFormatters } from "../../i18n/useFormatters";

export function CashLedgerScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation(["ledger", "manage"]);
  const { formatMoney } = useFormatters();
  const { currentData: event } = useGetEventQuery(eventId);
  const accountsQuery = useGetCashAccountsQuery(eventId);
  const editAction = {
    label: t("manage:editor.title"),
    onPress: () => router.replace(`/manage/events/${eventId}/edit`)
  };

  return (
    <Screen title={t("manage:tools.cash-ledger")} subtitle={event?.name} onRefresh={accountsQuery.refetch}>
      <QueryView query={accountsQuery}>
        {(accounts) =>
          accounts.length === 0 ? (
            <EmptyState icon={Banknote} title={t("empty")} message={t("emptyHint")} action={editAction} />
          ) : (
            <>
              <CashMetrics
                collectedCents={sumBy(accounts, (account) => account.collectedCents)}
                voidedCents={sumBy(accounts, (account) => account.voidedCents)}
                handedOverCents={sumBy(accounts, (account) => account.handedOverCents)}
                heldCents={sumBy(accounts, (account) => account.heldCents)}
                referredCents={sumBy(accounts, (account) => account.referredCents)}
                commissionCents={sumBy(accounts, (account) => account.commissionCents)}
              />
              <Section title={t("heldBy")}>
                <ListGroup>
                  {orderBy(accounts, ["heldCents"], ["desc"]).map(
                    ({ collaborator, heldCents, commissionCents }) => (
                      <ListRow
                        key={collaborator.id}
                        leading={<Avatar name={collaborator.name} photoUrl={collaborator.photoUrl} />}
                        title={collaborator.name || t("manage:deletedAccount")}
                        subtitle={
                          commissionCents > 0
                            ? t("commission.amount", { amount: formatMoney(commissionCents) })
                            : collaborator.city
                        }
                        value={formatMoney(heldCents)}
                        onPress={() => router.push(`/events/${eventId}/cash/${collaborator.id}`)}
                      />
                    )
                  )}
                </ListGroup>
              </Section>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
