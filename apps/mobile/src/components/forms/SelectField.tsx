import { useController, type FieldValues } from "react-hook-form";

import { useSheet } from "../../hooks/sheets/useSheet";
import { OptionSheet } from "../sheets/OptionSheet";
import type { Option } from "../ui/Option";
import { FieldLayout } from "./FieldLayout";
import type { FieldProps } from "./FieldProps";
import { PickerButton } from "./PickerButton";

interface SelectFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  options: readonly Option<unknown>[];
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  ...layoutProps
}: SelectFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { openSheet, sheetProps } = useSheet();
  const selectedOption = options.find((option) => option.value === field.value);

  return (
    <FieldLayout errorMessage={fieldState.error?.message} {...layoutProps}>
      <PickerButton
        label={layoutProps.label}
        valueText={selectedOption?.label}
        hasError={fieldState.invalid}
        onPress={openSheet}
      />
      <OptionSheet
        title={layoutProps.label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        {...sheetProps}
      />
    </FieldLayout>
  );
}
