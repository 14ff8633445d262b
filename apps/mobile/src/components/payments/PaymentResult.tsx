import type { Payment } from "@rueda/shared/schemas/payments";
import Check from "lucide-react-native/icons/check";
import Hourglass from "lucide-react-native/icons/hourglass";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { useGetBookingPaymentsQuery } from "../../api/paymentsApi";
import type { CardPayment } from "../../hooks/payments/useCardPayment";
import { useFormatters } from "../../i18n/useFormatters";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { Stack } from "../ui/Stack";

interface PaymentResultProps {
  /** While it is `pending`, the result follows the server. */
  confirmedPayment: Payment;
  cardPayment: CardPayment;
  onDone: () => void;
}

export function PaymentResult({ confirmedPayment, cardPayment, onDone }: PaymentResultProps) {
  const { t } = useTranslation(["payments", "common"]);
  const { currentData: payments } = useGetBookingPaymentsQuery(confirmedPayment.bookingId, {
    skip: confirmedPayment.state !== "pending"
  });
  const payment = payments?.find(({ id }) => id === confirmedPayment.id) ?? confirmedPayment;
  const amount = useFormatters().formatMoney(payment.checkoutCents);
  const hasSeveralReceipts = payment.checkoutCents > payment.amountCents;

  if (payment.state === "succeeded") {
    return (
      <Stack gap="sm">
        <EmptyState
          icon={Check}
          tone="success"
          title={t("sheet.succeeded", { amount })}
          message={
            hasSeveralReceipts
              ? t("sheet.groupSucceededHint")
              : t("sheet.succeededHint", { receiptNo: payment.receiptNo })
          }
        />
        <Button label={t("common:actions.done")} onPress={onDone} />
      </Stack>
    );
  }

  if (payment.state === "pending") {
    return (
      <Stack gap="sm">
        <EmptyState
          icon={Hourglass}
          tone="info"
          title={t("sheet.checking")}
          message={t("sheet.checkingHint")}
        />
        <Button label={t("sheet.checkAgain")} onPress={() => cardPayment.checkPayment(payment.id)} />
        {payment.checkoutUrl !== null && (
          <Button
            label={t("sheet.resume")}
            variant="secondary"
            onPress={() => cardPayment.resumePayment(payment)}
          />
        )}
      </Stack>
    );
  }

  const retryParts = cardPayment.findRetryParts(payment);
  return (
    <Stack gap="sm">
      <EmptyState icon={X} tone="danger" title={t("sheet.failed")} message={t("sheet.failedHint")} />
      {retryParts ? (
        <Button label={t("common:actions.retry")} onPress={() => cardPayment.startPayment(retryParts)} />
      ) : (
        <Button label={t("sheet.reviewBooking")} onPress={onDone} />
      )}
    </Stack>
  );
}
