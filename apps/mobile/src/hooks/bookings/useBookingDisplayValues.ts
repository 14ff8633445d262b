import type { Booking } from "@rueda/shared/schemas/bookings";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../i18n/useFormatters";
import type { DisplayValues } from "../forms/useVersionedForm";
import { useExtraFormatter } from "./useExtraFormatter";
import { useOptionFormatter } from "./useOptionFormatter";

/** The values that the form lists when someone else has changed them. */
export function useBookingDisplayValues(booking: Booking): DisplayValues {
  const { t } = useTranslation(["booking", "events", "changes"]);
  const { formatDate, formatMoney } = useFormatters();
  const formatExtra = useExtraFormatter();
  const formatOptionName = useOptionFormatter();

  return {
    [t("changes:change.holder")]: booking.attendeeName,
    [t("options.label")]: formatOptionName(booking),
    [t("events:extras")]: booking.extras.map(formatExtra).join("; "),
    [t("steps.bus")]: booking.busSeats.map(({ routeName, stop }) => stop?.name ?? routeName).join("; "),
    [t("items.discount")]: formatMoney(booking.discountCents),
    [t("items.total")]: formatMoney(booking.totalCents),
    [t("changes:change.dueDates")]: booking.instalments.map(({ dueDate }) => formatDate(dueDate)).join("; ")
  };
}
