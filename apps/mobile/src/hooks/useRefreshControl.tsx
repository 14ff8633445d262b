import { RefreshControl } from "react-native";

import { useTheme } from "../theme/useTheme";
import { usePendingAction } from "./usePendingAction";

/** The indicator follows the promise of `onRefresh`, so a background refetch does not show it. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { colors } = useTheme();
  const { runAction, isPending } = usePendingAction(onRefresh);
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={runAction}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
