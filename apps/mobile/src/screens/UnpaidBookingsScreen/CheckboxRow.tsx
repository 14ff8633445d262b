import { ListRow } from "../../components/ui/ListRow";
import { SelectionMark } from "../../components/ui/SelectionMark";
import { Touchable } from "../../components/ui/Touchable";

interface CheckboxRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function CheckboxRow({ title, subtitle, isChecked, onPress }: CheckboxRowProps) {
  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={onPress}>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<SelectionMark shape="checkbox" isSelected={isChecked} />}
      />
    </Touchable>
  );
}
