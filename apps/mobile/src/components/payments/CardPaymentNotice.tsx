import type { Booking } from "@rueda/shared/schemas/bookings";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";

import type { CardPayment } from "../../hooks/payments/useCardPayment";
import { useFormatters } from "../../i18n/useFormatters";
import { Banner } from "../ui/Banner";

interface CardPaymentNoticeProps {
  booking: Booking;
  cardPayment: CardPayment;
  /** The payment whose checkout launched the app. Its result opens at once. */
  returnedPaymentId: string | undefined;
}

/** Tells the attendee about a card payment whose outcome they have not seen. */
export function CardPaymentNotice({ booking, cardPayment, returnedPaymentId }: CardPaymentNoticeProps) {
  const { t } = useTranslation("payments");
  const { formatMoney } = useFormatters();
  const { pendingPaymentId, pendingPaymentCents } = booking;

  const showReturnedPayment = useEffectEvent((paymentId: string) =>
    cardPayment.showPayment(booking, paymentId)
  );
  useEffect(() => {
    if (returnedPaymentId) void showReturnedPayment(returnedPaymentId);
  }, [returnedPaymentId]);

  if (!pendingPaymentId) return null;
  return (
    <Banner
      icon={Hourglass}
      title={t("pending.title", { amount: formatMoney(pendingPaymentCents) })}
      message={t("pending.hint")}
      action={{ label: t("pending.open"), onPress: () => cardPayment.showPayment(booking, pendingPaymentId) }}
    />
  );
}
