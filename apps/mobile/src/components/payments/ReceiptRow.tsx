import type { Receipt } from "@rueda/shared/schemas/payments";
import { compact } from "es-toolkit";
import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";

import { useShareReceipt } from "../../hooks/payments/useShareReceipt";
import { useFormatters } from "../../i18n/useFormatters";
import { Badge } from "../ui/Badge";
import { IconButton } from "../ui/IconButton";
import { ListRow } from "../ui/ListRow";
import { paymentMethodIcons } from "./paymentMethodIcons";

interface ReceiptRowProps {
  receipt: Receipt;
  /** Names the event and the beneficiary, for a list that spans bookings. */
  showsBooking?: boolean;
}

export function ReceiptRow({ receipt, showsBooking }: ReceiptRowProps) {
  const { t } = useTranslation("payments");
  const { formatDateTime, formatMoney } = useFormatters();
  const shareReceipt = useShareReceipt();
  const subtitleLines = [
    showsBooking && compact([receipt.eventName, receipt.beneficiaryName]).join(" · "),
    receipt.receiptNo,
    formatDateTime(receipt.issuedAt, receipt.timeZone)
  ];

  return (
    <ListRow
      icon={paymentMethodIcons[receipt.method]}
      tone="neutral"
      title={`${formatMoney(receipt.amountCents)} · ${t(`methods.${receipt.method}`)}`}
      subtitle={compact(subtitleLines).join("\n")}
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
