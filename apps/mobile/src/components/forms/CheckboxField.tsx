import { useController, type FieldValues } from "react-hook-form";

import { sizes } from "../../theme/tokens";
import { Row } from "../ui/Row";
import { SelectionMark } from "../ui/SelectionMark";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { FieldError } from "./FieldError";
import type { FieldProps } from "./FieldProps";

export function CheckboxField<Values extends FieldValues, Output>({
  control,
  name,
  label
}: Pick<FieldProps<Values, Output>, "control" | "name" | "label">) {
  const { field, fieldState } = useController({ control, name });
  const isChecked = field.value === true;

  return (
    <Stack gap="none">
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        onPress={() => field.onChange(!isChecked)}
      >
        <Row style={{ minHeight: sizes.touchTarget }}>
          <SelectionMark shape="checkbox" isSelected={isChecked} />
          <Text flex>{label}</Text>
        </Row>
      </Touchable>
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}
