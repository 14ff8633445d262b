import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import { useTranslation } from "react-i18next";

import { useGetReceiptsQuery } from "../../api/paymentsApi";
import { UnregisteredAttendeeSection } from "../../components/bookingLinks/UnregisteredAttendeeSection";
import { AcceptedConditionsRow } from "../../components/bookings/AcceptedConditionsRow";
import { BookingItems } from "../../components/bookings/BookingItems";
import { InstalmentTimeline } from "../../components/bookings/InstalmentTimeline";
import { QrCodeButton } from "../../components/bookings/QrCodeButton";
import { BusSeatSection } from "../../components/bus/BusSeatSection";
import { EventCancelledBanner } from "../../components/events/EventCancelledBanner";
import { EventSummary } from "../../components/events/EventSummary";
import { BookingPrompt } from "../../components/notifications/BookingPrompt";
import { CardPaymentNotice } from "../../components/payments/CardPaymentNotice";
import { PaySheet } from "../../components/payments/PaySheet";
import { ReceiptsSection } from "../../components/payments/ReceiptsSection";
import { CalendarButton } from "../../components/programme/CalendarButton";
import { AnswersSection } from "../../components/questions/AnswersSection";
import { RoomAssignmentCard } from "../../components/roomAssignments/RoomAssignmentCard";
import { RoommateRequestRow } from "../../components/roomAssignments/RoommateRequestRow";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { Stack } from "../../components/ui/Stack";
import { WhatsAppButton } from "../../components/ui/WhatsAppButton";
import { useMyBookingQuery } from "../../hooks/bookings/useMyBookingQuery";
import { useCardPayment } from "../../hooks/payments/useCardPayment";
import { BookingChangeLinks } from "./BookingChangeLinks";
import { BookingLinks } from "./BookingLinks";
import { BookingNotices } from "./BookingNotices";
import { canAddItems } from "./canAddItems";
import { CancellationRow } from "./CancellationRow";
import { CompanionList } from "./CompanionList";
import { InactiveBookingCard } from "./InactiveBookingCard";
import { PaymentCards } from "./PaymentCards";

interface MyBookingScreenProps {
  bookingId: string;
  returnedPaymentId?: string;
}

export function MyBookingScreen({ bookingId, returnedPaymentId }: MyBookingScreenProps) {
  const { t } = useTranslation("booking");
  const bookingQuery = useMyBookingQuery(bookingId);
  const receiptsQuery = useGetReceiptsQuery(bookingId);
  const cardPayment = useCardPayment();

  return (
    <Screen
      title={
        bookingQuery.data?.isAttendeeRegistered === false ? bookingQuery.data.attendeeName : t("detail.title")
      }
      subtitle={bookingQuery.data && t("detail.reference", { reference: bookingQuery.data.reference })}
      actions={<QrCodeButton booking={bookingQuery.data} />}
      onRefresh={() => Promise.all([bookingQuery.refetch(), receiptsQuery.refetch()])}
    >
      <QueryView query={bookingQuery}>
        {(booking) => (
          <>
            <Stack gap="lg">
              <EventSummary event={booking.event} />
              <EventCancelledBanner event={booking.event} />
              <CardPaymentNotice
                booking={booking}
                cardPayment={cardPayment}
                returnedPaymentId={returnedPaymentId}
              />
              {isBookingActive(booking) ? (
                <>
                  <BookingNotices booking={booking} />
                  <PaymentCards booking={booking} cardPayment={cardPayment} />
                </>
              ) : (
                <InactiveBookingCard booking={booking} />
              )}
              <RoomAssignmentCard bookingId={booking.id} />
              <BookingLinks booking={booking} />
              {isBookingActive(booking) && <BookingPrompt booking={booking} />}
            </Stack>
            <CompanionList booking={booking} />
            <UnregisteredAttendeeSection booking={booking} />
            {isBookingActive(booking) && (
              <BusSeatSection booking={booking} canAddSeat={canAddItems(booking)} />
            )}
            <AnswersSection booking={booking} />
            {isBookingActive(booking) && (
              <Section title={t("instalments.title")}>
                <InstalmentTimeline instalments={booking.instalments} />
              </Section>
            )}
            <Section title={t("items.title")}>
              <BookingItems booking={booking} />
              <RoommateRequestRow booking={booking} />
              <BookingChangeLinks booking={booking} />
              <AcceptedConditionsRow booking={booking} />
            </Section>
            <ReceiptsSection query={receiptsQuery} />
            <Stack gap="sm">
              {isBookingActive(booking) && booking.isAttendeeRegistered && (
                <CalendarButton event={booking.event} />
              )}
              <WhatsAppButton phoneNumber={booking.event.whatsappNumber} />
              <CancellationRow booking={booking} />
            </Stack>
          </>
        )}
      </QueryView>
      <PaySheet cardPayment={cardPayment} />
    </Screen>
  );
}
