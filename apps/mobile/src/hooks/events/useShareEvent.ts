import { buildEventLinkPath } from "@rueda/shared/rules/eventLink";
import type { Event } from "@rueda/shared/schemas/events";
import { compact } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { selectApiUrl } from "../../api/client/clientState";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useFormatters } from "../../i18n/useFormatters";
import { useAppSelector } from "../useAppStore";
import { useToast } from "../useToast";

/** Returns a function that opens the share sheet with the link to an event's public page. */
export function useShareEvent() {
  const { t } = useTranslation("events");
  const { formatDateRange } = useFormatters();
  const { links } = useDeviceServices();
  const { showError } = useToast();
  const apiUrl = useAppSelector(selectApiUrl);

  return function shareEvent(event: Event, code?: string) {
    const lines = compact([
      `${event.name} · ${event.city} · ${formatDateRange(event.startDate, event.endDate)}`,
      code && t("share.withCode", { code }),
      apiUrl + buildEventLinkPath(event.id, code)
    ]);
    return links.shareText(lines.join("\n")).catch(showError);
  };
}
