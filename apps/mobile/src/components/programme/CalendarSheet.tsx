import type { Event } from "@rueda/shared/schemas/events";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Star from "lucide-react-native/icons/star";
import Wallet from "lucide-react-native/icons/wallet";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { programmeApi } from "../../api/programmeApi";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { buildCalendarFile } from "../../documents/buildCalendarFile";
import { buildEventEntry, buildInstalmentEntry, buildSessionEntry } from "../../documents/calendarEntries";
import { useActiveBooking } from "../../hooks/bookings/useActiveBooking";
import { useFavouriteSessions } from "../../hooks/programme/useFavouriteSessions";
import type { SheetProps } from "../../hooks/sheets/useSheet";
import { useFormatters } from "../../i18n/useFormatters";
import { ConfirmSheet } from "../sheets/ConfirmSheet";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import { SwitchRow } from "../ui/SwitchRow";

/** Builds the file from cached data, so it works offline. */
export function CalendarSheet({ event, ...sheetProps }: SheetProps & { event: Event }) {
  const { t } = useTranslation("programme");
  const { formatDateRange, formatMoney } = useFormatters();
  const { fileSharing } = useDeviceServices();
  const [includesDueDates, setIncludesDueDates] = useState(true);
  const [includesFavourites, setIncludesFavourites] = useState(true);

  const { currentData: sessions = [] } = programmeApi.endpoints.getProgramme.useQueryState(event.id);
  const favouriteEntries = useFavouriteSessions(sessions).map(buildSessionEntry);
  const dueDateEntries = (useActiveBooking(event.id)?.instalments ?? [])
    .filter((instalment) => instalment.state !== "paid")
    .map((instalment) => {
      const amount = formatMoney(instalment.amountCents - instalment.paidCents);
      return buildInstalmentEntry(instalment, t("calendar.instalment", { amount, event: event.name }));
    });

  function shareCalendar() {
    const entries = [
      buildEventEntry(event),
      ...(includesDueDates ? dueDateEntries : []),
      ...(includesFavourites ? favouriteEntries : [])
    ];
    const content = buildCalendarFile(entries, new Date());
    return fileSharing.shareFile({ fileName: `${event.name}.ics`, mimeType: "text/calendar", content });
  }

  return (
    <ConfirmSheet
      title={t("calendar.title")}
      message={t("calendar.message")}
      confirmLabel={t("calendar.share")}
      onConfirm={shareCalendar}
      {...sheetProps}
    >
      <ListGroup>
        <ListRow
          icon={CalendarDays}
          title={event.name}
          subtitle={formatDateRange(event.startDate, event.endDate)}
        />
        {dueDateEntries.length > 0 && (
          <SwitchRow
            icon={Wallet}
            title={t("calendar.dueDates", { count: dueDateEntries.length })}
            value={includesDueDates}
            onChange={setIncludesDueDates}
          />
        )}
        {favouriteEntries.length > 0 && (
          <SwitchRow
            icon={Star}
            title={t("calendar.favourites", { count: favouriteEntries.length })}
            value={includesFavourites}
            onChange={setIncludesFavourites}
          />
        )}
      </ListGroup>
    </ConfirmSheet>
  );
}
