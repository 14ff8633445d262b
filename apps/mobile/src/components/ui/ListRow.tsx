import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { createStyles } from "../../theme/createStyles";
import { disabledOpacity, sizes, spacing, type Tone } from "../../theme/tokens";
import { Icon } from "./Icon";
import { IconTile } from "./IconTile";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** Muted text at the end of the row. */
  value?: string;
  icon?: LucideIcon;
  /** The icon's tone. `danger` also colours the title. */
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

/** Has no horizontal padding: the enclosing `ListGroup`, list or sheet supplies it. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDisabled,
  accessibilityLabel
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Stack gap="none" flex>
        <Text variant="bodyStrong" color={tone === "danger" ? "danger" : "text"}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Stack>
      {value ? (
        <Text color="textMuted" align="right" isTabular style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textMuted" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  row: {
    minHeight: sizes.primaryButton,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md
  },
  value: { maxWidth: "45%" },
  disabled: { opacity: disabledOpacity }
}));
