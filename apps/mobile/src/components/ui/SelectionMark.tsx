import Check from "lucide-react-native/icons/check";

import { createStyles } from "../../theme/createStyles";
import { radii } from "../../theme/tokens";
import { Icon } from "./Icon";
import { Stack } from "./Stack";

interface SelectionMarkProps {
  isSelected: boolean;
  shape?: "radio" | "checkbox";
}

/** The visual part of a radio button or checkbox. The pressable parent carries the role and state. */
export function SelectionMark({ isSelected, shape = "radio" }: SelectionMarkProps) {
  const styles = useStyles();

  return (
    <Stack
      align="center"
      justify="center"
      style={[styles.mark, styles[shape], isSelected && styles.selected]}
    >
      {isSelected && <Icon icon={Check} color="onAccent" size={16} />}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: { width: 24, height: 24, borderWidth: 1.5, borderColor: colors.borderStrong },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: 6 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent }
}));
