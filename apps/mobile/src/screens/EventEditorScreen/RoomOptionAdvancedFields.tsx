import {
  MAX_BEDS_PER_ROOM,
  MIN_BEDS_PER_ROOM,
  saleStatuses,
  type RoomOption
} from "@rueda/shared/schemas/events";
import { range } from "es-toolkit";
import { useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AdvancedSection } from "../../components/forms/AdvancedSection";
import { SelectField } from "../../components/forms/SelectField";
import { TextField } from "../../components/forms/TextField";
import type { RoomOptionControl } from "./inventoryFormSchemas";
import { PriceStepFields } from "./PriceStepFields";

const bedCountOptions = range(MIN_BEDS_PER_ROOM, MAX_BEDS_PER_ROOM + 1).map((value) => ({
  value,
  label: String(value)
}));

function hasAdvancedSettings({ description, priceSteps, bedsPerRoom, saleStatus }: RoomOption): boolean {
  return (
    description !== null ||
    priceSteps.length > 0 ||
    bedsPerRoom > MIN_BEDS_PER_ROOM ||
    saleStatus !== "on_sale"
  );
}

interface RoomOptionAdvancedFieldsProps {
  control: RoomOptionControl;
  roomOption: RoomOption | undefined;
}

export function RoomOptionAdvancedFields({ control, roomOption }: RoomOptionAdvancedFieldsProps) {
  const { t } = useTranslation("events");
  const { errors } = useFormState({ control });
  const [type, saleStatus = "on_sale"] = useWatch({ control, name: ["type", "saleStatus"] });
  const isShared = type === "shared_double";

  return (
    <AdvancedSection
      summary={t(isShared ? "optionForm.sharedAdvancedSummary" : "optionForm.advancedSummary")}
      isInitiallyExpanded={roomOption && hasAdvancedSettings(roomOption)}
      hasError={errors.description !== undefined || errors.priceSteps !== undefined}
    >
      <TextField
        control={control}
        name="description"
        label={t("optionForm.description")}
        isOptional
        multiline
      />
      <PriceStepFields control={control} />
      {isShared && (
        <SelectField
          control={control}
          name="bedsPerRoom"
          label={t("optionForm.bedsPerRoom")}
          options={bedCountOptions}
        />
      )}
      <SelectField
        control={control}
        name="saleStatus"
        label={t("optionForm.saleStatus")}
        hint={t(`optionForm.saleStatusHints.${saleStatus}`)}
        options={saleStatuses.map((value) => ({ value, label: t(`saleStatuses.${value}`) }))}
      />
    </AdvancedSection>
  );
}
