import type { BookingListItem } from "@rueda/shared/schemas/bookings";
import type { RefundEntryKind } from "@rueda/shared/schemas/payments";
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
  const [selection, setSelection] = useState<{ booking: BookingListItem; kind: RefundEntryKind }>();

  return (
    <Screen title={t("tools.refunds")} subtitle={event?.name} isScrollable={false}>
      <QueryList
        query={refundsQuery}
        getKey={(booking) => booking.id}
        renderItem={(booking) => (
          <RefundCard booking={booking} onSelect={(kind) => setSelection({ booking, kind })} />
        )}
        empty={{
          icon: CircleCheck,
          tone: "success",
          title: t("refunds.empty"),
          message: t("refunds.emptyHint")
        }}
      />
      {selection && (
        <RefundSheet
          {...selection}
          attendeeName={selection.booking.name}
          onClose={() => setSelection(undefined)}
        />
      )}
    </Screen>
  );
}
