import { useRouter } from "expo-router";

import { useCreateBookingMutation, useGetMyBookingsQuery } from "../../api/bookingsApi";
import { useCardPayment } from "../../hooks/payments/useCardPayment";
import type { BookingFormValues } from "./bookingFormSchema";
import type { OrderQuote } from "./buildOrderQuote";

interface SubmissionOptions {
  /** The id of the user's own booking. */
  bookingId: string;
  onError: (error: unknown) => void;
  onBeforeLeave: () => void;
}

/** Creates the bookings, then starts the first card payment or opens My booking. */
export function useBookingSubmission({ bookingId, onError, onBeforeLeave }: SubmissionOptions) {
  const router = useRouter();
  const cardPayment = useCardPayment();
  const [createBooking, { error, reset: clearError }] = useCreateBookingMutation();

  const { data: bookings = [] } = useGetMyBookingsQuery();
  const isResponseLost = error !== undefined && bookings.some(({ id }) => id === bookingId);

  function openBooking() {
    onBeforeLeave();
    router.replace(`/bookings/${bookingId}`);
  }

  async function submitBooking(
    values: BookingFormValues,
    quote: OrderQuote,
    acceptedConditions: string | undefined
  ) {
    const opensCheckout = quote.checkoutParts.length > 0;
    const result = await createBooking({
      ...quote.ownQuote.requestChoices,
      companions: quote.companionQuotes.map(({ name, requestChoices }) => ({ ...requestChoices, name })),
      instalmentCount: quote.ownQuote.instalmentCount,
      method: values.method,
      collaboratorId: values.method === "cash" ? values.collaboratorId : null,
      discountCode: quote.appliedCode,
      acceptedConditions,
      expectedTotalCents: quote.totalCents,
      defersRefetch: opensCheckout
    });

    if (result.error) onError(result.error);
    else if (opensCheckout) await cardPayment.startPayment(quote.checkoutParts);
    else openBooking();
  }

  return { submitBooking, error, clearError, isResponseLost, cardPayment, openBooking };
}
