import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

import { createStyles } from "../../theme/createStyles";
import { radii, spacing, type SpacingName } from "../../theme/tokens";
import { Touchable } from "./Touchable";

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** When defined, a pressable card has the radio role. */
  isSelected?: boolean;
  isDisabled?: boolean;
  gap?: SpacingName;
  padding?: SpacingName;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  isSelected,
  isDisabled,
  gap = "md",
  padding = "lg",
  accessibilityLabel,
  style
}: CardProps) {
  const styles = useStyles();
  // The selected border is 1 px wider; reducing the padding keeps the content in position.
  const layout = { gap: spacing[gap], padding: Math.max(0, spacing[padding] - (isSelected ? 1 : 0)) };
  const cardStyle = [
    styles.card,
    layout,
    isSelected && styles.selected,
    isDisabled && styles.disabled,
    style
  ];

  if (!onPress) {
    return (
      <View aria-label={accessibilityLabel} style={cardStyle}>
        {children}
      </View>
    );
  }

  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    overflow: "hidden",
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  selected: { borderWidth: 2, borderColor: colors.accent },
  disabled: { backgroundColor: colors.background }
}));
