import type { LucideIcon } from "lucide-react-native";

import { createStyles } from "../../theme/createStyles";
import { sizes, spacing, type ColorName } from "../../theme/tokens";
import { IconLabel } from "../ui/IconLabel";
import { Touchable } from "../ui/Touchable";

interface BubbleActionProps {
  icon: LucideIcon;
  label: string;
  color: ColorName;
  onPress: () => unknown;
}

/** Shown below a bubble whose delivery or translation needs the user's attention. */
export function BubbleAction({ onPress, ...labelProps }: BubbleActionProps) {
  const styles = useStyles();

  return (
    <Touchable onPress={() => onPress()} style={styles.action}>
      <IconLabel variant="caption" {...labelProps} />
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  action: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
    paddingHorizontal: spacing.xs
  }
}));
