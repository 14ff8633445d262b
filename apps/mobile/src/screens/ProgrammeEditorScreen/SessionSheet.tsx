import type { ProgrammeSession, SessionFields } from "@rueda/shared/schemas/programme";
import { useTranslation } from "react-i18next";

import {
  useCreateProgrammeSessionMutation,
  useDeleteProgrammeSessionMutation,
  useUpdateProgrammeSessionMutation
} from "../../api/programmeApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import type { EventProgramme } from "../../hooks/programme/useEventProgrammeQuery";
import { useRequestId } from "../../hooks/useRequestId";
import { useFormatters } from "../../i18n/useFormatters";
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
  const { formatDayTime } = useFormatters();
  const id = useRequestId();
  const [createSession] = useCreateProgrammeSessionMutation();
  const [updateSession] = useUpdateProgrammeSessionMutation();
  const [deleteSession] = useDeleteProgrammeSessionMutation();
  const { form, saveChanges, sendWithVersion, concurrentChanges } = useVersionedForm(
    createSessionFormSchema(event.timeZone),
    session ? getSessionFormValues(session, event.timeZone) : getEmptyFormValues(defaultDate),
    session && {
      version: session.version,
      displayValues: {
        [t("columns.title")]: session.title,
        [t("columns.start")]: formatDayTime(session.start, event.timeZone),
        [t("columns.end")]: formatDayTime(session.end, event.timeZone),
        [t("columns.room")]: session.room,
        [t("columns.teacher")]: session.teacher ?? "",
        [t("columns.level")]: session.level ?? ""
      }
    }
  );

  async function saveSession(fields: SessionFields) {
    const request = session
      ? saveChanges(fields, ({ expectedVersion }) =>
          updateSession({ sessionId: session.id, body: { ...fields, expectedVersion } }).unwrap()
        )
      : createSession({ eventId: event.id, body: { ...fields, id } }).unwrap();
    onSaved(await request);
  }

  return (
    <FormSheet
      form={form}
      concurrentChanges={concurrentChanges}
      title={session ? t("editor.editTitle") : t("editor.newTitle")}
      subtitle={t("editor.localTime", { city: event.city })}
      onSubmit={saveSession}
      deletion={
        session && {
          label: t("editor.delete"),
          title: t("editor.deleteTitle", { title: session.title }),
          message: t("editor.deleteMessage"),
          onDelete: () =>
            sendWithVersion((precondition) =>
              deleteSession({ ...precondition, sessionId: session.id }).unwrap()
            )
        }
      }
      onClose={onClose}
    >
      <TextField control={form.control} name="title" label={t("columns.title")} />
      <PeriodFields control={form.control} event={event} />
      <SuggestingField control={form.control} name="room" sessions={sessions} />
      <SuggestingField control={form.control} name="teacher" sessions={sessions} isOptional />
      <SuggestingField control={form.control} name="level" sessions={sessions} isOptional />
    </FormSheet>
  );
}
