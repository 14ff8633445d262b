import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { useAnnouncement } from "../../hooks/useAnnouncement";
import { usePendingAction } from "../../hooks/usePendingAction";
import { createStyles } from "../../theme/createStyles";
import { radii, sizes, spacing, tones, type Tone } from "../../theme/tokens";
import { useTheme } from "../../theme/useTheme";
import { Icon } from "./Icon";
import { Row } from "./Row";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const toneIcons = {
  neutral: Info,
  info: Info,
  accent: TriangleAlert,
  success: CircleCheck,
  danger: CircleAlert
};

export interface Action {
  label: string;
  onPress: () => unknown;
}

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: Action;
}

export function Banner({ message, title, tone = "info", icon = toneIcons[tone], action }: BannerProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { runAction, isPending } = usePendingAction(action?.onPress);
  const { foreground, background } = tones[tone];
  const isError = tone === "danger";
  useAnnouncement(isError && title, isError && message);

  return (
    <Row align="flex-start" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={22} />
      <Stack gap="none" flex>
        <Stack gap="none" accessible role={isError ? "alert" : undefined}>
          {title ? <Text variant="bodyStrong">{title}</Text> : null}
          <Text>{message}</Text>
        </Stack>
        {action && (
          <Touchable onPress={runAction} disabled={isPending} style={styles.action}>
            <Text variant="bodyStrong" color={isPending ? "textMuted" : foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(() => ({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.md },
  action: { minHeight: sizes.touchTarget, justifyContent: "center", marginBottom: -spacing.sm }
}));
