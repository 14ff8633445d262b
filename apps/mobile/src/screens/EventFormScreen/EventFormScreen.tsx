import { eventFieldsSchema } from "@rueda/shared/schemas/events";
import { pick } from "es-toolkit";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useUpdateEventMutation } from "../../api/eventEditorApi";
import { useGetEventQuery } from "../../api/eventsApi";
import { QueryFallback } from "../../components/ui/query/QueryFallback";
import { Screen } from "../../components/ui/Screen";
import { useToast } from "../../hooks/useToast";
import { useFormatters } from "../../i18n/useFormatters";
import { EventForm } from "./EventForm";

/** Edits the details of an existing event. */
export function EventFormScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation(["manage", "common"]);
  const { formatAmountInput } = useFormatters();
  const { showToast } = useToast();
  const eventQuery = useGetEventQuery(eventId);
  const [updateEvent] = useUpdateEventMutation();

  function returnToEditor() {
    showToast(t("common:saved"));
    router.dismissTo(`/manage/events/${eventId}/edit`);
  }

  if (!eventQuery.currentData) {
    return (
      <Screen title={t("editor.details")}>
        <QueryFallback query={eventQuery} />
      </Screen>
    );
  }

  return (
    <EventForm
      title={t("editor.details")}
      submitLabel={t("common:actions.save")}
      event={eventQuery.currentData}
      defaultValues={{
        ...pick(eventQuery.currentData, eventFieldsSchema.keyof().options),
        minFirstPaymentCents: formatAmountInput(eventQuery.currentData.minFirstPaymentCents)
      }}
      onSave={({ changes }) => updateEvent({ ...changes, eventId }).unwrap()}
      onSaved={returnToEditor}
    />
  );
}
