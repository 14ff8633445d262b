import { bookingFilters } from "@rueda/shared/schemas/bookingList";
import { bookingStatuses } from "@rueda/shared/schemas/bookings";
import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import type { BookingFilters } from "../../api/staffBookingsApi";
import { useFormatters } from "../../i18n/useFormatters";
import { useOptionFormatter } from "../bookings/useOptionFormatter";

interface FilterDefinition {
  name: keyof BookingFilters;
  label: string;
  options: { value: string; label: string; description?: string }[];
}

/** The filters of the event's booking list. A filter for a feature that the event does not use has no options. */
export function useFilterDefinitions(eventId: string): FilterDefinition[] {
  const { t } = useTranslation(["manage", "booking"]);
  const formatOptionName = useOptionFormatter();
  const { formatPrice } = useFormatters();
  const { currentData: event } = useGetEventQuery(eventId);

  const expectsAnswers = event?.hasQuestions || event?.asksDanceRole;
  const filters = bookingFilters.filter((filter) => filter !== "missing_answers" || expectsAnswers);
  const buildOptions = (records: { id: string; name: string }[] = []) =>
    records.map(({ id, name }) => ({ value: id, label: name }));

  return [
    {
      name: "filter",
      label: t("bookingList.filter"),
      options: filters.map((value) => ({ value, label: t(`filters.${value}`) }))
    },
    {
      name: "status",
      label: t("bookingList.status"),
      options: bookingStatuses.map((value) => ({ value, label: t(`booking:statuses.${value}`) }))
    },
    {
      name: "roomOptionId",
      label: t("bookingList.room"),
      options: (event?.roomOptions ?? []).map((option) => ({
        value: option.id,
        label: formatOptionName(option),
        description: formatPrice(option.priceCents)
      }))
    },
    { name: "extraId", label: t("bookingList.extra"), options: buildOptions(event?.extras) },
    { name: "busRouteId", label: t("bookingList.bus"), options: buildOptions(event?.busRoutes) },
    { name: "collaboratorId", label: t("roles.collaborator"), options: buildOptions(event?.collaborators) }
  ];
}
