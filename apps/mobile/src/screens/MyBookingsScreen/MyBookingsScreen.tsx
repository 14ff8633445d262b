import { useRouter } from "expo-router";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";

import { useGetMyBookingsQuery } from "../../api/bookingsApi";
import { useGetMyTransfersQuery } from "../../api/bookingTransfersApi";
import { useGetMyWaitlistEntriesQuery } from "../../api/waitlistApi";
import { ClaimBookingButton } from "../../components/bookingLinks/ClaimBookingButton";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { BookingCard } from "./BookingCard";
import { TransfersAndWaitlists } from "./TransfersAndWaitlists";

export function MyBookingsScreen() {
  const { t } = useTranslation("booking");
  const router = useRouter();
  const bookingsQuery = useGetMyBookingsQuery();
  const { data: transfers = [], refetch: refetchTransfers } = useGetMyTransfersQuery();
  const { data: entries = [], refetch: refetchEntries } = useGetMyWaitlistEntriesQuery();
  const refetch = () => Promise.all([bookingsQuery.refetch(), refetchTransfers(), refetchEntries()]);

  return (
    <Screen variant="tab" title={t("list.title")} isScrollable={false}>
      <QueryList
        query={{ ...bookingsQuery, refetch }}
        header={<TransfersAndWaitlists transfers={transfers} entries={entries} />}
        footer={<ClaimBookingButton />}
        getKey={(booking) => booking.id}
        renderItem={(booking) => <BookingCard booking={booking} />}
        empty={{
          icon: Ticket,
          title: t("list.empty"),
          message: t("list.emptyHint"),
          action: { label: t("list.browseEvents"), onPress: () => router.navigate("/") }
        }}
      />
    </Screen>
  );
}
