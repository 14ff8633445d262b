import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator } from "react-native";

import { usePendingAction } from "../../hooks/usePendingAction";
import { createStyles } from "../../theme/createStyles";
import { disabledOpacity, radii, sizes, type ColorName } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => unknown;
  variant?: "plain" | "outlined" | "primary";
  color?: ColorName;
  isDisabled?: boolean;
  isSelected?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color = "text",
  isDisabled,
  isSelected
}: IconButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { runAction, isPending } = usePendingAction(onPress);
  const iconColor = variant === "primary" ? "onAccent" : color;

  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled || isPending}
      onPress={runAction}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      {isPending ? (
        <ActivityIndicator color={colors[iconColor]} />
      ) : (
        <Icon icon={icon} color={iconColor} size={22} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill
  },
  plain: {},
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.accent },
  disabled: { opacity: disabledOpacity }
}));
