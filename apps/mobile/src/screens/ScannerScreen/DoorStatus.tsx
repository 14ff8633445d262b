import { isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import type { Guest } from "@rueda/shared/schemas/checkIn";
import { useRouter } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { useGetDoorActivityQuery } from "../../api/checkInApi";
import { ScanProgress } from "../../components/checkIn/ScanProgress";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import type { QueryState } from "../../components/ui/query/QueryState";
import { useAppSelector } from "../../hooks/useAppStore";
import { useFormatters } from "../../i18n/useFormatters";
import { selectGuestList } from "../../store/checkIn/checkInSelectors";

const ACTIVITY_INTERVAL_MS = 15_000;

interface DoorStatusProps {
  eventId: string;
  guestsQuery: QueryState<Guest[]>;
}

/** The running count of all doors, the age of the guest list and the link to conflicts. */
export function DoorStatus({ eventId, guestsQuery }: DoorStatusProps) {
  const { t } = useTranslation(["entry", "common"]);
  const { formatNumber } = useFormatters();
  const router = useRouter();
  const list = useAppSelector((state) => selectGuestList(state, eventId));
  const { data: activity } = useGetDoorActivityQuery(eventId, {
    pollingInterval: ACTIVITY_INTERVAL_MS,
    skipPollingIfUnfocused: true
  });

  if (!list || !guestsQuery.data) {
    if (guestsQuery.isFetching) return <Banner tone="neutral" message={t("scanner.downloading")} />;
    const action = { label: t("common:actions.retry"), onPress: guestsQuery.refetch };
    return <Banner tone="accent" message={t("scanner.listMissing")} action={action} />;
  }

  const expectedGuests = guestsQuery.data.filter(isBookingConfirmed);
  const checkedInCount = expectedGuests.filter((guest) => guest.checkedInAt).length;
  const countLabel = t("scanner.count", {
    checkedIn: formatNumber(checkedInCount),
    expected: formatNumber(expectedGuests.length)
  });

  return (
    <ScanProgress
      label={countLabel}
      admittedCount={checkedInCount}
      expectedCount={expectedGuests.length}
      listObservedAt={list.observedAt}
      trailing={
        activity &&
        activity.conflictCount > 0 && (
          <Button
            variant="danger"
            isCompact
            icon={TriangleAlert}
            label={t("scanner.conflicts", { count: activity.conflictCount })}
            onPress={() => router.navigate(`/manage/events/${eventId}/scan-conflicts`)}
          />
        )
      }
    />
  );
}
