import { format } from "date-fns/format";
import Calendar from "lucide-react-native/icons/calendar";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { useDeviceServices } from "../../device/DeviceServicesProvider";
import type { DateTimePickerProps } from "../../device/types/dateTimePicker";
import { useFormatters } from "../../i18n/useFormatters";
import { FieldLayout } from "./FieldLayout";
import type { FieldProps } from "./FieldProps";
import { PickerButton } from "./PickerButton";

const defaultTime = "12:00";

type PickerOptions = Pick<DateTimePickerProps, "mode" | "minimumDate" | "maximumDate">;

function getDefaultValue({ mode, minimumDate, maximumDate }: PickerOptions) {
  return mode === "time" ? defaultTime : (minimumDate ?? maximumDate ?? format(new Date(), "yyyy-MM-dd"));
}

/** The form value is `YYYY-MM-DD` in `date` mode and `HH:mm` in `time` mode. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  ...pickerOptions
}: FieldProps<Values, Output> & PickerOptions) {
  const { DateTimePicker } = useDeviceServices();
  const { formatDate } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const isDate = pickerOptions.mode === "date";
  const value: string | undefined = field.value || undefined;

  function confirmValue(pickedValue: string) {
    setIsPickerOpen(false);
    field.onChange(pickedValue);
  }

  return (
    <FieldLayout label={label} hint={hint} isOptional={isOptional} errorMessage={fieldState.error?.message}>
      <PickerButton
        label={label}
        valueText={value && isDate ? formatDate(value) : value}
        icon={isDate ? Calendar : Clock}
        hasError={fieldState.invalid}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          title={label}
          value={value ?? getDefaultValue(pickerOptions)}
          onConfirm={confirmValue}
          onCancel={() => setIsPickerOpen(false)}
          {...pickerOptions}
        />
      )}
    </FieldLayout>
  );
}
