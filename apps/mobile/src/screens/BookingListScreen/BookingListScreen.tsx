import { router } from "expo-router";
import Megaphone from "lucide-react-native/icons/megaphone";
import SearchX from "lucide-react-native/icons/search-x";
import Ticket from "lucide-react-native/icons/ticket";
import TimerOff from "lucide-react-native/icons/timer-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetRecipientCountsQuery } from "../../api/announcementsApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { useSearchBookingsInfiniteQuery, type BookingFilters } from "../../api/staffBookingsApi";
import { ComposerSheet } from "../../components/announcements/ComposerSheet";
import { AddBookingButton } from "../../components/bookings/AddBookingButton";
import { Button } from "../../components/ui/Button";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { SearchField } from "../../components/ui/SearchField";
import { useSheet } from "../../hooks/sheets/useSheet";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { BookingFilterChips } from "./BookingFilterChips";
import { BookingRow } from "./BookingRow";

interface BookingListScreenProps {
  eventId: string;
  initialFilters: BookingFilters;
}

export function BookingListScreen({ eventId, initialFilters }: BookingListScreenProps) {
  const { t } = useTranslation(["manage", "payments", "changes", "messages"]);
  const { currentData: event } = useGetEventQuery(eventId);
  const [searchText, setSearchText] = useState("");
  const [filters, setFilters] = useState(initialFilters);
  const query = useDebouncedValue(searchText.trim());
  const bookingsQuery = useSearchBookingsInfiniteQuery({ ...filters, eventId, query });
  const isFiltered = query !== "" || Object.values(filters).some(Boolean);
  const audience = { ...filters, query: query || undefined };
  const countsQuery = useGetRecipientCountsQuery(
    { ...audience, eventId, isEmailed: false },
    { skip: !isFiltered }
  );
  const audienceCount = countsQuery.currentData?.bookingCount ?? 0;
  const composerSheet = useSheet();
  const hasUnpaidBookings = bookingsQuery.data?.pages.some(({ items }) =>
    items.some((booking) => booking.status === "pending")
  );

  function clearFilters() {
    setSearchText("");
    setFilters({});
  }

  return (
    <Screen
      title={t("tools.bookings")}
      subtitle={event?.name}
      actions={event && <AddBookingButton event={event} />}
      isScrollable={false}
      footer={
        audienceCount > 0 && (
          <Button
            label={t("messages:audience.open", { count: audienceCount })}
            icon={Megaphone}
            variant="secondary"
            onPress={composerSheet.openSheet}
          />
        )
      }
    >
      <QueryList
        query={bookingsQuery}
        header={
          <>
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t("payments:cash.search")}
            />
            <BookingFilterChips eventId={eventId} filters={filters} onChange={setFilters} />
            {hasUnpaidBookings && (
              <Button
                label={t("changes:release.title")}
                icon={TimerOff}
                variant="secondary"
                isCompact
                onPress={() => router.navigate(`/manage/events/${eventId}/unpaid-bookings`)}
              />
            )}
          </>
        }
        separator="divider"
        getKey={(booking) => booking.id}
        renderItem={(booking) => <BookingRow booking={booking} />}
        empty={
          isFiltered
            ? {
                icon: SearchX,
                title: t("bookingList.noMatches"),
                action: { label: t("bookingList.showAll"), onPress: clearFilters }
              }
            : { icon: Ticket, title: t("bookingList.empty"), message: t("payments:cash.noBookingsHint") }
        }
      />
      {composerSheet.sheetProps.isVisible && (
        <ComposerSheet eventId={eventId} audience={audience} onClose={composerSheet.closeSheet} />
      )}
    </Screen>
  );
}
