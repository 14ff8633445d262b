import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useAppSelector } from "../../../hooks/useAppStore";
import { selectIsServerBusy } from "../../../store/network/busyRetriesSlice";
import { createStyles } from "../../../theme/createStyles";
import { useTheme } from "../../../theme/useTheme";
import { Row } from "../Row";
import { Text } from "../Text";

export function BusyBanner() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isServerBusy = useAppSelector(selectIsServerBusy);
  const styles = useStyles();
  if (!isServerBusy) return null;

  return (
    <Row justify="center" gap="sm" padding="sm" style={styles.banner}>
      <ActivityIndicator aria-hidden color={colors.text} />
      <Text variant="caption" style={styles.message}>
        {t("serverBusy")}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: { backgroundColor: colors.surfaceMuted },
  message: { flexShrink: 1 }
}));
