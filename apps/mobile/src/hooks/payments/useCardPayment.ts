import type { Payment } from "@rueda/shared/schemas/payments";
import { useState } from "react";

import {
  useConfirmPaymentMutation,
  useCreateCardPaymentMutation,
  type BookingPaymentRequest
} from "../../api/paymentsApi";
import { useDeviceServices } from "../../device/DeviceServicesProvider";

export type CardPaymentState =
  | { step: "idle" }
  | { step: "processing" }
  /** The checkout could not be opened, so nothing was charged. */
  | { step: "error"; error: unknown; retryRequest: BookingPaymentRequest }
  /** The server's latest answer. The outcome of a `pending` payment is unknown. */
  | { step: "result"; payment: Payment };

export type CardPayment = ReturnType<typeof useCardPayment>;

/** Creates a payment, opens its hosted checkout, and asks the server for the outcome on return. */
export function useCardPayment() {
  const { checkoutBrowser, generateUuid, haptics } = useDeviceServices();
  const [createCardPayment] = useCreateCardPaymentMutation();
  const [confirmPayment] = useConfirmPaymentMutation();
  const [state, setState] = useState<CardPaymentState>({ step: "idle" });
  const [isOutcomeUnknown, setIsOutcomeUnknown] = useState(false);

  function showResult(payment: Payment) {
    setState({ step: "result", payment });
    setIsOutcomeUnknown(payment.state === "pending");
    if (payment.state !== "pending")
      haptics.playFeedback(payment.state === "succeeded" ? "success" : "error");
  }

  /** A failed confirmation request says nothing about the charge, so the payment stays `pending`. */
  async function fetchOutcome(payment: Payment) {
    return (await confirmPayment(payment.id)).data ?? payment;
  }

  async function runCheckout(payment: Payment) {
    if (!payment.checkoutUrl) return showResult(payment);
    try {
      await checkoutBrowser.openCheckout(payment.checkoutUrl);
    } catch (error) {
      const { id, bookingId, amountCents } = payment;
      return setState({ step: "error", error, retryRequest: { id, bookingId, amountCents } });
    }
    showResult(await fetchOutcome(payment));
  }

  async function sendRequest(request: BookingPaymentRequest) {
    setState({ step: "processing" });
    const { data: payment, error } = await createCardPayment(request);
    if (payment) return runCheckout(payment);

    // The server may have stored the request, so a retry keeps its id.
    setState({ step: "error", error, retryRequest: request });
  }

  /** Reopens the same checkout if it is still unused. One checkout cannot be charged twice. */
  async function resumePayment(payment: Payment) {
    setState({ step: "processing" });
    await runCheckout(await fetchOutcome(payment));
  }

  async function checkPayment(payment: Payment) {
    setState({ step: "processing" });
    showResult(await fetchOutcome(payment));
  }

  return {
    state,
    /** Stays true after the sheet closes on a `pending` payment. */
    isOutcomeUnknown,
    startPayment: (bookingId: string, amountCents: number) =>
      sendRequest({ id: generateUuid(), bookingId, amountCents }),
    retryRequest: sendRequest,
    resumePayment,
    checkPayment,
    resetPayment: () => setState({ step: "idle" })
  };
}
