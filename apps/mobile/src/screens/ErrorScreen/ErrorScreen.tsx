import type { ErrorBoundaryProps } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaView } from "react-native-safe-area-context";

import { EmptyState } from "../../components/ui/EmptyState";
import { createStyles } from "../../theme/createStyles";

/** Replaces the root layout after a render error, so it cannot use `Screen` or that layout's providers. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  useEffect(() => SplashScreen.hide(), []);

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
