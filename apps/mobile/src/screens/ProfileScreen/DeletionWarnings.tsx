import { getDeletionEffect } from "@rueda/shared/rules/accountDeletion";
import { getNetPaidCents } from "@rueda/shared/rules/bookingBalance";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components/ui/Banner";
import { QueryView } from "../../components/ui/query/QueryView";
import { useOwnBookingsQuery } from "../../hooks/bookings/useOwnBookingsQuery";
import { useFormatters } from "../../i18n/useFormatters";

/** States what deleting the account does to each booking that is not settled. */
export function DeletionWarnings() {
  const { t } = useTranslation("profile");
  const { formatMoney } = useFormatters();
  const bookingsQuery = useOwnBookingsQuery();

  function findWarning(booking: Booking): string | null {
    const effect = getDeletionEffect(booking, booking.event.status);
    if (effect === "cancelled") return t("deletion.unpaidBooking");
    if (effect === "cancellation_requested") {
      return t("deletion.paidBooking", {
        amount: formatMoney(getNetPaidCents(booking) + booking.pendingPaymentCents)
      });
    }
    if (booking.refundDueCents === 0) return null;
    return t("deletion.refundDue", { amount: formatMoney(booking.refundDueCents) });
  }

  function renderWarning(booking: Booking) {
    const message = findWarning(booking);
    return message && <Banner key={booking.id} tone="accent" title={booking.event.name} message={message} />;
  }

  return <QueryView query={bookingsQuery}>{(bookings) => bookings.map(renderWarning)}</QueryView>;
}
