import { addDaysToDate, countDaysBetween } from "@rueda/shared/rules/eventTime";
import { getAnswerDeadline } from "@rueda/shared/rules/questions";
import { MAX_ANSWER_LEAD_DAYS, type Event } from "@rueda/shared/schemas/events";
import { dateSchema } from "@rueda/shared/schemas/fields";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useUpdateEventMutation } from "../../api/eventEditorApi";
import { DateTimeField } from "../../components/forms/DateTimeField";
import { FormSheet } from "../../components/forms/FormSheet";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { useFormatters } from "../../i18n/useFormatters";

const deadlineSchema = z.object({ deadline: dateSchema });

export function DeadlineSheet({ event, onClose }: { event: Event; onClose: () => void }) {
  const { t } = useTranslation("questions");
  const { formatDate } = useFormatters();
  const [updateEvent] = useUpdateEventMutation();
  const deadline = getAnswerDeadline(event);
  const { form, saveChanges, concurrentChanges } = useVersionedForm(
    deadlineSchema,
    { deadline },
    { version: event.version, displayValues: { [t("editor.deadline")]: formatDate(deadline) } }
  );

  function saveDeadline(values: z.infer<typeof deadlineSchema>) {
    const answerLeadDays = countDaysBetween(values.deadline, event.startDate);
    return saveChanges(values, ({ expectedVersion }) =>
      updateEvent({ eventId: event.id, answerLeadDays, expectedVersion }).unwrap()
    );
  }

  return (
    <FormSheet
      form={form}
      title={t("answers.title")}
      concurrentChanges={concurrentChanges}
      onSubmit={saveDeadline}
      onClose={onClose}
    >
      <DateTimeField
        control={form.control}
        name="deadline"
        mode="date"
        label={t("editor.deadline")}
        hint={t("editor.deadlineHint")}
        minimumDate={addDaysToDate(event.startDate, -MAX_ANSWER_LEAD_DAYS)}
        maximumDate={event.startDate}
      />
    </FormSheet>
  );
}
