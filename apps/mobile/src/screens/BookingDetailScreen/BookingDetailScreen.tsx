import { useTranslation } from "react-i18next";

import { useGetBookingPaymentsQuery, useGetReceiptsQuery } from "../../api/paymentsApi";
import { useGetRefundEntriesQuery } from "../../api/refundsApi";
import { useGetBookingHistoryQuery, useGetBookingQuery } from "../../api/staffBookingsApi";
import { UnregisteredAttendeeSection } from "../../components/bookingLinks/UnregisteredAttendeeSection";
import { AcceptedConditionsRow } from "../../components/bookings/AcceptedConditionsRow";
import { BookingItems } from "../../components/bookings/BookingItems";
import { RefundEntrySection } from "../../components/payments/RefundEntrySection";
import { AnswersSection } from "../../components/questions/AnswersSection";
import { RoomAssignmentCard } from "../../components/roomAssignments/RoomAssignmentCard";
import { RoommateRequestRow } from "../../components/roomAssignments/RoommateRequestRow";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { Stack } from "../../components/ui/Stack";
import { AttendeeHeader } from "./AttendeeHeader";
import { BalanceSummary } from "./BalanceSummary";
import { BookingActions } from "./BookingActions";
import { BookingOrigin } from "./BookingOrigin";
import { CancellationRequestCard } from "./CancellationRequestCard";
import { HistoryList } from "./HistoryList";
import { InstalmentSection } from "./InstalmentSection";
import { PaymentList } from "./PaymentList";
import { StaffNoteRow } from "./StaffNoteRow";

export function BookingDetailScreen({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation(["manage", "booking"]);
  const bookingQuery = useGetBookingQuery(bookingId);
  const paymentsQuery = useGetBookingPaymentsQuery(bookingId);
  const receiptsQuery = useGetReceiptsQuery(bookingId);
  const refundEntriesQuery = useGetRefundEntriesQuery(bookingId);
  const historyQuery = useGetBookingHistoryQuery(bookingId);
  const queries = [bookingQuery, paymentsQuery, receiptsQuery, refundEntriesQuery, historyQuery];

  return (
    <Screen
      title={t("bookingDetail.title", { reference: bookingQuery.currentData?.reference ?? "" })}
      subtitle={bookingQuery.currentData?.event.name}
      onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}
    >
      <QueryView query={bookingQuery}>
        {(booking) => (
          <>
            <Stack gap="lg">
              <AttendeeHeader booking={booking} />
              <BookingOrigin booking={booking} />
              <CancellationRequestCard booking={booking} />
              <BalanceSummary booking={booking} />
              <StaffNoteRow bookingId={bookingId} />
            </Stack>
            <UnregisteredAttendeeSection booking={booking} />
            <Section title={t("booking:items.title")}>
              <BookingItems booking={booking} />
              <RoommateRequestRow booking={booking} />
              <RoomAssignmentCard bookingId={bookingId} />
              <AcceptedConditionsRow booking={booking} />
              <BookingActions booking={booking} />
            </Section>
            <AnswersSection booking={booking} />
            <InstalmentSection booking={booking} />
            <Section title={t("payments.title")}>
              <QueryView query={paymentsQuery}>
                {(payments) => (
                  <PaymentList
                    payments={payments}
                    receipts={receiptsQuery.currentData ?? []}
                    booking={booking}
                  />
                )}
              </QueryView>
            </Section>
            <RefundEntrySection booking={booking} entries={refundEntriesQuery.currentData ?? []} />
            <Section title={t("history.title")}>
              <QueryView query={historyQuery}>
                {(entries) => <HistoryList entries={entries} timeZone={booking.event.timeZone} />}
              </QueryView>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
