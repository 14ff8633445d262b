import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSheetMotion } from "../../hooks/sheets/useSheetMotion";
import { createStyles } from "../../theme/createStyles";
import { radii, sizes, spacing } from "../../theme/tokens";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Row";
import { Stack } from "../ui/Stack";
import { Text } from "../ui/Text";

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** When false, the close button, the backdrop, dragging and Android's back button do nothing. */
  isDismissible?: boolean;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetPanel({
  title,
  subtitle,
  onClose,
  isDismissible = true,
  footer,
  children
}: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { panelStyle, dragGesture } = useSheetMotion(isDismissible, onClose);

  return (
    <Animated.View style={[styles.panel, { paddingBottom: insets.bottom }, panelStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <Row style={styles.header}>
            <Stack gap="none" flex>
              <Text variant="heading" role="heading">
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="textMuted">
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            <IconButton
              icon={X}
              color="textMuted"
              label={t("actions.close")}
              isDisabled={!isDismissible}
              onPress={onClose}
            />
          </Row>
        </View>
      </GestureDetector>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? (
        <Stack gap="sm" style={styles.footer}>
          {footer}
        </Stack>
      ) : null}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong
  },
  header: { minHeight: sizes.primaryButton, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: { padding: spacing.lg, paddingTop: spacing.sm }
}));
