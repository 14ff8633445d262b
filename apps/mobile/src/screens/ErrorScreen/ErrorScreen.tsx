import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { reportAppError } from "../../api/appErrors/errorReports";
import { selectApiUrl } from "../../api/client/clientState";
import { EmptyState } from "../../components/ui/EmptyState";
import { useAppSelector } from "../../hooks/useAppStore";
import { createStyles } from "../../theme/createStyles";

/** Replaces the root layout after a render error, so it cannot use `Screen` or that layout's providers. */
export function ErrorScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const apiUrl = useAppSelector(selectApiUrl);

  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => void reportAppError(apiUrl, error, "render"), [apiUrl, error]);

  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t("crash.title")}
        message={t("crash.message")}
        action={{ label: t("actions.retry"), onPress: retry }}
      />
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors }) => ({ screen: { flex: 1, backgroundColor: colors.background } }));
