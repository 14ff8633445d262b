import { addDaysToDate } from "@rueda/shared/rules/eventTime";
import {
  duplicateEventRequestSchema,
  type DuplicateEventRequest,
  type Event
} from "@rueda/shared/schemas/events";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useDuplicateEventMutation } from "../../api/eventEditorApi";
import { DateTimeField } from "../../components/forms/DateTimeField";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { Text } from "../../components/ui/Text";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useRequestId } from "../../hooks/useRequestId";
import { useToast } from "../../hooks/useToast";

/** 52 weeks, so that the suggested date falls on the same weekday. */
const NEXT_EDITION_OFFSET_DAYS = 364;

export function DuplicateSheet({ event, onClose }: { event: Event; onClose: () => void }) {
  const { t } = useTranslation("manage");
  const { showToast } = useToast();
  const [duplicateEvent] = useDuplicateEventMutation();
  const id = useRequestId();
  const form = useZodForm(duplicateEventRequestSchema, {
    name: event.name,
    startDate: addDaysToDate(event.startDate, NEXT_EDITION_OFFSET_DAYS)
  });

  async function createCopy(values: DuplicateEventRequest) {
    const copy = await duplicateEvent({ ...values, id, eventId: event.id }).unwrap();
    showToast(t("eventForm.draftCreated"));
    router.replace(`/manage/events/${copy.id}/edit`);
  }

  return (
    <FormSheet
      form={form}
      title={t("duplicate.title")}
      submitLabel={t("eventForm.createDraft")}
      onSubmit={createCopy}
      onClose={onClose}
    >
      <Text color="textMuted">{t("duplicate.message")}</Text>
      <TextField control={form.control} name="name" label={t("eventForm.name")} />
      <DateTimeField
        control={form.control}
        name="startDate"
        mode="date"
        label={t("eventForm.startDate")}
        hint={t("duplicate.dateHint")}
      />
    </FormSheet>
  );
}
