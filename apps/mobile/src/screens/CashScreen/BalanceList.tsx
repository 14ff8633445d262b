import type { BookingBalance } from "@rueda/shared/schemas/bookingList";
import type { Event } from "@rueda/shared/schemas/events";
import UserSearch from "lucide-react-native/icons/user-search";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useGetBookingBalancesInfiniteQuery } from "../../api/bookingsApi";
import { CashPaymentSheet } from "../../components/payments/CashPaymentSheet";
import { QueryList } from "../../components/ui/query/QueryList";
import { SearchField } from "../../components/ui/SearchField";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { BalanceRow } from "./BalanceRow";
import { CollaboratorLinks } from "./CollaboratorLinks";

interface BalanceListProps {
  event: Event;
  /** Rendered above the search field. */
  children: ReactNode;
}

export function BalanceList({ event, children }: BalanceListProps) {
  const { t } = useTranslation("payments");
  const [searchText, setSearchText] = useState("");
  const [selectedBooking, setSelectedBooking] = useState<BookingBalance>();
  const query = useDebouncedValue(searchText.trim());
  const balancesQuery = useGetBookingBalancesInfiniteQuery({ eventId: event.id, query });

  return (
    <>
      <QueryList
        query={balancesQuery}
        header={
          <>
            {children}
            <CollaboratorLinks eventId={event.id} />
            <SearchField value={searchText} onChangeText={setSearchText} placeholder={t("cash.search")} />
          </>
        }
        separator="divider"
        getKey={(booking) => booking.id}
        renderItem={(booking) => <BalanceRow booking={booking} onPress={() => setSelectedBooking(booking)} />}
        empty={{
          icon: UserSearch,
          title: t("cash.noBookings"),
          message: query ? t("cash.noMatchesHint") : t("cash.noBookingsHint")
        }}
      />
      {selectedBooking && (
        <CashPaymentSheet
          event={event}
          booking={selectedBooking}
          onClose={() => setSelectedBooking(undefined)}
        />
      )}
    </>
  );
}
