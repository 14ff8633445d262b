import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import { useTranslation } from "react-i18next";

import { useGetEventTransfersInfiniteQuery } from "../../api/bookingTransfersApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { TransferCard } from "../../components/bookingTransfers/TransferCard";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";

export function TransferListScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation(["changes", "manage"]);
  const { currentData: event } = useGetEventQuery(eventId);
  const transfersQuery = useGetEventTransfersInfiniteQuery(eventId);

  return (
    <Screen title={t("manage:tools.transfers")} subtitle={event?.name} isScrollable={false}>
      <QueryList
        query={transfersQuery}
        getKey={(transfer) => transfer.id}
        renderItem={(transfer) => <TransferCard transfer={transfer} viewer="staff" />}
        empty={{ icon: ArrowRightLeft, title: t("transfer.empty"), message: t("transfer.emptyHint") }}
      />
    </Screen>
  );
}
