import type { LucideIcon } from "lucide-react-native";

import { createStyles } from "../../theme/createStyles";
import { disabledOpacity, radii, sizes, spacing } from "../../theme/tokens";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isSelected?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({ label, onPress, icon, isSelected, isDisabled, accessibilityLabel }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? "background" : "text";

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <Row
        gap="xs"
        justify="center"
        style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}
      >
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: "100%",
    justifyContent: "center"
  },
  chip: {
    minHeight: 40,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  disabled: { opacity: disabledOpacity }
}));
