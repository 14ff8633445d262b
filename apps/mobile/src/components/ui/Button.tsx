import type { LucideIcon } from "lucide-react-native";
import { ActivityIndicator } from "react-native";

import { usePendingAction } from "../../hooks/usePendingAction";
import { createStyles } from "../../theme/createStyles";
import { radii, sizes, spacing } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const labelColors = {
  primary: "onAccent",
  secondary: "text",
  ghost: "accentText",
  danger: "danger"
} as const;

interface ButtonProps {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: keyof typeof labelColors;
  icon?: LucideIcon;
  /** Reduces the height and padding, for a button inside a row. */
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Fills the remaining width of a `Row`. */
  flex?: boolean;
  /** Like `flex`, but never narrower than its label. For a `Row` that wraps. */
  grow?: boolean;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isCompact,
  isLoading,
  isDisabled,
  flex,
  grow,
  accessibilityLabel
}: ButtonProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { runAction, isPending } = usePendingAction(onPress);
  const isBusy = isLoading || isPending;
  const color = isDisabled ? "textMuted" : labelColors[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={runAction}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && variant !== "ghost" && styles.disabled,
        flex && styles.flex,
        grow && styles.grow
      ]}
    >
      {isBusy ? <ActivityIndicator color={colors[color]} /> : icon && <Icon icon={icon} color={color} />}
      <Text variant="bodyStrong" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md
  },
  primary: { minHeight: sizes.primaryButton, backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  ghost: {},
  danger: { backgroundColor: colors.dangerSoft },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  disabled: { backgroundColor: colors.surfaceMuted },
  flex: { flex: 1 },
  grow: { flexGrow: 1 }
}));
