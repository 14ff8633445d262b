import type { CashAccountPayment } from "@rueda/shared/schemas/cashLedger";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import Banknote from "lucide-react-native/icons/banknote";
import { useTranslation } from "react-i18next";

import { useGetCashAccountPaymentsInfiniteQuery } from "../../api/cashLedgerApi";
import { paymentMethodIcons } from "../../components/payments/paymentMethodIcons";
import { Badge } from "../../components/ui/Badge";
import { ListRow } from "../../components/ui/ListRow";
import { QueryList } from "../../components/ui/query/QueryList";
import { useFormatters } from "../../i18n/useFormatters";
import type { AccountListProps } from "./AccountListProps";

export function CollectedPaymentList({ accountKey, timeZone, isStaff, header }: AccountListProps) {
  const { t } = useTranslation(["ledger", "payments"]);
  const { formatDateTime, formatMoney } = useFormatters();
  const paymentsQuery = useGetCashAccountPaymentsInfiniteQuery(accountKey);

  function renderPayment(payment: CashAccountPayment) {
    const isVoided = payment.voidedAt !== null;
    const receiptLine = `${payment.receiptNo} · ${formatDateTime(payment.issuedAt, timeZone)}`;
    return (
      <ListRow
        icon={paymentMethodIcons[payment.method]}
        tone={isVoided ? "neutral" : "success"}
        title={`${formatMoney(payment.amountCents)} · ${payment.payerName || payment.bookingReference}`}
        subtitle={compact([
          payment.method === "bizum" && t("payments:methods.bizum"),
          payment.voidNote,
          receiptLine
        ]).join("\n")}
        trailing={isVoided && <Badge label={t("payments:receipt.void")} tone="danger" />}
        onPress={isStaff ? () => router.push(`/manage/bookings/${payment.bookingId}`) : undefined}
      />
    );
  }

  return (
    <QueryList
      query={paymentsQuery}
      header={header}
      separator="divider"
      getKey={(payment) => payment.paymentId}
      renderItem={renderPayment}
      empty={{ icon: Banknote, title: t("payments.empty"), message: t("payments.emptyHint") }}
    />
  );
}
