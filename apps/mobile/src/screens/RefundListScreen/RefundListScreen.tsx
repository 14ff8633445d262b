import type { RefundDue, RefundEntryKind } from "@rueda/shared/schemas/payments";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { useGetRefundsDueInfiniteQuery } from "../../api/refundsApi";
import { RefundSheet } from "../../components/payments/RefundSheet";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { RefundCard } from "./RefundCard";

export function RefundListScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("manage");
  const { currentData: event } = useGetEventQuery(eventId);
  const refundsQuery = useGetRefundsDueInfiniteQuery(eventId);
  const [selection, setSelection] = useState<{ booking: RefundDue; kind: RefundEntryKind }>();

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
          attendeeName={selection.booking.attendeeName}
          onClose={() => setSelection(undefined)}
        />
      )}
    </Screen>
  );
}
