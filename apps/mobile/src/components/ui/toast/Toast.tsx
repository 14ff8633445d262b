import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ToastProps } from "../../../hooks/useToast";
import { createStyles } from "../../../theme/createStyles";
import { radii, spacing } from "../../../theme/tokens";
import { Icon } from "../Icon";
import { Row } from "../Row";
import { Text } from "../Text";

/** Positioned at the top, where neither the keyboard nor a pinned footer overlaps it. */
export function Toast({ message, tone }: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <Row gap="sm" style={[styles.toast, styles[tone]]}>
        <Icon icon={tone === "success" ? CircleCheck : CircleAlert} color="background" />
        <Text variant="bodyStrong" color="background">
          {message}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    position: "absolute",
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "none"
  },
  toast: {
    maxWidth: "100%",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.md
  },
  success: { backgroundColor: colors.text },
  danger: { backgroundColor: colors.danger }
}));
