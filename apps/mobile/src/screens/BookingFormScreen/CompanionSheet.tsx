import { getRemainingCapacity } from "@rueda/shared/rules/availability";
import type { PersonalChoices } from "@rueda/shared/schemas/bookings";
import type { EventDetail } from "@rueda/shared/schemas/events";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ItemSections, otherNameInputProps } from "../../components/bookingForm/ItemSections";
import { getRemainingOffer } from "../../components/bookingForm/personalChoices";
import { FieldError } from "../../components/forms/FieldError";
import { FormSheet } from "../../components/forms/FormSheet";
import { TextField } from "../../components/forms/TextField";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { companionSchema, type Companion } from "./bookingFormSchema";

interface CompanionSheetProps {
  event: EventDetail;
  companion: Companion;
  otherChoices: PersonalChoices[];
  onSave: (companion: Companion) => void;
  onClose: () => void;
}

function createSheetSchema({ roomOptions }: EventDetail) {
  return companionSchema.superRefine(({ choices }, context) => {
    const option = roomOptions.find(({ id }) => id === choices.roomOptionId);
    if (option && getRemainingCapacity(option) > 0) return;
    context.addIssue({ code: "invalid_value", values: [], path: ["choices"] });
  });
}

export function CompanionSheet({ event, companion, otherChoices, onSave, onClose }: CompanionSheetProps) {
  const { t } = useTranslation(["booking", "common", "guests"]);
  const form = useZodForm(createSheetSchema(getRemainingOffer(event, otherChoices)), companion);
  const { field, fieldState } = useController({ control: form.control, name: "choices" });

  return (
    <FormSheet
      form={form}
      title={t("companions.sheetTitle")}
      submitLabel={companion.name === "" ? t("common:actions.add") : undefined}
      onSubmit={onSave}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t("guests:details.name")}
        {...otherNameInputProps}
      />
      <FieldError message={fieldState.error?.message} />
      <ItemSections
        event={event}
        choices={field.value}
        otherChoices={otherChoices}
        onChange={field.onChange}
      />
    </FormSheet>
  );
}
