import { useSafeAreaInsets } from "react-native-safe-area-context";

import { spacing } from "../theme/tokens";
import { useTheme } from "../theme/useTheme";

const TAB_BAR_HEIGHT = 60;

/** The `screenOptions` of every bottom tab navigator. */
export function useTabBarOptions() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return {
    headerShown: false,
    tabBarActiveTintColor: colors.accentText,
    tabBarInactiveTintColor: colors.textMuted,
    tabBarLabelPosition: "below-icon",
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: {
      fontFamily: "System",
      fontSize: 11,
      lineHeight: 14,
      fontWeight: "600",
      // The label extends into its tab's padding, so that five labels fit at 320 pt.
      marginHorizontal: -spacing.sm,
      maxWidth: "130%"
    },
    tabBarBadgeStyle: {
      backgroundColor: colors.accent,
      color: colors.onAccent,
      fontFamily: "System",
      fontWeight: "600"
    },
    tabBarStyle: {
      height: TAB_BAR_HEIGHT + insets.bottom,
      paddingTop: spacing.xs,
      backgroundColor: colors.surface,
      borderTopColor: colors.border
    }
  } as const;
}
