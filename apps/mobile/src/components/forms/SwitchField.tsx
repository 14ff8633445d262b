import { useController, type FieldValues } from "react-hook-form";

import { SwitchRow } from "../ui/SwitchRow";
import type { FieldProps } from "./FieldProps";

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint
}: Omit<FieldProps<Values, Output>, "isOptional">) {
  const { field } = useController({ control, name });
  return <SwitchRow title={label} subtitle={hint} value={field.value === true} onChange={field.onChange} />;
}
