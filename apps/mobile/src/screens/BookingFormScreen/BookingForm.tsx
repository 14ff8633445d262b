import { getMaxInstalmentCount } from "@rueda/shared/rules/instalments";
import type { PaymentMethod } from "@rueda/shared/schemas/bookings";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { BookingItems } from "../../components/bookings/BookingItems";
import { useDiscardGuard } from "../../components/forms/useDiscardGuard";
import { PaySheet } from "../../components/payments/PaySheet";
import { Button } from "../../components/ui/Button";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useNow } from "../../hooks/useNow";
import { BookingFooter } from "./BookingFooter";
import { bookingFormSchema, type BookingFormValues } from "./bookingFormSchema";
import { buildPriceQuote } from "./buildPriceQuote";
import { InstalmentPlanSection } from "./InstalmentPlanSection";
import { ItemSections } from "./ItemSections";
import { PaymentMethodSection } from "./PaymentMethodSection";
import { useBookingSubmission } from "./useBookingSubmission";

interface BookingFormProps {
  event: EventDetail;
  methods: PaymentMethod[];
  initialRoomOptionId?: string;
}

export function BookingForm({ event, methods, initialRoomOptionId = "" }: BookingFormProps) {
  const { t } = useTranslation(["booking", "events"]);
  const now = useNow();
  const { control, formState, handleSubmit } = useZodForm(bookingFormSchema, {
    roomOptionId: initialRoomOptionId,
    roommateName: "",
    extras: [],
    instalmentCount: 1,
    method: methods[0] ?? "card",
    collaboratorId: null
  });
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty);
  const { submitBooking, error, isResponseLost, cardPayment, openBooking } =
    useBookingSubmission(disableGuard);

  const currentValues = useWatch({ control, compute: (values: BookingFormValues) => values });
  const quote = buildPriceQuote(event, currentValues, now);
  const submitForm = handleSubmit((values) => quote && submitBooking(values, quote));

  return (
    <Screen
      title={t("form.title")}
      subtitle={event.name}
      footer={
        isResponseLost ? (
          <Button label={t("events:detail.viewBooking")} onPress={openBooking} />
        ) : (
          <BookingFooter
            quote={quote}
            method={methods.find((method) => method === currentValues.method)}
            requestError={error}
            fieldErrorMessage={Object.values(formState.errors)[0]?.message}
            onSubmit={submitForm}
          />
        )
      }
    >
      <ItemSections control={control} event={event} hasRoommate={quote?.roomType === "shared_double"} />
      <PaymentMethodSection control={control} methods={methods} collaborators={event.collaborators} />
      <InstalmentPlanSection
        control={control}
        maxInstalmentCount={getMaxInstalmentCount(event, now)}
        instalments={quote?.instalments}
      />
      {quote && (
        <Section title={t("items.title")}>
          <BookingItems booking={quote} />
        </Section>
      )}
      <PaySheet cardPayment={cardPayment} onClose={openBooking} />
      {discardSheet}
    </Screen>
  );
}
