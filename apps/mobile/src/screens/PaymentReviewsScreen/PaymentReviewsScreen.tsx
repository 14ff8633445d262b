import { getNetPaidCents } from "@rueda/shared/rules/bookingBalance";
import type { PaymentReview } from "@rueda/shared/schemas/payments";
import { compact } from "es-toolkit";
import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";

import { useGetPaymentReviewsInfiniteQuery } from "../../api/bankPaymentsApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { Avatar } from "../../components/ui/Avatar";
import { ListRow } from "../../components/ui/ListRow";
import { QueryList } from "../../components/ui/query/QueryList";
import { Screen } from "../../components/ui/Screen";
import { useFormatters } from "../../i18n/useFormatters";

/** The `pending` bookings that are reported as paid, or that hold less than the minimum first payment. */
export function PaymentReviewsScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("payments");
  const { formatDayTime, formatMoney } = useFormatters();
  const { currentData: event } = useGetEventQuery(eventId);
  const reviewsQuery = useGetPaymentReviewsInfiniteQuery(eventId);

  function renderReview(review: PaymentReview) {
    const { paymentReportedAt, expiresAt } = review;
    const netPaidCents = getNetPaidCents(review);
    const subtitleLines = [
      review.paymentReference,
      netPaidCents > 0 && t("review.belowMinimum", { amount: formatMoney(netPaidCents) }),
      paymentReportedAt && t("review.reported", { date: formatDayTime(paymentReportedAt, event?.timeZone) }),
      expiresAt && t("review.heldUntil", { date: formatDayTime(expiresAt, event?.timeZone) })
    ];
    return (
      <ListRow
        leading={<Avatar name={review.attendeeName} />}
        title={review.attendeeName}
        subtitle={compact(subtitleLines).join("\n")}
        onPress={() => router.push(`/manage/bookings/${review.id}`)}
      />
    );
  }

  return (
    <Screen title={t("review.title")} subtitle={event?.name} isScrollable={false}>
      <QueryList
        query={reviewsQuery}
        separator="divider"
        getKey={(review) => review.id}
        renderItem={renderReview}
        empty={{
          icon: CircleCheck,
          tone: "success",
          title: t("review.empty"),
          message: t("review.emptyHint")
        }}
      />
    </Screen>
  );
}
