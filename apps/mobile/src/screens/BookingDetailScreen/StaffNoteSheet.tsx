import { staffNoteRequestSchema, type StaffNote } from "@rueda/shared/schemas/bookings";
import { useTranslation } from "react-i18next";

import { useSetStaffNoteMutation } from "../../api/staffBookingsApi";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";

const noteFormSchema = staffNoteRequestSchema.pick({ text: true });

interface StaffNoteSheetProps {
  bookingId: string;
  note: StaffNote;
  onClose: () => void;
}

export function StaffNoteSheet({ bookingId, note, onClose }: StaffNoteSheetProps) {
  const { t } = useTranslation(["booking", "changes"]);
  const [setStaffNote] = useSetStaffNoteMutation();
  const label = t("changes:change.note");
  const { form, saveChanges, concurrentChanges } = useVersionedForm(
    noteFormSchema,
    { text: note.text },
    { version: note.version, displayValues: { [label]: note.text } }
  );

  function saveNote(values: { text: string }) {
    return saveChanges(values, ({ expectedVersion }) =>
      setStaffNote({ ...values, bookingId, expectedVersion }).unwrap()
    );
  }

  return (
    <FormSheet
      form={form}
      title={t("note.title")}
      concurrentChanges={concurrentChanges}
      onSubmit={saveNote}
      onClose={onClose}
    >
      <TextField control={form.control} name="text" label={label} hint={t("note.hint")} multiline autoFocus />
    </FormSheet>
  );
}
