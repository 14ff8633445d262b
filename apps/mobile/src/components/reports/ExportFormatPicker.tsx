import { exportFormats, type ExportFormat } from "@rueda/shared/schemas/exports";
import { useTranslation } from "react-i18next";

import { OptionCard } from "../ui/OptionCard";
import { Stack } from "../ui/Stack";

interface ExportFormatPickerProps {
  value: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function ExportFormatPicker({ value, onChange }: ExportFormatPickerProps) {
  const { t } = useTranslation(["manage", "payments"]);

  return (
    <Stack gap="sm" role="radiogroup">
      {exportFormats.map((format) => (
        <OptionCard
          key={format}
          label={t(`exports.formats.${format}`)}
          description={t(`payments:formatHints.${format}`)}
          isSelected={format === value}
          onPress={() => onChange(format)}
        />
      ))}
    </Stack>
  );
}
