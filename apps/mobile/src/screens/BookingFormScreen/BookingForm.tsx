import { useTranslation } from "react-i18next";

import { ConditionsAcceptance } from "../../components/bookings/ConditionsAcceptance";
import { PaySheet } from "../../components/payments/PaySheet";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Screen } from "../../components/ui/Screen";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useErrorMessage } from "../../i18n/useErrorMessage";
import { BookingFooter } from "./BookingFooter";
import { BusStep } from "./BusStep";
import { DetailsStep } from "./DetailsStep";
import { ItemsStep } from "./ItemsStep";
import { OrderSummary } from "./OrderSummary";
import { PaymentStep } from "./PaymentStep";
import { StepProgress } from "./StepProgress";
import { useBookingForm, type BookingFormProps } from "./useBookingForm";

export function BookingForm(props: BookingFormProps) {
  const { t } = useTranslation(["booking", "events", "bookingErrors"]);
  const getErrorMessage = useErrorMessage();
  const form = useBookingForm(props);
  const { event, methods } = props;
  const { step, stepIndex, stepCount, values, quote, discountCode, conditions, submission } = form;
  const stepProps = { event, values, control: form.control };
  const isLastStep = stepIndex === stepCount - 1;

  const isAcceptanceErrorVisible = isLastStep && form.isStepSubmitted && conditions.isAcceptanceMissing;
  useAnnouncement(isAcceptanceErrorVisible && t("bookingErrors:errors.CONDITIONS_NOT_ACCEPTED"));

  function findFieldErrorMessage() {
    if (submission.error) return undefined;
    if (step === "details" && form.isStepSubmitted && form.detailsError)
      return getErrorMessage(form.detailsError);
    if (isAcceptanceErrorVisible) return t("bookingErrors:errors.CONDITIONS_NOT_ACCEPTED");
    if (discountCode.error) return getErrorMessage(discountCode.error);
    return values.method === "cash" ? form.fieldErrors.collaboratorId?.message : undefined;
  }

  const footer = submission.isResponseLost ? (
    <Button label={t("events:detail.viewBooking")} onPress={submission.openBooking} />
  ) : (
    <BookingFooter
      quote={quote}
      isFirstStep={stepIndex === 0}
      isLastStep={isLastStep}
      isMethodAvailable={methods.includes(values.method)}
      requestError={submission.error}
      fieldErrorMessage={findFieldErrorMessage()}
      onSubmit={form.submitStep}
    />
  );

  return (
    <>
      {/* The key starts each step at the top of its content. */}
      <Screen key={stepIndex} title={t("form.title")} subtitle={event.name} footer={footer}>
        {stepCount > 1 && <StepProgress stepNumber={stepIndex + 1} stepCount={stepCount} />}
        {step === "items" && quote?.appliedCode !== undefined && (
          <Banner tone="success" message={t("code.included", { code: quote.appliedCode })} />
        )}
        {(step === "all" || step === "items") && <ItemsStep {...stepProps} />}
        {step === "details" && (
          <DetailsStep
            {...stepProps}
            isErrorVisible={form.isStepSubmitted || submission.error !== undefined}
            onWaitlistJoined={form.openEvent}
          />
        )}
        {step === "bus" && <BusStep {...stepProps} />}
        {(step === "all" || step === "payment") && (
          <PaymentStep {...stepProps} methods={methods} discountCode={discountCode} quote={quote} />
        )}
        {isLastStep && quote && <OrderSummary quote={quote} />}
        {isLastStep && event.conditions !== null && (
          <ConditionsAcceptance conditions={event.conditions} {...conditions.acceptanceProps} />
        )}
      </Screen>
      <PaySheet cardPayment={submission.cardPayment} onClose={submission.openBooking} />
      {form.discardSheet}
    </>
  );
}
