import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import type { DateTimePickerProps } from "../../device/types/dateTimePicker";
import { formatPickerValue, parseDateLimits, parsePickerValue } from "./pickerValue";

/** Uses the imperative API, because the library's component resets the selection when a callback changes. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, onConfirm, onCancel } = props;

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...parseDateLimits(props),
      mode,
      value: parsePickerValue(value, mode),
      is24Hour: true,
      onValueChange: (_event, date) => onConfirm(formatPickerValue(date, mode)),
      onDismiss: onCancel
    })
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
