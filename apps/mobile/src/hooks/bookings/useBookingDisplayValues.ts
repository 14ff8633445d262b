import type { Booking } from "@rueda/shared/schemas/bookings";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../i18n/useFormatters";
import type { DisplayValues } from "../forms/useVersionedForm";
import { useExtraFormatter } from "./useExtraFormatter";

/** The values that the form lists when someone else has changed them. */
export function useBookingDisplayValues(booking: Booking): DisplayValues {
  const { t } = useTranslation(["booking", "events", "changes"]);
  const { formatDate, formatMoney } = useFormatters();
  const formatExtra = useExtraFormatter();

  return {
    [t("changes:change.holder")]: booking.attendeeName,
    [t("events:accommodation")]: t(`events:roomTypes.${booking.roomType}`),
    [t("events:extras")]: booking.extras.map(formatExtra).join("; "),
    [t("items.discount")]: formatMoney(booking.discountCents),
    [t("items.total")]: formatMoney(booking.totalCents),
    [t("changes:change.dueDates")]: booking.instalments.map(({ dueDate }) => formatDate(dueDate)).join("; ")
  };
}
