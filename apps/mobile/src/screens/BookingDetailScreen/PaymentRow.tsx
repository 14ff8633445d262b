import type { Payment, Receipt } from "@rueda/shared/schemas/payments";
import { compact } from "es-toolkit";
import Ban from "lucide-react-native/icons/ban";
import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";

import { paymentMethodIcons } from "../../components/payments/paymentMethodIcons";
import { ActionSheet } from "../../components/sheets/ActionSheet";
import { Badge } from "../../components/ui/Badge";
import { ListRow } from "../../components/ui/ListRow";
import { useShareReceipt } from "../../hooks/payments/useShareReceipt";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useFormatters } from "../../i18n/useFormatters";
import { VoidPaymentSheet } from "./VoidPaymentSheet";

const stateTones = { pending: "accent", failed: "neutral", voided: "danger" } as const;

interface PaymentRowProps {
  payment: Payment;
  /** Undefined for a payment that never succeeded. */
  receipt: Receipt | undefined;
  timeZone: string;
}

export function PaymentRow({ payment, receipt, timeZone }: PaymentRowProps) {
  const { t } = useTranslation(["manage", "payments"]);
  const { formatDateTime, formatMoney } = useFormatters();
  const shareReceipt = useShareReceipt();
  const actionSheet = useSheet();
  const voidSheet = useSheet();

  const { method, state } = payment;
  const title = `${formatMoney(payment.amountCents)} · ${t(`payments:methods.${method}`)}`;
  const subtitleLines = [
    compact([payment.receiptNo, receipt?.collectorName]).join(" · "),
    formatDateTime(payment.createdAt, timeZone)
  ];

  return (
    <>
      <ListRow
        icon={paymentMethodIcons[method]}
        tone={state === "succeeded" ? "success" : "neutral"}
        title={title}
        subtitle={compact(subtitleLines).join("\n")}
        trailing={
          state !== "succeeded" && <Badge label={t(`payments.states.${state}`)} tone={stateTones[state]} />
        }
        onPress={receipt && actionSheet.openSheet}
      />
      {receipt && (
        <ActionSheet
          title={title}
          actions={[
            { icon: Download, label: t("payments:cash.shareReceipt"), onPress: () => shareReceipt(receipt) },
            method === "cash" &&
              state === "succeeded" && {
                icon: Ban,
                label: t("void.open"),
                isDestructive: true,
                onPress: voidSheet.openSheet
              }
          ]}
          {...actionSheet.sheetProps}
        />
      )}
      {voidSheet.sheetProps.isVisible && (
        <VoidPaymentSheet payment={payment} onClose={voidSheet.closeSheet} />
      )}
    </>
  );
}
