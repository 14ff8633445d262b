import { isPaymentVoidable } from "@rueda/shared/rules/payments";
import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Payment, Receipt } from "@rueda/shared/schemas/payments";
import { compact } from "es-toolkit";
import Ban from "lucide-react-native/icons/ban";
import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";

import { useVoidPaymentMutation } from "../../api/paymentsApi";
import { paymentMethodIcons } from "../../components/payments/paymentMethodIcons";
import { VoidSheet } from "../../components/payments/VoidSheet";
import { ActionSheet } from "../../components/sheets/ActionSheet";
import { Badge } from "../../components/ui/Badge";
import { ListRow } from "../../components/ui/ListRow";
import { useShareReceipt } from "../../hooks/payments/useShareReceipt";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useFormatters } from "../../i18n/useFormatters";

const stateTones = { pending: "accent", failed: "neutral", voided: "danger" } as const;

interface PaymentRowProps {
  payment: Payment;
  /** Undefined for an opening balance, and for a payment that never succeeded. */
  receipt: Receipt | undefined;
  booking: Booking;
}

export function PaymentRow({ payment, receipt, booking }: PaymentRowProps) {
  const { t } = useTranslation(["manage", "payments"]);
  const { formatDate, formatDateTime, formatMoney } = useFormatters();
  const shareReceipt = useShareReceipt();
  const actionSheet = useSheet();
  const voidSheet = useSheet();
  const [voidPayment] = useVoidPaymentMutation();

  const { method, state, receivedDate } = payment;
  const hasActions = receipt !== undefined || isPaymentVoidable(payment);
  const title = `${formatMoney(payment.amountCents)} · ${t(`payments:methods.${method}`)}`;
  const subtitleLines = [
    compact([payment.receiptNo, receipt?.collectorName]).join(" · "),
    receivedDate ? formatDate(receivedDate) : formatDateTime(payment.createdAt, booking.event.timeZone),
    payment.note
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
        onPress={hasActions ? actionSheet.openSheet : undefined}
      />
      {hasActions && (
        <ActionSheet
          title={title}
          actions={[
            receipt !== undefined && {
              icon: Download,
              label: t("payments:cash.shareReceipt"),
              onPress: () => shareReceipt(receipt)
            },
            isPaymentVoidable(payment) && {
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
        <VoidSheet
          booking={booking}
          title={t("void.title")}
          message={
            payment.receiptNo
              ? t("void.message", { receiptNo: payment.receiptNo })
              : t("payments:openingBalance.voidMessage")
          }
          amountCents={payment.amountCents}
          onVoid={(request) => voidPayment({ ...request, paymentId: payment.id }).unwrap()}
          onClose={voidSheet.closeSheet}
        />
      )}
    </>
  );
}
