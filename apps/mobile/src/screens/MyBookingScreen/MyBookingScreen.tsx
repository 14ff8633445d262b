import { isBookingActive } from "@rueda/shared/rules/bookingBalance";
import { useTranslation } from "react-i18next";

import { useGetReceiptsQuery } from "../../api/paymentsApi";
import { useMyBookingQuery } from "../../api/useMyBookingQuery";
import { CalendarButton } from "../../calendar/CalendarButton";
import { BookingItems } from "../../components/booking/BookingItems";
import { InstalmentTimeline } from "../../components/booking/InstalmentTimeline";
import { RoomAssignmentCard } from "../../components/booking/RoomAssignmentCard";
import { EventSummary } from "../../components/event/EventSummary";
import { PaySheet } from "../../components/payment/PaySheet";
import { ReceiptsSection } from "../../components/payment/ReceiptsSection";
import { useCardPayment } from "../../components/payment/useCardPayment";
import { QueryView } from "../../components/QueryView";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { Stack } from "../../components/Stack";
import { WhatsAppButton } from "../../components/WhatsAppButton";
import { NotificationOffer } from "../../notifications/NotificationOffer";
import { BalanceCard } from "./BalanceCard";
import { BookingChangeLinks } from "./BookingChangeLinks";
import { BookingLinks } from "./BookingLinks";
import { BookingNotices } from "./BookingNotices";
import { CancellationRow } from "./CancellationRow";
import { InactiveBookingCard } from "./InactiveBookingCard";
import { useBalancePolling } from "./useBalancePolling";

export function MyBookingScreen({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation("booking");
  const bookingQuery = useMyBookingQuery(bookingId);
  const receiptsQuery = useGetReceiptsQuery(bookingId);
  const cardPayment = useCardPayment();

  const awaitsFirstCardPayment =
    bookingQuery.data?.status === "pending" && bookingQuery.data.method === "card";
  useBalancePolling(bookingId, awaitsFirstCardPayment || cardPayment.isOutcomeUnknown);

  return (
    <Screen
      title={t("detail.title")}
      subtitle={bookingQuery.data && t("detail.reference", { reference: bookingQuery.data.reference })}
      onRefresh={() => Promise.all([bookingQuery.refetch(), receiptsQuery.refetch()])}
    >
      <QueryView query={bookingQuery}>
        {(booking) => (
          <>
            <Stack gap="lg">
              <EventSummary event={booking.event} />
              {isBookingActive(booking) ? (
                <>
                  <BookingNotices booking={booking} />
                  <BalanceCard
                    booking={booking}
                    onPay={(amountCents) => cardPayment.startPayment(booking.id, amountCents)}
                  />
                </>
              ) : (
                <InactiveBookingCard booking={booking} />
              )}
              <RoomAssignmentCard bookingId={booking.id} />
              <BookingLinks booking={booking} />
              {isBookingActive(booking) && <NotificationOffer />}
            </Stack>
            {isBookingActive(booking) && (
              <Section title={t("instalments.title")}>
                <InstalmentTimeline instalments={booking.instalments} />
              </Section>
            )}
            <Section title={t("items.title")}>
              <BookingItems booking={booking} />
              <BookingChangeLinks booking={booking} />
            </Section>
            <ReceiptsSection query={receiptsQuery} />
            <Stack gap="sm">
              {isBookingActive(booking) && <CalendarButton event={booking.event} />}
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
