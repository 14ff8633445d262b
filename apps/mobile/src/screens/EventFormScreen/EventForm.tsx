import { createEventRequestSchema, type CreateEventRequest, type Event } from "@rueda/shared/schemas/events";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDiscardGuard } from "../../components/forms/useDiscardGuard";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { ErrorBanner } from "../../components/ui/ErrorBanner";
import { Screen } from "../../components/ui/Screen";
import { useChangedFields } from "../../hooks/forms/useChangedFields";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { DateFields } from "./DateFields";
import { DetailFields } from "./DetailFields";
import { PaymentFields } from "./PaymentFields";

interface EventFormProps {
  title: string;
  submitLabel: string;
  defaultValues: CreateEventRequest;
  onSave: (submission: {
    values: CreateEventRequest;
    changedValues: Partial<CreateEventRequest>;
  }) => Promise<Event>;
  /** Called once the screen can be left without the discard question. */
  onSaved: (eventId: string) => void;
}

export function EventForm({ title, submitLabel, defaultValues, onSave, onSaved }: EventFormProps) {
  const { t } = useTranslation("manage");
  const { control, formState, handleSubmit } = useZodForm(createEventRequestSchema, defaultValues);
  const pickChangedFields = useChangedFields(control);
  const { discardSheet, disableGuard } = useDiscardGuard(formState.isDirty);
  const [error, setError] = useState<unknown>();
  const hasFieldErrors = Object.keys(formState.errors).length > 0;

  const submitForm = handleSubmit(async (values) => {
    try {
      const event = await onSave({ values, changedValues: pickChangedFields(values) });
      disableGuard();
      onSaved(event.id);
    } catch (caughtError) {
      setError(caughtError);
    }
  });

  return (
    <Screen
      title={title}
      footer={
        <>
          {hasFieldErrors ? (
            <Banner tone="danger" message={t("eventForm.invalid")} />
          ) : (
            <ErrorBanner error={error} />
          )}
          <Button label={submitLabel} onPress={submitForm} />
        </>
      }
    >
      <DetailFields control={control} />
      <DateFields control={control} />
      <PaymentFields control={control} />
      {discardSheet}
    </Screen>
  );
}
