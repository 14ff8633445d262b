import type { ProgrammeSession, SessionFields } from "@rueda/shared/schemas/programme";
import { useTranslation } from "react-i18next";

import {
  useCreateProgrammeSessionMutation,
  useDeleteProgrammeSessionMutation,
  useUpdateProgrammeSessionMutation
} from "../../api/programmeApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { useZodForm } from "../../hooks/forms/useZodForm";
import type { EventProgramme } from "../../hooks/programme/useEventProgrammeQuery";
import { PeriodFields } from "./PeriodFields";
import { createSessionFormSchema, getEmptyFormValues, getSessionFormValues } from "./sessionForm";
import { SuggestingField } from "./SuggestingField";

interface SessionSheetProps {
  programme: EventProgramme;
  /** Undefined for a new session, which starts on `defaultDate`. */
  session: ProgrammeSession | undefined;
  defaultDate: string;
  onSaved: (session: ProgrammeSession) => void;
  onClose: () => void;
}

export function SessionSheet({
  programme: { event, sessions },
  session,
  defaultDate,
  onSaved,
  onClose
}: SessionSheetProps) {
  const { t } = useTranslation("programme");
  const [createSession] = useCreateProgrammeSessionMutation();
  const [updateSession] = useUpdateProgrammeSessionMutation();
  const [deleteSession] = useDeleteProgrammeSessionMutation();
  const form = useZodForm(
    createSessionFormSchema(event.timeZone),
    session ? getSessionFormValues(session, event.timeZone) : getEmptyFormValues(defaultDate)
  );

  async function saveSession(body: SessionFields) {
    const request = session
      ? updateSession({ sessionId: session.id, body })
      : createSession({ eventId: event.id, body });
    onSaved(await request.unwrap());
  }

  return (
    <FormSheet
      form={form}
      title={session ? t("editor.editTitle") : t("editor.newTitle")}
      subtitle={t("editor.localTime", { city: event.city })}
      onSubmit={saveSession}
      deletion={
        session && {
          label: t("editor.delete"),
          title: t("editor.deleteTitle", { title: session.title }),
          message: t("editor.deleteMessage"),
          onDelete: () => deleteSession(session.id).unwrap()
        }
      }
      onClose={onClose}
    >
      <TextField control={form.control} name="title" label={t("columns.title")} />
      <PeriodFields control={form.control} timeZone={event.timeZone} />
      <SuggestingField control={form.control} name="room" sessions={sessions} />
      <SuggestingField control={form.control} name="teacher" sessions={sessions} isOptional />
      <SuggestingField control={form.control} name="level" sessions={sessions} isOptional />
    </FormSheet>
  );
}
