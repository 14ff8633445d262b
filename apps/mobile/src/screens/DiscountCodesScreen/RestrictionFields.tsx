import type { RoomOption } from "@rueda/shared/schemas/events";
import { union, xor } from "es-toolkit";
import { useController, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AdvancedSection } from "../../components/forms/AdvancedSection";
import { DateTimeField } from "../../components/forms/DateTimeField";
import { FieldLayout } from "../../components/forms/FieldLayout";
import { IntegerField } from "../../components/forms/IntegerField";
import { Button } from "../../components/ui/Button";
import { Checkbox } from "../../components/ui/Checkbox";
import { Stack } from "../../components/ui/Stack";
import type { CodeControl } from "./codeFormSchema";
import { useOptionIdFormatter } from "./useOptionIdFormatter";

interface RestrictionFieldsProps {
  control: CodeControl;
  roomOptions: RoomOption[];
}

export function RestrictionFields({ control, roomOptions }: RestrictionFieldsProps) {
  const { t } = useTranslation("codes");
  const formatOptionId = useOptionIdFormatter(roomOptions);
  const { errors } = useFormState({ control });
  const maxUses = useWatch({ control, name: "maxUses" });
  const { value: expiryDate, onChange: setExpiryDate } = useController({ control, name: "expiryDate" }).field;
  const { value: selectedIds = [], onChange: setSelectedIds } = useController({
    control,
    name: "roomOptionIds"
  }).field;

  // A code keeps the id of a deleted option, or it would start to apply to every option.
  const listedIds = union(
    roomOptions.map(({ id }) => id),
    selectedIds
  );

  return (
    <AdvancedSection
      summary={t("form.advancedSummary")}
      isInitiallyExpanded={maxUses !== null || expiryDate !== null || selectedIds.length > 0}
      hasError={errors.maxUses !== undefined || errors.expiryDate !== undefined}
    >
      <IntegerField
        control={control}
        name="maxUses"
        label={t("form.maxUses")}
        hint={t("form.maxUsesHint")}
        isOptional
      />
      <Stack gap="none">
        <DateTimeField
          control={control}
          name="expiryDate"
          mode="date"
          label={t("form.expiryDate")}
          isOptional
        />
        {expiryDate !== null && (
          <Button
            variant="ghost"
            isCompact
            label={t("form.clearExpiryDate")}
            onPress={() => setExpiryDate(null)}
          />
        )}
      </Stack>
      <FieldLayout label={t("form.options")} hint={t("form.optionsHint")} isOptional>
        <Stack gap="none">
          {listedIds.map((id) => (
            <Checkbox
              key={id}
              label={formatOptionId(id)}
              isChecked={selectedIds.includes(id)}
              onChange={() => setSelectedIds(xor(selectedIds, [id]))}
            />
          ))}
        </Stack>
      </FieldLayout>
    </AdvancedSection>
  );
}
