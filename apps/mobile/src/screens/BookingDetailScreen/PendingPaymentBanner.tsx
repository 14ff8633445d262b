import type { Booking } from "@rueda/shared/schemas/bookings";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components/ui/Banner";
import { useFormatters } from "../../i18n/useFormatters";
import { ResolvePaymentSheet, type PendingPayment } from "./ResolvePaymentSheet";

export function PendingPaymentBanner({ booking }: { booking: Booking }) {
  const { t } = useTranslation("payments");
  const { formatMoney } = useFormatters();
  // A copy, so that the sheet and its error stay when the payment is resolved elsewhere.
  const [paymentToResolve, setPaymentToResolve] = useState<PendingPayment>();
  const { pendingPaymentId: id, pendingPaymentCents: amountCents } = booking;

  return (
    <>
      {id ? (
        <Banner
          icon={Hourglass}
          title={t("pending.title", { amount: formatMoney(amountCents) })}
          message={t("resolution.hint")}
          action={{
            label: t("resolution.open"),
            onPress: () => setPaymentToResolve({ id, amountCents, bookingId: booking.id })
          }}
        />
      ) : null}
      {paymentToResolve && (
        <ResolvePaymentSheet payment={paymentToResolve} onClose={() => setPaymentToResolve(undefined)} />
      )}
    </>
  );
}
