import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRefreshControl } from "../../hooks/useRefreshControl";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { SharingIndicator } from "../locations/SharingIndicator";
import { BusyBanner } from "./screenParts/BusyBanner";
import { OfflineBanner } from "./screenParts/OfflineBanner";
import { ScreenHeader, type ScreenHeaderProps } from "./screenParts/ScreenHeader";
import { StorageFailureBanner } from "./screenParts/StorageFailureBanner";
import { Stack } from "./Stack";

interface ScreenProps extends ScreenHeaderProps {
  /**
   * `stack`: a header with a back button. `tab`: a large title, above a tab bar. `plain`: no header.
   * `embedded`: no header, safe areas or offline banner, because a parent layout renders them.
   * `navigator`: that parent, with a back button; its tab bar covers the bottom inset.
   */
  variant?: "stack" | "tab" | "plain" | "embedded" | "navigator";
  /** Set to false for a list, a map or a camera, which then fills the screen without padding. */
  isScrollable?: boolean;
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  onRefresh?: () => unknown;
  children: ReactNode;
}

export function Screen({
  variant = "stack",
  isScrollable = true,
  footer,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  const isEmbedded = variant === "embedded";
  const hasHeader = variant !== "plain" && !isEmbedded;
  const bottomInset = variant === "stack" || variant === "plain" ? insets.bottom : 0;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View style={[styles.screen, !isEmbedded && { paddingTop: insets.top }]}>
      {hasHeader && <ScreenHeader isRoot={variant === "tab"} {...headerProps} />}
      {!isEmbedded && <OfflineBanner />}
      {!isEmbedded && <BusyBanner />}
      {!isEmbedded && <StorageFailureBanner />}
      {!isEmbedded && <SharingIndicator />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.content, { paddingBottom: contentInset + spacing.xl }]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.screen, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Stack
            gap="sm"
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </Stack>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background
  }
}));
