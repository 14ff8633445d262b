import type { BookingCriteria } from "@rueda/shared/schemas/bookingList";
import { useTranslation } from "react-i18next";

import { useFilterDefinitions } from "../bookingList/useFilterDefinitions";

/** Returns `formatAudience(audience)`, whose result is a text such as "To: Overdue · Single room". */
export function useAudienceFormatter(eventId: string) {
  const { t } = useTranslation("messages");
  const definitions = useFilterDefinitions(eventId);

  return function formatAudience(audience: BookingCriteria): string {
    const labels = definitions
      .filter(({ name }) => audience[name] !== undefined)
      // The selected option may have been deleted since the announcement was sent.
      .map(
        ({ name, label, options }) => options.find(({ value }) => value === audience[name])?.label ?? label
      );
    if (audience.query) labels.push(t("audience.search", { query: audience.query }));
    return t("audience.label", { audience: labels.join(" · ") || t("audience.everyone") });
  };
}
