import { getExtraSelection } from "@rueda/shared/rules/bookingChanges";
import { useRouter } from "expo-router";

import { useCreateBookingMutation, useGetMyBookingsQuery } from "../../api/bookingsApi";
import { getNextPaymentCents } from "../../components/bookings/nextPayment";
import { useCardPayment } from "../../hooks/payments/useCardPayment";
import { useRequestId } from "../../hooks/useRequestId";
import type { BookingFormValues } from "./bookingFormSchema";
import type { PriceQuote } from "./buildPriceQuote";

/** Creates the booking, then starts the first card payment or opens My booking. */
export function useBookingSubmission(onBeforeLeave: () => void) {
  const router = useRouter();
  const cardPayment = useCardPayment();
  const [createBooking, { error }] = useCreateBookingMutation();
  const bookingId = useRequestId();

  const { data: bookings = [] } = useGetMyBookingsQuery();
  const isResponseLost = error !== undefined && bookings.some(({ id }) => id === bookingId);

  function openBooking() {
    onBeforeLeave();
    router.replace(`/bookings/${bookingId}`);
  }

  async function submitBooking(values: BookingFormValues, quote: PriceQuote) {
    const { data: booking } = await createBooking({
      id: bookingId,
      roomOptionId: values.roomOptionId,
      roommateName: quote.roomType === "shared_double" && values.roommateName ? values.roommateName : null,
      extras: quote.extras.map(getExtraSelection),
      instalmentCount: quote.instalments.length,
      method: values.method,
      collaboratorId: values.method === "cash" ? values.collaboratorId : null,
      expectedTotalCents: quote.totalCents
    });
    if (!booking) return;

    const dueNowCents = booking.method === "card" ? getNextPaymentCents(booking) : 0;
    if (dueNowCents > 0) await cardPayment.startPayment([{ booking, amountCents: dueNowCents }]);
    else openBooking();
  }

  return { submitBooking, error, isResponseLost, cardPayment, openBooking };
}
