import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import { uniq } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { useGetMyBookingsQuery } from "../../api/bookingsApi";
import { Banner } from "../../components/ui/Banner";

export function CompanionDeletionWarning() {
  const { t } = useTranslation("guests");
  const { data: bookings = [] } = useGetMyBookingsQuery();
  const names = bookings
    .filter(
      (booking) =>
        !booking.isAttendeeRegistered && isBookingActive(booking) && booking.event.status !== "finished"
    )
    .map((booking) => booking.attendeeName);

  return names.length > 0 ? (
    <Banner message={t("deletionWarning", { names: uniq(names).join(", ") })} />
  ) : null;
}
