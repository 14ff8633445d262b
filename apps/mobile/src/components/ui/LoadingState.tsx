import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useTheme } from "../../theme/useTheme";
import { Stack } from "./Stack";
import { Text } from "./Text";

export function LoadingState({ message }: { message?: string }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Stack gap="lg" padding="xxl" align="center" justify="center" style={{ flexGrow: 1 }}>
      <ActivityIndicator accessibilityLabel={t("loading")} size="large" color={colors.accentText} />
      {message ? (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      ) : null}
    </Stack>
  );
}
