import type { RoomOption } from "@rueda/shared/schemas/events";
import { useController, useFormState, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { OptionCheckboxes } from "../../components/events/OptionCheckboxes";
import { AdvancedSection } from "../../components/forms/AdvancedSection";
import { DateTimeField } from "../../components/forms/DateTimeField";
import { FieldLayout } from "../../components/forms/FieldLayout";
import { IntegerField } from "../../components/forms/IntegerField";
import { Button } from "../../components/ui/Button";
import { Stack } from "../../components/ui/Stack";
import type { CodeControl } from "./codeFormSchema";

interface RestrictionFieldsProps {
  control: CodeControl;
  roomOptions: RoomOption[];
}

export function RestrictionFields({ control, roomOptions }: RestrictionFieldsProps) {
  const { t } = useTranslation("codes");
  const { errors } = useFormState({ control });
  const maxUses = useWatch({ control, name: "maxUses" });
  const { value: expiryDate, onChange: setExpiryDate } = useController({ control, name: "expiryDate" }).field;
  const { value: selectedIds = [], onChange: setSelectedIds } = useController({
    control,
    name: "roomOptionIds"
  }).field;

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
        <OptionCheckboxes roomOptions={roomOptions} selectedIds={selectedIds} onChange={setSelectedIds} />
      </FieldLayout>
    </AdvancedSection>
  );
}
