import { findPaymentAmountError } from "@rueda/shared/rules/payments";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { buildPriceQuote } from "../../components/bookingForm/buildPriceQuote";
import { InstalmentPlanSection } from "../../components/bookingForm/InstalmentPlanSection";
import { ItemSections } from "../../components/bookingForm/ItemSections";
import { getRemainingOffer } from "../../components/bookingForm/personalChoices";
import { BusStopPicker } from "../../components/bookings/BusStopPicker";
import { AdvancedSection } from "../../components/forms/AdvancedSection";
import { TextField } from "../../components/forms/TextField";
import { useDiscardGuard } from "../../components/forms/useDiscardGuard";
import { hasPersonalQuestions } from "../../components/questions/personalAnswers";
import { QuestionFields } from "../../components/questions/QuestionFields";
import { Button } from "../../components/ui/Button";
import { DetailRow } from "../../components/ui/DetailRow";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useDiscountCode } from "../../hooks/bookings/useDiscountCode";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useNeedsCashAssignment } from "../../hooks/payments/useNeedsCashAssignment";
import { useNetworkStatus } from "../../hooks/useNetworkStatus";
import { useNow } from "../../hooks/useNow";
import { useRequestId } from "../../hooks/useRequestId";
import { useErrorMessage } from "../../i18n/useErrorMessage";
import { useFormatters } from "../../i18n/useFormatters";
import { addBookingSchema, getDefaultValues, type AddBookingValues } from "./addBookingSchema";
import { AttendeeFields } from "./AttendeeFields";
import { CashFailureScreen } from "./CashFailureScreen";
import { MethodFields } from "./MethodFields";
import { PaymentFields } from "./PaymentFields";
import { useAssistedBooking } from "./useAssistedBooking";

export function AddBookingForm({ event }: { event: EventDetail }) {
  const { t } = useTranslation(["booking", "questions"]);
  const { formatMoney } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const { isOffline } = useNetworkStatus();
  const isStaff = useCurrentUser().role === "staff";
  const bookingId = useRequestId();
  const { control, formState, handleSubmit, setError } = useZodForm(
    addBookingSchema,
    getDefaultValues(event, bookingId)
  );
  const { field: choicesField } = useController({ control, name: "choices" });
  const { field: instalmentField } = useController({ control, name: "instalmentCount" });
  const discountCode = useDiscountCode(event.id);
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty);
  const { submitBooking, failure, openBooking } = useAssistedBooking(disableGuard);

  const values = useWatch({ control, compute: (currentValues: AddBookingValues) => currentValues });
  const choices = choicesField.value;
  const agreedPriceCents = addBookingSchema.shape.agreedPriceCents.safeParse(values.agreedPriceCents).data;
  const cashCents = addBookingSchema.shape.cashCents.safeParse(values.cashCents).data;
  const quoteInput = { ...values, agreedPriceCents, codeOffer: discountCode.offer };
  const quote = buildPriceQuote(getRemainingOffer(event, []), quoteInput, useNow());
  const isAssignmentMissing = useNeedsCashAssignment(event.id) && Boolean(cashCents);

  const submitForm = handleSubmit(async ({ name, phone, email, method, collaboratorId, staffNote }) => {
    if (!quote) return;
    if (discountCode.isUnapplied) return discountCode.applyCode();
    const cashError = cashCents && findPaymentAmountError(cashCents, quote.totalCents, quote.minPaymentCents);
    if (cashError)
      return setError("cashCents", { message: getErrorMessage(cashError) }, { shouldFocus: true });

    const request = {
      ...quote.requestChoices,
      attendee: { name, phone, email },
      instalmentCount: quote.instalmentCount,
      method,
      collaboratorId: method === "cash" ? collaboratorId : null,
      discountCode: quote.discountCode?.code,
      agreedPriceCents,
      staffNote: staffNote || undefined,
      expectedTotalCents: quote.totalCents
    };
    await submitBooking(request, cashCents);
  });

  if (failure?.booking)
    return <CashFailureScreen failure={failure} onOpenBooking={() => openBooking(bookingId)} />;

  const footer = (
    <>
      <ErrorBanner error={failure?.error ?? discountCode.error} onRetry={failure?.retry} />
      <DetailRow label={t("items.total")} value={quote ? formatMoney(quote.totalCents) : "—"} isStrong />
      <Button
        label={cashCents ? t("add.submitWithCash", { amount: formatMoney(cashCents) }) : t("add.title")}
        isDisabled={!quote || isOffline || isAssignmentMissing}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen title={t("add.title")} subtitle={event.name} footer={footer}>
      <AttendeeFields eventId={event.id} control={control} values={values} />
      <ItemSections event={event} choices={choices} onChange={choicesField.onChange} />
      {event.busRoutes.length > 0 && (
        <Section title={t("steps.bus")}>
          <BusStopPicker
            routes={event.busRoutes}
            timeZone={event.timeZone}
            stopIds={choices.busStopIds ?? []}
            onChange={(busStopIds) => choicesField.onChange({ ...choices, busStopIds })}
          />
        </Section>
      )}
      <PaymentFields
        event={event}
        control={control}
        values={values}
        discountCode={discountCode}
        isAssignmentMissing={isAssignmentMissing}
      />
      {quote?.totalCents !== 0 && (
        <InstalmentPlanSection
          terms={event}
          quote={quote}
          instalmentCount={instalmentField.value}
          onChange={instalmentField.onChange}
        />
      )}
      {hasPersonalQuestions(event, choices) && (
        <Section title={t("questions:answers.title")} description={t("questions:form.companionHint")}>
          <QuestionFields
            event={event}
            choices={choices}
            origin="assisted"
            onChange={choicesField.onChange}
          />
        </Section>
      )}
      {isStaff && (
        <TextField
          control={control}
          name="staffNote"
          label={t("note.title")}
          hint={t("note.hint")}
          isOptional
          multiline
        />
      )}
      <AdvancedSection summary={t("form.method")}>
        <MethodFields control={control} collaborators={event.collaborators} />
      </AdvancedSection>
      {discardSheet}
    </Screen>
  );
}
