import type { BookingListItem } from "@rueda/shared/schemas/bookings";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { useSearchBookingsInfiniteQuery } from "../../api/staffBookingsApi";
import { RefundSheet } from "../../components/payments/RefundSheet";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { RefundCard } from "./RefundCard";

export function RefundListScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("manage");
  const { currentData: event } = useGetEventQuery(eventId);
  const refundsQuery = useSearchBookingsInfiniteQuery({ eventId, filter: "refund_due" });
  const [selectedBooking, setSelectedBooking] = useState<BookingListItem>();

  return (
    <Screen title={t("tools.refunds")} subtitle={event?.name} isScrollable={false}>
      <QueryList
        query={refundsQuery}
        getKey={(booking) => booking.id}
        renderItem={(booking) => <RefundCard booking={booking} onMark={() => setSelectedBooking(booking)} />}
        empty={{
          icon: CircleCheck,
          tone: "success",
          title: t("refunds.empty"),
          message: t("refunds.emptyHint")
        }}
      />
      {selectedBooking && (
        <RefundSheet
          booking={selectedBooking}
          attendeeName={selectedBooking.name}
          onClose={() => setSelectedBooking(undefined)}
        />
      )}
    </Screen>
  );
}
