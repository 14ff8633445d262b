import type { BookingListItem } from "@rueda/shared/schemas/bookingList";
import { compact, intersection, xor } from "es-toolkit";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { flattenPages } from "../../api/client/pagination";
import { useGetEventQuery } from "../../api/eventsApi";
import { Button } from "../../components/ui/Button";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { Text } from "../../components/ui/Text";
import { useOptionFormatter } from "../../hooks/bookings/useOptionFormatter";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useFormatters } from "../../i18n/useFormatters";
import { CheckboxRow } from "./CheckboxRow";
import { ReleaseSheet } from "./ReleaseSheet";
import { useUnpaidBookingsQuery } from "./useUnpaidBookingsQuery";

export function UnpaidBookingsScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation(["changes", "payments", "manage"]);
  const formatOptionName = useOptionFormatter();
  const { formatDayTime } = useFormatters();
  const { isOffline } = useNetworkStatus();
  const { currentData: event } = useGetEventQuery(eventId);
  const bookingsQuery = useUnpaidBookingsQuery(eventId);
  const [checkedIds, setCheckedIds] = useState<string[]>([]);
  const [idsToRelease, setIdsToRelease] = useState<string[]>();

  const bookings = flattenPages(bookingsQuery.data);
  const listedIds = bookings.map(({ id }) => id);
  const reportedIds = bookings.filter(({ paymentReportedAt }) => paymentReportedAt).map(({ id }) => id);
  const selectedIds = intersection(listedIds, checkedIds);
  const hasBookings = listedIds.length > 0;
  const areAllSelected = selectedIds.length === listedIds.length;

  function formatDetails(booking: BookingListItem) {
    const { reference, method, createdAt, paymentReportedAt } = booking;
    const bookedAt = event && formatDayTime(createdAt, event.timeZone);
    const lines = [
      [reference, formatOptionName(booking)],
      [t(`payments:methods.${method}`), bookedAt]
    ];
    if (event && paymentReportedAt) {
      lines.push([t("payments:review.reported", { date: formatDayTime(paymentReportedAt, event.timeZone) })]);
    }
    return lines.map((values) => compact(values).join(" · ")).join("\n");
  }

  const footer = (
    <Button
      label={
        selectedIds.length > 0 ? t("release.submit", { count: selectedIds.length }) : t("release.select")
      }
      variant="danger"
      isDisabled={isOffline || selectedIds.length === 0}
      onPress={() => setIdsToRelease(selectedIds)}
    />
  );

  return (
    <Screen
      title={t("release.title")}
      subtitle={event?.name}
      isScrollable={false}
      footer={hasBookings && footer}
    >
      <QueryList
        query={bookingsQuery}
        header={
          hasBookings && (
            <>
              <Text color="textMuted">{t("release.hint")}</Text>
              <CheckboxRow
                title={t("release.selectAll", { total: listedIds.length })}
                isChecked={areAllSelected}
                onPress={() => setCheckedIds(areAllSelected ? [] : listedIds)}
              />
            </>
          )
        }
        separator="divider"
        getKey={(booking) => booking.id}
        renderItem={(booking) => (
          <CheckboxRow
            title={booking.name || t("manage:deletedAccount")}
            subtitle={formatDetails(booking)}
            isChecked={checkedIds.includes(booking.id)}
            onPress={() => setCheckedIds((ids) => xor(ids, [booking.id]))}
          />
        )}
        empty={{ icon: CircleCheck, title: t("release.empty"), message: t("release.emptyHint") }}
      />
      {idsToRelease && (
        <ReleaseSheet
          eventId={eventId}
          bookingIds={idsToRelease}
          reportedCount={intersection(idsToRelease, reportedIds).length}
          onClose={() => setIdsToRelease(undefined)}
        />
      )}
    </Screen>
  );
}
