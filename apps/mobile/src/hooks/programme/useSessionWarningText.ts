import { getProgrammeDay, type SessionPeriod } from "@rueda/shared/rules/programme";
import type { Event } from "@rueda/shared/schemas/events";
import type { SessionWarning } from "@rueda/shared/schemas/programmeImport";
import { differenceInHours } from "date-fns/differenceInHours";
import { useTranslation } from "react-i18next";

import { useFormatters } from "../../i18n/useFormatters";

/** Returns `getWarningText(warning, period)`. */
export function useSessionWarningText({ startDate, endDate, timeZone }: Event) {
  const { t } = useTranslation("programme");
  const { formatDate, formatDateRange } = useFormatters();

  return (warning: SessionWarning, { start, end }: SessionPeriod) =>
    t(`warnings.${warning}`, {
      hours: differenceInHours(end, start, { roundingMethod: "round" }),
      date: formatDate(getProgrammeDay(start, timeZone)),
      dates: formatDateRange(startDate, endDate)
    });
}
