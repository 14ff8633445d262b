import type { Booking, CreateBookingRequest } from "@rueda/shared/schemas/bookings";
import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useCreateBookingMutation } from "../../api/bookingsApi";
import { isPermanentError } from "../../api/client/ApiError";
import { useRecordCashPaymentMutation } from "../../api/paymentsApi";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useRequestId } from "../../hooks/useRequestId";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";

export interface SubmissionFailure {
  error: unknown;
  /** Set when the booking was stored and only its cash payment failed. */
  booking?: Booking;
  /** Repeats both requests, which are idempotent. Undefined when the server refused one. */
  retry?: () => Promise<void>;
}

/** Creates a booking for another person, records its first cash payment and opens it. */
export function useAssistedBooking(onStored: () => void) {
  const { t } = useTranslation("booking");
  const { formatMoney } = useFormatters();
  const { showToast } = useToast();
  const router = useRouter();
  const isStaff = useCurrentUser().role === "staff";
  const [createBooking] = useCreateBookingMutation();
  const [recordCashPayment] = useRecordCashPaymentMutation();
  const paymentId = useRequestId();
  const [failure, setFailure] = useState<SubmissionFailure>();

  function openBooking(bookingId: string) {
    router.replace(isStaff ? `/manage/bookings/${bookingId}` : `/bookings/${bookingId}`);
  }

  async function submitBooking(request: CreateBookingRequest, cashCents: number | undefined): Promise<void> {
    let booking: Booking | undefined;
    try {
      booking = await createBooking(request).unwrap();
      onStored();
      if (cashCents) {
        await recordCashPayment({
          id: paymentId,
          bookingId: booking.id,
          amountCents: cashCents,
          expectedOutstandingCents: request.expectedTotalCents
        }).unwrap();
      }
    } catch (error) {
      const retry = isPermanentError(error) ? undefined : () => submitBooking(request, cashCents);
      setFailure((previous) => ({ error, retry, booking: booking ?? previous?.booking }));
      return;
    }
    showToast(cashCents ? t("add.addedWithCash", { amount: formatMoney(cashCents) }) : t("add.added"));
    openBooking(booking.id);
  }

  return { submitBooking, failure, openBooking };
}
