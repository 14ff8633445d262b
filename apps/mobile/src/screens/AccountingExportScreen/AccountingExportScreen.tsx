import { buildAccountingFileName } from "@rueda/shared/rules/exportFileName";
import { accountingPeriodQuerySchema, type ExportFormat } from "@rueda/shared/schemas/exports";
import { isEqual } from "es-toolkit";
import Share from "lucide-react-native/icons/share";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "../../components/forms/DateTimeField";
import { ExportFormatPicker } from "../../components/reports/ExportFormatPicker";
import { Button } from "../../components/ui/Button";
import { ChipRow } from "../../components/ui/ChipRow";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { useZodForm } from "../../hooks/forms/useZodForm";
import { useShareExport } from "../../hooks/reports/useShareExport";
import { useNow } from "../../hooks/useNow";
import { getPresetPeriods, presetNames } from "./getPresetPeriods";

export function AccountingExportScreen() {
  const { t } = useTranslation("payments");
  const presetPeriods = getPresetPeriods(useNow());
  const { control, handleSubmit, reset } = useZodForm(accountingPeriodQuerySchema, presetPeriods.thisQuarter);
  const selectedPeriod = useWatch({ control });
  const [format, setFormat] = useState<ExportFormat>("xlsx");
  const shareExport = useShareExport(format);

  const submitForm = handleSubmit((period) =>
    shareExport(
      `/exports/accounting.${format}?${new URLSearchParams(period)}`,
      buildAccountingFileName(period, format)
    )
  );

  return (
    <Screen
      title={t("accounting.title")}
      footer={<Button label={t("accounting.submit")} icon={Share} onPress={submitForm} />}
    >
      <Section title={t("accounting.period")} description={t("accounting.description")}>
        <ChipRow
          options={presetNames.map((name) => ({ value: name, label: t(`accounting.presets.${name}`) }))}
          value={presetNames.find((name) => isEqual(presetPeriods[name], selectedPeriod))}
          onChange={(name) => name && reset(presetPeriods[name])}
        />
        <DateTimeField control={control} name="startDate" mode="date" label={t("accounting.startDate")} />
        <DateTimeField control={control} name="endDate" mode="date" label={t("accounting.endDate")} />
      </Section>
      <Section title={t("accounting.format")}>
        <ExportFormatPicker value={format} onChange={setFormat} />
      </Section>
    </Screen>
  );
}
