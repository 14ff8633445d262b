import type { Event } from "@rueda/shared/schemas/events";
import CalendarX from "lucide-react-native/icons/calendar-x";
import { useTranslation } from "react-i18next";

import { Banner } from "../ui/Banner";

/** Renders nothing unless the event is cancelled. */
export function EventCancelledBanner({ event }: { event: Event }) {
  const { t } = useTranslation("events");
  if (!event.cancellationNote) return null;

  return (
    <Banner
      tone="danger"
      icon={CalendarX}
      title={t("cancellation.notice")}
      message={event.cancellationNote}
    />
  );
}
