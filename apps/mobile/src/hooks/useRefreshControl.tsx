import { RefreshControl } from "react-native";

import { refreshQueries } from "../store/changes/refetchThunks";
import { useTheme } from "../theme/useTheme";
import { useAppDispatch } from "./useAppStore";
import { usePendingAction } from "./usePendingAction";

/**
 * A pull runs `onRefresh`, and refetches every other query in use that has changed or failed.
 * The indicator follows those requests only, so a background refetch does not show it.
 */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const { runAction, isPending } = usePendingAction(() =>
    Promise.all([onRefresh?.(), dispatch(refreshQueries())])
  );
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
