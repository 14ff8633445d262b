import type { ScheduledInstalment } from "@rueda/shared/rules/instalments";
import { range } from "es-toolkit";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { InstalmentTimeline } from "../../components/bookings/InstalmentTimeline";
import { ChipRow } from "../../components/ui/ChipRow";
import { Section } from "../../components/ui/Section";
import type { BookingFormValues } from "./bookingFormSchema";

interface InstalmentPlanSectionProps {
  control: Control<BookingFormValues>;
  maxInstalmentCount: number;
  instalments: ScheduledInstalment[] | undefined;
}

export function InstalmentPlanSection({
  control,
  maxInstalmentCount,
  instalments
}: InstalmentPlanSectionProps) {
  const { t } = useTranslation("booking");
  const { field } = useController({ control, name: "instalmentCount" });
  const options = range(1, maxInstalmentCount + 1).map((count) => ({
    value: count,
    label: t("form.instalmentCount", { count })
  }));

  return (
    <Section title={t("form.plan")} description={t("form.planHint")}>
      <ChipRow
        options={options}
        value={Math.min(field.value, maxInstalmentCount)}
        onChange={field.onChange}
      />
      {instalments && <InstalmentTimeline instalments={instalments} />}
    </Section>
  );
}
