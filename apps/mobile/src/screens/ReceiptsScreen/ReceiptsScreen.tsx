import { useTranslation } from "react-i18next";

import { useGetReceiptsQuery } from "../../api/paymentsApi";
import { ReceiptsSection } from "../../components/payments/ReceiptsSection";
import { Screen } from "../../components/ui/Screen";

/** The receipts of a booking that the user has transferred to someone else. */
export function ReceiptsScreen({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation("changes");
  const receiptsQuery = useGetReceiptsQuery(bookingId);

  return (
    <Screen
      title={t("transfer.pastTitle")}
      subtitle={receiptsQuery.currentData?.[0]?.eventName}
      onRefresh={receiptsQuery.refetch}
    >
      <ReceiptsSection query={receiptsQuery} />
    </Screen>
  );
}
