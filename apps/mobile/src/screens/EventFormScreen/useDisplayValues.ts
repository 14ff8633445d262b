import type { Event } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";

import type { DisplayValues } from "../../hooks/forms/useVersionedForm";
import { useFormatters } from "../../i18n/useFormatters";

export function useDisplayValues(event: Event | undefined): DisplayValues {
  const { t } = useTranslation(["manage", "events"]);
  const { formatDate, formatNumber, formatPrice } = useFormatters();
  if (!event) return {};

  return {
    [t("events:status")]: t(`eventStatuses.${event.status}`),
    [t("eventForm.name")]: event.name,
    [t("eventForm.city")]: event.city,
    [t("events:eventForm.venueAddress")]: event.venueAddress ?? t("events:none"),
    [t("eventForm.whatsappNumber")]: event.whatsappNumber,
    [t("eventForm.startDate")]: formatDate(event.startDate),
    [t("eventForm.endDate")]: formatDate(event.endDate),
    [t("eventForm.timeZone")]: event.timeZone,
    [t("eventForm.maxInstalments")]: formatNumber(event.maxInstalments),
    [t("eventForm.lastDueDate")]: formatDate(event.lastDueDate),
    [t("events:eventForm.minFirstPayment")]: formatPrice(event.minFirstPaymentCents),
    [t("eventForm.cardHoldMinutes")]: formatNumber(event.cardHoldMinutes),
    [t("eventForm.cashHoldDays")]: formatNumber(event.cashHoldDays),
    [t("eventForm.description")]: event.description,
    [t("events:conditions")]: event.conditions ?? t("events:none")
  };
}
