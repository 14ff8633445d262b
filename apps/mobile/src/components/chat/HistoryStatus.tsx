import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useTheme } from "../../theme/useTheme";
import { ErrorBanner } from "../ui/ErrorBanner";
import { Stack } from "../ui/Stack";

/** Shown above the earliest loaded message while earlier ones exist. */
export function HistoryStatus({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Stack padding="lg">
      {error ? (
        <ErrorBanner error={error} onRetry={onRetry} />
      ) : (
        <ActivityIndicator accessibilityLabel={t("loading")} color={colors.textMuted} />
      )}
    </Stack>
  );
}
