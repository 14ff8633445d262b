import { findNextDueAmount } from "@rueda/shared/rules/nextPayment";
import type { Booking } from "@rueda/shared/schemas/bookings";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../i18n/useFormatters";
import { IconLabel } from "../ui/IconLabel";

/** Everything that is overdue, or else what falls due next. Renders nothing for a paid booking. */
export function AmountDue({ booking, isCompact }: { booking: Booking; isCompact?: boolean }) {
  const { t } = useTranslation("booking");
  const { formatDate, formatPrice } = useFormatters();
  const variant = isCompact ? "caption" : "body";

  if (booking.overdueCents > 0) {
    const label = t("progress.overdue", {
      amount: formatPrice(booking.overdueCents),
      count: booking.overdueDays
    });
    return <IconLabel icon={CircleAlert} color="danger" variant={variant} label={label} />;
  }

  const next = findNextDueAmount(booking);
  if (!next) return null;
  const label = t("progress.nextDue", {
    amount: formatPrice(next.unpaidCents),
    date: formatDate(next.dueDate)
  });
  return <IconLabel icon={CalendarClock} color="textMuted" variant={variant} label={label} />;
}
