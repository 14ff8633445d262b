import { FieldLayout } from "../forms/FieldLayout";
import { Chip } from "../ui/Chip";
import type { Option } from "../ui/Option";
import { Row } from "../ui/Row";

export interface ChoiceFieldProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  /** Receives null when the user presses the selected chip of an optional field. */
  onChange: (value: Value | null) => void;
  isOptional?: boolean;
  hint?: string;
  errorMessage?: string;
}

export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  ...layoutProps
}: ChoiceFieldProps<Value>) {
  return (
    <FieldLayout {...layoutProps}>
      <Row gap="sm" wrap style={{ rowGap: 0 }}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            accessibilityLabel={`${layoutProps.label}: ${option.label}`}
            isSelected={option.value === value}
            onPress={() => onChange(layoutProps.isOptional && option.value === value ? null : option.value)}
          />
        ))}
      </Row>
    </FieldLayout>
  );
}
