import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { DateTimePickerProps } from "../../device/types/dateTimePicker";
import { useTheme } from "../../theme/useTheme";
import { BottomSheet } from "../sheets/BottomSheet";
import { Button } from "../ui/Button";
import { Stack } from "../ui/Stack";
import { formatPickerValue, parseDateLimits, parsePickerValue } from "./pickerValue";

export function IosDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, value, onConfirm, onCancel } = props;
  const { t, i18n } = useTranslation();
  const { colors } = useTheme();
  const [selection, setSelection] = useState(value);

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onCancel}
      footer={<Button label={t("actions.done")} onPress={() => onConfirm(selection)} />}
    >
      <Stack align="center">
        <DateTimePicker
          {...parseDateLimits(props)}
          mode={mode}
          display={mode === "date" ? "inline" : "spinner"}
          locale={i18n.language}
          accentColor={colors.accentText}
          value={parsePickerValue(selection, mode)}
          onValueChange={(_event, date) => setSelection(formatPickerValue(date, mode))}
        />
      </Stack>
    </BottomSheet>
  );
}
