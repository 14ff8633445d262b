import { getNetPaidCents } from "@rueda/shared/rules/bookingBalance";
import { isBelowMinimumPayment } from "@rueda/shared/rules/payments";
import type { Booking } from "@rueda/shared/schemas/bookings";
import Hourglass from "lucide-react-native/icons/hourglass";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useWaiveMinimumPaymentMutation } from "../../api/bankPaymentsApi";
import { useFormatters } from "../../i18n/useFormatters";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { Banner } from "../ui/Banner";

/** Tells staff why a `pending` booking awaits them, and lets them accept less than the minimum payment. */
export function PaymentReviewBanner({ booking }: { booking: Booking }) {
  const { t } = useTranslation("payments");
  const { formatDayTime, formatMoney } = useFormatters();
  const [waiveMinimumPayment] = useWaiveMinimumPaymentMutation();
  // A copy, so that the request carries the balance that the sheet shows.
  const [bookingToConfirm, setBookingToConfirm] = useState<Booking>();
  const isBelowMinimum = isBelowMinimumPayment(booking);
  const { status, paymentReportedAt, minFirstPaymentCents, totalCents } = booking;

  return (
    <>
      {isBelowMinimum && (
        <Banner
          tone="accent"
          title={t("review.belowMinimum", { amount: formatMoney(getNetPaidCents(booking)) })}
          message={t("review.belowMinimumHint", {
            amount: formatMoney(Math.min(minFirstPaymentCents, totalCents))
          })}
          action={{ label: t("review.accept"), onPress: () => setBookingToConfirm(booking) }}
        />
      )}
      {!isBelowMinimum && status === "pending" && paymentReportedAt !== null && (
        <Banner
          icon={Hourglass}
          title={t("review.reported", { date: formatDayTime(paymentReportedAt, booking.event.timeZone) })}
          message={t("review.reportedHint", { reference: booking.paymentReference })}
        />
      )}
      {bookingToConfirm && (
        <ConfirmSheet
          isVisible
          title={t("review.acceptTitle", { amount: formatMoney(getNetPaidCents(bookingToConfirm)) })}
          message={t("review.acceptMessage")}
          confirmLabel={t("review.acceptConfirm")}
          onConfirm={() =>
            waiveMinimumPayment({
              bookingId: booking.id,
              expectedOutstandingCents: bookingToConfirm.outstandingCents
            }).unwrap()
          }
          onClose={() => setBookingToConfirm(undefined)}
        />
      )}
    </>
  );
}
