import type { Booking } from "@rueda/shared/schemas/bookings";
import type { Payment } from "@rueda/shared/schemas/payments";
import { sumBy } from "es-toolkit";
import { useState } from "react";

import { useConfirmPaymentMutation, useCreateCardPaymentMutation } from "../../api/paymentsApi";
import { useDeviceServices } from "../../device/DeviceServicesProvider";

/** The booking as the user saw it. */
type DisplayedBooking = Pick<Booking, "id" | "outstandingCents">;

interface PaymentPart {
  booking: DisplayedBooking;
  amountCents: number;
}

type CardPaymentState =
  | { step: "idle" }
  | { step: "processing" }
  /** `notStarted`: no checkout was opened. `notChecked`: the outcome of an earlier one could not be read. */
  | { step: "error"; reason: "notStarted" | "notChecked"; error: unknown; retry: () => Promise<unknown> }
  /** The server's latest answer. The outcome of a `pending` payment is unknown. */
  | { step: "result"; payment: Payment };

export type CardPayment = ReturnType<typeof useCardPayment>;

/** Creates a payment, opens its hosted checkout, and asks the server for the outcome on return. */
export function useCardPayment() {
  const { checkoutBrowser, generateUuid, haptics } = useDeviceServices();
  const [createCardPayment] = useCreateCardPaymentMutation();
  const [confirmPayment] = useConfirmPaymentMutation();
  const [state, setState] = useState<CardPaymentState>({ step: "idle" });
  // The sheet covers the booking, so a retry from it expects the balance that was last visible.
  const [knownParts, setKnownParts] = useState<{ booking: DisplayedBooking; amountCents?: number }[]>([]);

  function showResult(payment: Payment): Payment {
    setState({ step: "result", payment });
    if (payment.state !== "pending")
      haptics.playFeedback(payment.state === "succeeded" ? "success" : "error");
    return payment;
  }

  /** A failed confirmation request says nothing about the charge, so the payment stays `pending`. */
  async function fetchOutcome(payment: Payment): Promise<Payment> {
    return (await confirmPayment(payment.id)).data ?? payment;
  }

  /** Resolves to undefined when no checkout was opened. A retry calls `getPayment` again. */
  async function runCheckout(getPayment: () => Promise<Payment>): Promise<Payment | undefined> {
    setState({ step: "processing" });
    try {
      const payment = await getPayment();
      if (!payment.checkoutUrl) return showResult(payment);
      await checkoutBrowser.openCheckout(payment.checkoutUrl);
      return showResult(await fetchOutcome(payment));
    } catch (error) {
      setState({ step: "error", reason: "notStarted", error, retry: () => runCheckout(getPayment) });
      return undefined;
    }
  }

  /** Opens one checkout for all of `parts`. */
  function startPayment(parts: PaymentPart[]) {
    // The server may have stored a request whose response was lost, so each retry has these ids.
    const requests = parts.map(({ booking, amountCents }) => ({
      id: generateUuid(),
      bookingId: booking.id,
      amountCents,
      expectedOutstandingCents: booking.outstandingCents
    }));
    setKnownParts(parts);
    return runCheckout(() => createCardPayment(requests).unwrap());
  }

  /** The parts for another attempt after `payment` has failed. Undefined when its other bookings are unknown. */
  function findRetryParts(payment: Payment): PaymentPart[] | undefined {
    const parts = knownParts.map(({ booking, amountCents = payment.amountCents }) => ({
      booking,
      amountCents
    }));
    return sumBy(parts, (part) => part.amountCents) === payment.checkoutCents ? parts : undefined;
  }

  /** Reopens the same checkout if it is still unused. One checkout cannot be charged twice. */
  function resumePayment(payment: Payment) {
    return runCheckout(() => fetchOutcome(payment));
  }

  async function checkPayment(paymentId: string): Promise<void> {
    setState({ step: "processing" });
    const { data: payment, error } = await confirmPayment(paymentId);
    if (payment) showResult(payment);
    else setState({ step: "error", reason: "notChecked", error, retry: () => checkPayment(paymentId) });
  }

  /** Shows the outcome of a payment that was started on another screen or before a restart. */
  function showPayment(booking: DisplayedBooking, paymentId: string) {
    setKnownParts([{ booking }]);
    return checkPayment(paymentId);
  }

  return {
    state,
    startPayment,
    findRetryParts,
    resumePayment,
    checkPayment,
    showPayment,
    resetPayment: () => setState({ step: "idle" })
  };
}
