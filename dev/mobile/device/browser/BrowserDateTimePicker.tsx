import { Button } from "@rueda/mobile/src/components/ui/Button";
import { BottomSheet } from "@rueda/mobile/src/components/sheets/BottomSheet";
import type { DateTimePickerProps } from "@rueda/mobile/src/device/types/dateTimePicker";
import { radii, spacing } from "@rueda/mobile/src/theme/tokens";
import { useTheme } from "@rueda/mobile/src/theme/useTheme";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

export function BrowserDateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const input = useRef<HTMLInputElement>(null);

  function confirmSelection() {
    if (input.current?.reportValidity()) onConfirm(input.current.value);
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label={t("actions.done")} onPress={confirmSelection} />}
    >
      <input
        ref={input}
        type={mode}
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
        required
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.borderStrong}`,
          borderRadius: radii.sm,
          background: colors.surface,
          color: colors.text,
          colorScheme: isDark ? "dark" : "light",
          font: "20px system-ui, sans-serif"
        }}
      />
    </BottomSheet>
  );
}
