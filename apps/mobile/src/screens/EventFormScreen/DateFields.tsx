import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "../../components/forms/DateTimeField";
import { SelectField } from "../../components/forms/SelectField";
import { Section } from "../../components/ui/Section";
import { Stack } from "../../components/ui/Stack";
import type { EventFieldsProps } from "./EventFieldsProps";
import { listTimeZoneOptions } from "./timeZones";

export function DateFields({ control }: EventFieldsProps) {
  const { t } = useTranslation("manage");
  const [startDate, timeZone] = useWatch({ control, name: ["startDate", "timeZone"] });

  return (
    <Section title={t("eventForm.dates")}>
      <Stack gap="lg">
        <DateTimeField control={control} name="startDate" mode="date" label={t("eventForm.startDate")} />
        <DateTimeField
          control={control}
          name="endDate"
          mode="date"
          label={t("eventForm.endDate")}
          minimumDate={startDate || undefined}
        />
        <SelectField
          control={control}
          name="timeZone"
          label={t("eventForm.timeZone")}
          hint={t("eventForm.timeZoneHint")}
          options={listTimeZoneOptions(timeZone)}
        />
      </Stack>
    </Section>
  );
}
