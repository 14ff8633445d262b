import { isDuringEvent } from "@rueda/shared/rules/entry";
import type { Event } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";

import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/useFormatters";
import { Banner } from "../ui/Banner";

export function OutsideEventBanner({ event }: { event: Event }) {
  const { t } = useTranslation("entry");
  const { formatDateRange } = useFormatters();
  const now = useNow();
  if (isDuringEvent(event, now)) return null;

  const dates = formatDateRange(event.startDate, event.endDate);
  return (
    <Banner tone="accent" title={t("outsideEvent.title")} message={t("outsideEvent.message", { dates })} />
  );
}
