import type { FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "./TextField";

/** Text that is not an integer stays a string, so that the schema rejects it. */
function parseInteger(text: string) {
  if (text === "") return null;
  return /^\s*\d{1,15}\s*$/.test(text) ? Number(text) : text;
}

/** The form value is a number, or null while the field is empty. */
export function IntegerField<Values extends FieldValues, Output>(props: TextFieldProps<Values, Output>) {
  return <TextField inputMode="numeric" parseText={parseInteger} {...props} />;
}
