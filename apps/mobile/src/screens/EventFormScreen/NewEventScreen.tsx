import { MIN_PAYMENT_CENTS } from "@rueda/shared/limits";
import { DEFAULT_CARD_HOLD_MINUTES, DEFAULT_CASH_HOLD_DAYS } from "@rueda/shared/schemas/events";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useCreateEventMutation } from "../../api/eventEditorApi";
import { useRequestId } from "../../hooks/useRequestId";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";
import { EventForm } from "./EventForm";
import { getDefaultTimeZone } from "./timeZones";

const DEFAULT_MAX_INSTALMENTS = 3;

export function NewEventScreen() {
  const { t } = useTranslation("manage");
  const { formatAmountInput } = useFormatters();
  const { showToast } = useToast();
  const [createEvent] = useCreateEventMutation();
  const id = useRequestId();

  function openEditor(eventId: string) {
    showToast(t("eventForm.draftCreated"));
    router.replace(`/manage/events/${eventId}/edit`);
  }

  return (
    <EventForm
      title={t("home.newEvent")}
      submitLabel={t("eventForm.createDraft")}
      defaultValues={{
        name: "",
        city: "",
        venueAddress: "",
        description: "",
        conditions: "",
        coverPhotoUrl: null,
        whatsappNumber: "",
        timeZone: getDefaultTimeZone(),
        startDate: "",
        endDate: "",
        lastDueDate: "",
        maxInstalments: DEFAULT_MAX_INSTALMENTS,
        minFirstPaymentCents: formatAmountInput(MIN_PAYMENT_CENTS),
        cardHoldMinutes: DEFAULT_CARD_HOLD_MINUTES,
        cashHoldDays: DEFAULT_CASH_HOLD_DAYS
      }}
      onSave={({ values }) => createEvent({ ...values, id }).unwrap()}
      onSaved={openEditor}
    />
  );
}
