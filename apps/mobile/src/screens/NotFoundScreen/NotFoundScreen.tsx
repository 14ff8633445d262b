import { useRouter } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/ui/EmptyState";
import { Screen } from "../../components/ui/Screen";

export function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Screen variant="plain">
      <EmptyState
        icon={Compass}
        title={t("notFound.title")}
        message={t("notFound.message")}
        action={{ label: t("notFound.action"), onPress: () => router.replace("/") }}
      />
    </Screen>
  );
}
