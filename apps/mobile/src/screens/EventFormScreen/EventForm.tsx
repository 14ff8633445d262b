import type { Event, EventMovePreview, UpdateEventRequest } from "@rueda/shared/schemas/events";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { FormErrorBanner } from "../../components/forms/FormErrorBanner";
import { useDiscardGuard } from "../../components/forms/useDiscardGuard";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { Screen } from "../../components/ui/Screen";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { AdvancedFields } from "./AdvancedFields";
import { DateFields } from "./DateFields";
import { DetailFields } from "./DetailFields";
import { eventFormSchema, type EventFormInput, type EventFormValues } from "./eventFormSchema";
import { MovePreviewSheet } from "./MovePreviewSheet";
import { PaymentFields } from "./PaymentFields";
import { useDisplayValues } from "./useDisplayValues";
import { useMovePreview } from "./useMovePreview";

interface EventFormProps {
  title: string;
  submitLabel: string;
  /** The live record. Undefined for a new event. */
  event?: Event;
  defaultValues: EventFormInput;
  onSave: (submission: { values: EventFormValues; changes: UpdateEventRequest }) => Promise<Event>;
  /** Called after the discard guard is disabled, so that it can navigate. */
  onSaved: (eventId: string) => void;
}

export function EventForm({ title, submitLabel, event, defaultValues, onSave, onSaved }: EventFormProps) {
  const { t } = useTranslation("manage");
  const displayValues = useDisplayValues(event);
  const { form, saveChanges, concurrentChanges } = useVersionedForm(
    eventFormSchema,
    defaultValues,
    event && { version: event.version, displayValues }
  );
  const { control, formState } = form;
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty);
  const loadMovePreview = useMovePreview(event);
  const [pendingMove, setPendingMove] = useState<{ values: EventFormValues; preview: EventMovePreview }>();
  const [error, setError] = useState<unknown>();
  const hasFieldErrors = Object.keys(formState.errors).length > 0;

  async function saveEvent(values: EventFormValues) {
    const savedEvent = await saveChanges(values, (changes) => onSave({ values, changes }));
    disableGuard();
    onSaved(savedEvent.id);
  }

  async function previewOrSaveEvent(values: EventFormValues) {
    const preview = await loadMovePreview(values);
    if (preview) setPendingMove({ values, preview });
    else await saveEvent(values);
  }

  const submitForm = form.handleSubmit((values) => previewOrSaveEvent(values).catch(setError));

  return (
    <Screen
      title={title}
      footer={
        <>
          {hasFieldErrors ? (
            <Banner tone="danger" message={t("eventForm.invalid")} />
          ) : (
            <FormErrorBanner error={error} concurrentChanges={concurrentChanges} />
          )}
          <Button label={submitLabel} onPress={submitForm} />
        </>
      }
    >
      <DetailFields control={control} />
      <DateFields control={control} />
      <PaymentFields control={control} />
      <AdvancedFields control={control} />
      {pendingMove && (
        <MovePreviewSheet
          dates={pendingMove.values}
          preview={pendingMove.preview}
          onConfirm={() => saveEvent(pendingMove.values).catch(setError)}
          onClose={() => setPendingMove(undefined)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
