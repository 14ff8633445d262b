import { useController, type FieldValues } from "react-hook-form";

import { Checkbox } from "../ui/Checkbox";
import { Stack } from "../ui/Stack";
import { FieldError } from "./FieldError";
import type { FieldProps } from "./FieldProps";

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label
}: Pick<FieldProps<Values, Output>, "control" | "name" | "label">) {
  const { field, fieldState } = useController({ control, name });

  return (
    <Stack gap="none">
      <Checkbox label={label} isChecked={field.value === true} onChange={field.onChange} />
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}
