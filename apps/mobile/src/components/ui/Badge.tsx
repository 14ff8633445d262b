import type { LucideIcon } from "lucide-react-native";

import { createStyles } from "../../theme/createStyles";
import { radii, tones, type Tone } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = tones[tone];

  // The outer row keeps the badge at its content width inside a `Stack`.
  return (
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} color={foreground} size={14} />}
        <Text variant="label" color={foreground}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const useStyles = createStyles(() => ({
  container: { maxWidth: "100%" },
  badge: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.pill }
}));
