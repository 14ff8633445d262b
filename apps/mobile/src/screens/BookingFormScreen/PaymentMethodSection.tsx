import type { PublicProfile } from "@rueda/shared/schemas/accounts";
import type { PaymentMethod } from "@rueda/shared/schemas/bookings";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SelectField } from "../../components/forms/SelectField";
import { paymentMethodIcons } from "../../components/payments/paymentMethodIcons";
import { Banner } from "../../components/ui/Banner";
import { OptionCard } from "../../components/ui/OptionCard";
import { Section } from "../../components/ui/Section";
import { Stack } from "../../components/ui/Stack";
import type { BookingFormValues } from "./bookingFormSchema";

interface PaymentMethodSectionProps {
  control: Control<BookingFormValues>;
  methods: PaymentMethod[];
  collaborators: PublicProfile[];
}

export function PaymentMethodSection({ control, methods, collaborators }: PaymentMethodSectionProps) {
  const { t } = useTranslation(["booking", "payments"]);
  const { field } = useController({ control, name: "method" });

  return (
    <Section title={t("form.method")}>
      <Stack gap="sm" role="radiogroup">
        {methods.map((method) => (
          <OptionCard
            key={method}
            icon={paymentMethodIcons[method]}
            label={t(`payments:methods.${method}`)}
            description={t(`form.methodHints.${method}`)}
            isSelected={field.value === method}
            onPress={() => field.onChange(method)}
          />
        ))}
        {methods.length === 0 && <Banner tone="accent" message={t("form.noMethod")} />}
      </Stack>
      {field.value === "cash" && (
        <SelectField
          control={control}
          name="collaboratorId"
          label={t("form.collaborator")}
          options={collaborators.map(({ id, name, city }) => ({
            value: id,
            label: name,
            description: city ?? undefined
          }))}
        />
      )}
    </Section>
  );
}
