import { sizes } from "../../theme/tokens";
import { Row } from "./Row";
import { SelectionMark } from "./SelectionMark";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
    >
      <Row style={{ minHeight: sizes.touchTarget }}>
        <SelectionMark shape="checkbox" isSelected={isChecked} />
        <Text flex>{label}</Text>
      </Row>
    </Touchable>
  );
}
