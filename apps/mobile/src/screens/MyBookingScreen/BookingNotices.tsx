import type { Booking } from "@rueda/shared/schemas/bookings";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";

import { useWithdrawCancellationMutation } from "../../api/bookingsApi";
import { Banner } from "../../components/ui/Banner";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";
import { getAttendeeTextOptions } from "./getAttendeeTextOptions";

/** The payment deadline and the open cancellation request of an active booking. */
export function BookingNotices({ booking }: { booking: Booking }) {
  const { t } = useTranslation(["booking", "payments"]);
  const { formatDayTime } = useFormatters();
  const { showToast, showError } = useToast();
  const [withdrawCancellation] = useWithdrawCancellationMutation();

  async function withdrawRequest() {
    const { error } = await withdrawCancellation(booking.id);
    if (error) showError(error);
    else showToast(t("cancellation.withdrawn"));
  }

  return (
    <>
      {booking.status === "pending" && booking.expiresAt !== null && (
        <Banner
          tone="accent"
          icon={Timer}
          title={t(booking.paymentReportedAt ? "payments:report.deadline" : "detail.deadline", {
            deadline: formatDayTime(booking.expiresAt, booking.event.timeZone)
          })}
          message={t("detail.deadlineHint", { ...getAttendeeTextOptions(booking), city: booking.event.city })}
        />
      )}
      {booking.cancellationRequestedAt !== null && (
        <Banner
          title={t("cancellation.requested")}
          message={t("cancellation.requestedHint", getAttendeeTextOptions(booking))}
          action={{ label: t("cancellation.withdraw"), onPress: withdrawRequest }}
        />
      )}
    </>
  );
}
