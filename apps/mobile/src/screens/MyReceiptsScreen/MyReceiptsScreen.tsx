import ReceiptEuro from "lucide-react-native/icons/receipt-euro";
import { useTranslation } from "react-i18next";

import { useGetMyReceiptsQuery } from "../../api/paymentsApi";
import { ReceiptRow } from "../../components/payments/ReceiptRow";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";

/** Includes the receipts of bookings that have since been claimed or transferred. */
export function MyReceiptsScreen() {
  const { t } = useTranslation("payments");
  const receiptsQuery = useGetMyReceiptsQuery();

  return (
    <Screen title={t("receipts.mine")} isScrollable={false}>
      <QueryList
        query={receiptsQuery}
        separator="divider"
        getKey={(receipt) => receipt.receiptNo}
        renderItem={(receipt) => <ReceiptRow receipt={receipt} showsBooking />}
        empty={{ icon: ReceiptEuro, title: t("receipts.none"), message: t("receipts.empty") }}
      />
    </Screen>
  );
}
