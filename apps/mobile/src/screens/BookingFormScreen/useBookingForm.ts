import type { PaymentMethod } from "@rueda/shared/schemas/bookings";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { router } from "expo-router";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import { isPermanentError } from "../../api/client/ApiError";
import { createChoices } from "../../components/bookingForm/personalChoices";
import { useDiscardGuard } from "../../components/forms/useDiscardGuard";
import { useConditionsAcceptance } from "../../hooks/bookings/useConditionsAcceptance";
import { useDiscountCode } from "../../hooks/bookings/useDiscountCode";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useNow } from "../../hooks/useNow";
import { useRequestId } from "../../hooks/useRequestId";
import { bookingFormSchema, listChoices, type BookingFormValues } from "./bookingFormSchema";
import { findErrorStep, listBookingSteps, type BookingStep } from "./bookingSteps";
import { buildOrderQuote } from "./buildOrderQuote";
import { findDetailsError } from "./findDetailsError";
import { useBookingSubmission } from "./useBookingSubmission";

export interface BookingFormProps {
  event: EventDetail;
  methods: PaymentMethod[];
  initialRoomOptionId?: string;
  initialCode?: string;
}

/** The state of the booking form: its values, price, current step and submission. */
export function useBookingForm({ event, methods, initialRoomOptionId, initialCode }: BookingFormProps) {
  const bookingId = useRequestId();
  const { control, formState, handleSubmit } = useZodForm(bookingFormSchema, {
    choices: createChoices(bookingId, initialRoomOptionId),
    companions: [],
    instalmentCount: 1,
    method: methods[0] ?? "card",
    collaboratorId: null
  });
  const values = useWatch({ control, compute: (currentValues: BookingFormValues) => currentValues });
  const discountCode = useDiscountCode(event.id, initialCode);
  const conditions = useConditionsAcceptance(event.conditions);
  const quote = buildOrderQuote(event, values, discountCode.offer, useNow());
  const detailsError = findDetailsError(event, values);

  // The steps follow the live event, so `requestedStep` may not be one of them.
  const steps = listBookingSteps(event, listChoices(values));
  const [requestedStep, setRequestedStep] = useState<BookingStep>("items");
  const [submittedStep, setSubmittedStep] = useState<BookingStep>();
  const stepIndex = Math.max(0, steps.indexOf(requestedStep));
  const step = steps[stepIndex];
  const previousStep = steps[stepIndex - 1];
  const nextStep = steps[stepIndex + 1];

  const openPreviousStep = previousStep && (() => setRequestedStep(previousStep));
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty, openPreviousStep);
  const submission = useBookingSubmission({ bookingId, onError: handleError, onBeforeLeave: disableGuard });

  function handleError(error: unknown) {
    const errorStep = findErrorStep(error);
    if (errorStep) setRequestedStep(errorStep);
    // The event is refetched after a refusal, but the terms of the code may have changed too.
    if (discountCode.offer && isPermanentError(error)) void discountCode.applyCode();
  }

  async function completeStep() {
    if (nextStep) {
      submission.clearError();
      setRequestedStep(nextStep);
    } else if (quote && !conditions.isAcceptanceMissing) {
      await submission.submitBooking(values, quote, conditions.acceptedConditions);
    }
  }

  function submitStep() {
    setSubmittedStep(step);
    if (step === "details") return detailsError ? undefined : completeStep();
    if (step === "items" || step === "bus") return completeStep();
    if (!discountCode.isUnapplied) return handleSubmit(completeStep)();

    // The user sees the new total, or the reason for the refusal, before continuing.
    setRequestedStep("payment");
    return discountCode.applyCode();
  }

  function openEvent() {
    disableGuard();
    router.dismissTo(`/events/${event.id}`);
  }

  return {
    control,
    values,
    fieldErrors: formState.errors,
    detailsError,
    discountCode,
    conditions,
    quote,
    step,
    stepIndex,
    stepCount: steps.length,
    isStepSubmitted: submittedStep === step,
    submitStep,
    submission,
    openEvent,
    discardSheet
  };
}
