import Euro from "lucide-react-native/icons/euro";
import type { FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

/** The form value is the typed text, which `typedAmountSchema` converts to cents. */
export function MoneyField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  return <TextField icon={Euro} inputMode="decimal" autoComplete="off" selectTextOnFocus {...props} />;
}
