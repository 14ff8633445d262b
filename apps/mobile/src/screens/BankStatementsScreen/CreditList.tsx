import type { BankCredit, CreditStatus } from "@rueda/shared/schemas/bankStatements";
import CircleCheck from "lucide-react-native/icons/circle-check";
import FileUp from "lucide-react-native/icons/file-up";
import Landmark from "lucide-react-native/icons/landmark";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetCreditSummaryQuery, useListCreditsInfiniteQuery } from "../../api/bankStatementsApi";
import { flattenPages } from "../../api/client/pagination";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import type { EmptyStateProps } from "../../components/ui/EmptyState";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { SegmentedControl } from "../../components/ui/SegmentedControl";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useFormatters } from "../../i18n/useFormatters";
import { AssignCreditSheet } from "./AssignCreditSheet";
import { CreditCard } from "./CreditCard";

export function CreditList({ onImport }: { onImport: () => unknown }) {
  const { t } = useTranslation("bankStatements");
  const { formatDate } = useFormatters();
  const { isOffline } = useNetworkStatus();
  const [status, setStatus] = useState<CreditStatus>("waiting");
  const [selectedCredit, setSelectedCredit] = useState<BankCredit>();
  const { latestDate, waitingCount, queuedCount = 0 } = useGetCreditSummaryQuery().data ?? {};
  const creditsQuery = useListCreditsInfiniteQuery(status);

  const emptyState: EmptyStateProps = latestDate
    ? { icon: CircleCheck, tone: "success", title: t(`list.empty.${status}`), message: t("list.empty.hint") }
    : { icon: Landmark, title: t("list.first.title"), message: t("list.first.message") };

  return (
    <Screen
      title={t("title")}
      subtitle={latestDate ? t("list.latestDate", { date: formatDate(latestDate) }) : undefined}
      isScrollable={false}
      footer={<Button label={t("import.title")} icon={FileUp} isDisabled={isOffline} onPress={onImport} />}
    >
      <QueryList
        query={creditsQuery}
        getKey={(credit) => credit.id}
        renderItem={(credit) => (
          // The list recycles its rows. The key gives each state of a credit new request ids.
          <CreditCard
            key={`${credit.id} ${credit.version}`}
            credit={credit}
            onAssign={() => setSelectedCredit(credit)}
          />
        )}
        header={
          <>
            {latestDate ? (
              <SegmentedControl<CreditStatus>
                options={[
                  { value: "waiting", label: t("list.waiting"), count: waitingCount },
                  { value: "resolved", label: t("list.resolved") }
                ]}
                value={status}
                onChange={setStatus}
              />
            ) : null}
            {queuedCount > 0 && <Banner message={t("list.queued", { count: queuedCount })} />}
          </>
        }
        empty={emptyState}
      />
      {selectedCredit && (
        <AssignCreditSheet
          credit={
            flattenPages(creditsQuery.data).find(({ id }) => id === selectedCredit.id) ?? selectedCredit
          }
          onClose={() => setSelectedCredit(undefined)}
        />
      )}
    </Screen>
  );
}
