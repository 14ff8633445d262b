import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "../../components/forms/DateTimeField";
import { IntegerField } from "../../components/forms/IntegerField";
import { Section } from "../../components/ui/Section";
import { Stack } from "../../components/ui/Stack";
import type { EventFieldsProps } from "./EventFieldsProps";

export function PaymentFields({ control }: EventFieldsProps) {
  const { t } = useTranslation(["manage", "booking"]);
  const endDate = useWatch({ control, name: "endDate" });

  return (
    <Section title={t("booking:instalments.title")}>
      <Stack gap="lg">
        <IntegerField control={control} name="maxInstalments" label={t("eventForm.maxInstalments")} />
        <DateTimeField
          control={control}
          name="lastDueDate"
          mode="date"
          label={t("eventForm.lastDueDate")}
          hint={t("eventForm.lastDueDateHint")}
          maximumDate={endDate || undefined}
        />
      </Stack>
    </Section>
  );
}
