import type { Event } from "@rueda/shared/schemas/events";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Star from "lucide-react-native/icons/star";
import Wallet from "lucide-react-native/icons/wallet";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { programmeApi } from "../../api/programmeApi";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import type { CalendarFailure } from "../../device/types/calendar";
import { buildEventEntry, buildInstalmentEntry, buildSessionEntry } from "../../documents/calendarEntries";
import { useActiveBooking } from "../../hooks/bookings/useActiveBooking";
import { useFavouriteSessions } from "../../hooks/programme/useFavouriteSessions";
import type { SheetProps } from "../../hooks/sheets/useSheet";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";
import { BottomSheet } from "../sheets/BottomSheet";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ErrorBanner } from "../ui/ErrorBanner";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";
import { SwitchRow } from "../ui/SwitchRow";
import { Text } from "../ui/Text";

function CalendarFailureBanner({ failure }: { failure: CalendarFailure }) {
  const { t } = useTranslation(["programme", "common"]);
  const { links } = useDeviceServices();
  const settingsAction = { label: t("common:actions.openSettings"), onPress: links.openSettings };

  return (
    <Banner
      tone="danger"
      message={t(`calendar.failures.${failure}`)}
      action={failure === "permission_denied" ? settingsAction : undefined}
    />
  );
}

/** Builds the entries from cached data, so it works offline. */
export function CalendarSheet({ event, ...sheetProps }: SheetProps & { event: Event }) {
  const { t } = useTranslation("programme");
  const { formatDateRange, formatMoney } = useFormatters();
  const { calendar } = useDeviceServices();
  const { showToast } = useToast();
  const [outcome, setOutcome] = useState<{ failure?: CalendarFailure; error?: unknown }>({});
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

  async function saveEntries() {
    const entries = [
      buildEventEntry(event),
      ...(includesDueDates ? dueDateEntries : []),
      ...(includesFavourites ? favouriteEntries : [])
    ];
    try {
      const result = await calendar.replaceEntries(event.id, entries);
      if (result !== "saved") return setOutcome({ failure: result });
      sheetProps.onClose();
      showToast(t("calendar.saved"));
    } catch (error) {
      setOutcome({ error });
    }
  }

  return (
    <BottomSheet
      title={t("calendar.title")}
      footer={
        <>
          {outcome.failure && <CalendarFailureBanner failure={outcome.failure} />}
          <ErrorBanner error={outcome.error} />
          <Button label={t("calendar.save")} onPress={saveEntries} />
        </>
      }
      {...sheetProps}
    >
      <Text color="textMuted">{t("calendar.message")}</Text>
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
    </BottomSheet>
  );
}
