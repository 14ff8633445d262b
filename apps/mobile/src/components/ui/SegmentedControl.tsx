import { createStyles } from "../../theme/createStyles";
import { radii, sizes, spacing } from "../../theme/tokens";
import { CountBadge } from "./CountBadge";
import { Icon } from "./Icon";
import type { Option, SingleChoiceProps } from "./Option";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> extends SingleChoiceProps<Value> {
  options: readonly (Option<Value> & { count?: number })[];
}

export function SegmentedControl<Value>({ options, value, onChange }: SegmentedControlProps<Value>) {
  const styles = useStyles();

  return (
    <Row role="tablist" gap="none" align="stretch" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "text" : "textMuted";
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon icon={option.icon} color={color} size={18} />}
            <Text variant={options.length > 2 ? "label" : "bodyStrong"} color={color} align="center">
              {option.label}
            </Text>
            <CountBadge count={option.count ?? 0} />
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors, isDark }) => {
  // The selected segment is the lighter surface in both themes.
  const trackColor = isDark ? colors.surface : colors.surfaceMuted;
  return {
    track: { borderRadius: radii.md, backgroundColor: trackColor },
    segment: {
      flex: 1,
      minHeight: sizes.touchTarget,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: spacing.sm,
      padding: spacing.xs,
      borderRadius: radii.md,
      borderWidth: spacing.xs,
      borderColor: trackColor
    },
    selected: { backgroundColor: isDark ? colors.border : colors.surface }
  };
});
