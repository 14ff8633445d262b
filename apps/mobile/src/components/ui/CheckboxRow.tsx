import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { usePendingAction } from "../../hooks/usePendingAction";
import { createStyles } from "../../theme/createStyles";
import { sizes, spacing, type ColorName } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { Row } from "./Row";
import { SelectionMark } from "./SelectionMark";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface CheckboxRowProps {
  title: string;
  subtitle?: string;
  subtitleColor?: ColorName;
  isChecked: boolean;
  isDisabled?: boolean;
  /** While a returned promise is pending, the row shows a spinner and ignores presses. */
  onPress: () => unknown;
  /** Rendered outside the pressable area, so it can be a button. */
  trailing?: ReactNode;
}

export function CheckboxRow({
  title,
  subtitle,
  subtitleColor = "textMuted",
  isChecked,
  isDisabled,
  onPress,
  trailing
}: CheckboxRowProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { runAction, isPending } = usePendingAction(onPress);

  return (
    <Row gap="sm">
      <Touchable
        role="checkbox"
        aria-checked={isChecked}
        aria-busy={isPending}
        disabled={isDisabled || isPending}
        onPress={runAction}
        style={styles.checkbox}
      >
        {isPending ? (
          <ActivityIndicator color={colors.accentText} style={styles.spinner} />
        ) : (
          <SelectionMark shape="checkbox" isSelected={isChecked} />
        )}
        <Stack gap="none" flex>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color={subtitleColor}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
      </Touchable>
      {trailing}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  checkbox: {
    flex: 1,
    minHeight: sizes.primaryButton,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md
  },
  spinner: { width: 24, height: 24 }
}));
