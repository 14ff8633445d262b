import type { Booking } from "@rueda/shared/schemas/bookings";
import { danceRoleRequestSchema, type DanceRoleRequest } from "@rueda/shared/schemas/danceRoles";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useSetDanceRoleMutation } from "../../api/questionsApi";
import { useVersionedForm } from "../../hooks/forms/useVersionedForm";
import { useQuestionTexts } from "../../hooks/questions/useQuestionTexts";
import { FormSheet } from "../forms/FormSheet";
import { DanceRoleField } from "./DanceRoleField";

export function DanceRoleSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useTranslation("questions");
  const { roleTexts } = useQuestionTexts();
  const [setDanceRole] = useSetDanceRoleMutation();
  const { id: bookingId, danceRole, version } = booking;
  const { form, saveChanges, concurrentChanges } = useVersionedForm(
    danceRoleRequestSchema,
    { danceRole: danceRole ?? undefined },
    { version, displayValues: { [roleTexts.title]: danceRole ? roleTexts[danceRole] : "" } }
  );
  const { field, fieldState } = useController({ control: form.control, name: "danceRole" });

  function saveRole(values: DanceRoleRequest) {
    return saveChanges(values, ({ expectedVersion }) =>
      setDanceRole({ ...values, bookingId, expectedVersion }).unwrap()
    );
  }

  return (
    <FormSheet
      form={form}
      title={t("answers.title")}
      concurrentChanges={concurrentChanges}
      onSubmit={saveRole}
      onClose={onClose}
    >
      <DanceRoleField
        value={field.value}
        errorMessage={fieldState.error?.message}
        onChange={field.onChange}
      />
    </FormSheet>
  );
}
