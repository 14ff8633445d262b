import { useController, type FieldValues } from "react-hook-form";

import { Input, type InputProps } from "../ui/Input";
import { FieldLayout } from "./FieldLayout";
import type { FieldProps } from "./FieldProps";

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, Omit<InputProps, "ref" | "value" | "onChangeText"> {
  /** Converts the typed text to the form value. Defaults to the text itself. */
  parseText?: (text: string) => unknown;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isOptional,
  parseText = String,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error }
  } = useController({ control, name });

  return (
    <FieldLayout label={label} hint={hint} isOptional={isOptional} errorMessage={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={error?.message ?? hint}
        value={String(value ?? "")}
        onChangeText={(text) => onChange(parseText(text))}
        onBlur={onBlur}
        hasError={error !== undefined}
        {...inputProps}
      />
    </FieldLayout>
  );
}
