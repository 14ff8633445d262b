import type { Receipt } from "@rueda/shared/schemas/payments";
import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";

import { useShareReceipt } from "../../hooks/payments/useShareReceipt";
import { useFormatters } from "../../i18n/useFormatters";
import { Badge } from "../ui/Badge";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { paymentMethodIcons } from "./paymentMethodIcons";

export function ReceiptRow({ receipt }: { receipt: Receipt }) {
  const { t } = useTranslation("payments");
  const { formatDateTime, formatMoney } = useFormatters();
  const shareReceipt = useShareReceipt();

  return (
    <ListRow
      icon={paymentMethodIcons[receipt.method]}
      tone="neutral"
      title={`${formatMoney(receipt.amountCents)} · ${t(`methods.${receipt.method}`)}`}
      subtitle={`${receipt.receiptNo}\n${formatDateTime(receipt.issuedAt, receipt.timeZone)}`}
      trailing={
        <>
          {receipt.voidedAt !== null && <Badge label={t("receipt.void")} tone="danger" />}
          <IconButton
            icon={Download}
            color="accentText"
            label={t("receipt.downloadNumber", { receiptNo: receipt.receiptNo })}
            onPress={() => shareReceipt(receipt)}
          />
        </>
      }
    />
  );
}
