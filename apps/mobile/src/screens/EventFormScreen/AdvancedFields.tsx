import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AdvancedSection } from "../../components/forms/AdvancedSection";
import { IntegerField } from "../../components/forms/IntegerField";
import { MoneyField } from "../../components/forms/MoneyField";
import { TextField } from "../../components/forms/TextField";
import { Section } from "../../components/ui/Section";
import { Stack } from "../../components/ui/Stack";
import type { EventFieldsProps } from "./EventFieldsProps";

const fieldNames = ["conditions", "minFirstPaymentCents", "cardHoldMinutes", "cashHoldDays"] as const;

export function AdvancedFields({ control }: EventFieldsProps) {
  const { t } = useTranslation(["events", "manage"]);
  const { errors } = useFormState({ control });

  return (
    <AdvancedSection
      summary={t("eventForm.advancedSummary")}
      hasError={fieldNames.some((name) => errors[name])}
    >
      <TextField
        control={control}
        name="conditions"
        label={t("conditions")}
        hint={t("eventForm.conditionsHint")}
        isOptional
        multiline
      />
      <MoneyField
        control={control}
        name="minFirstPaymentCents"
        label={t("eventForm.minFirstPayment")}
        hint={t("eventForm.minFirstPaymentHint")}
      />
      <Section title={t("manage:eventForm.holds")} description={t("manage:eventForm.holdsHint")}>
        <Stack gap="lg">
          <IntegerField
            control={control}
            name="cardHoldMinutes"
            label={t("manage:eventForm.cardHoldMinutes")}
          />
          <IntegerField control={control} name="cashHoldDays" label={t("manage:eventForm.cashHoldDays")} />
        </Stack>
      </Section>
    </AdvancedSection>
  );
}
