import { useTranslation } from "react-i18next";

import { useGetOrganiserSettingsQuery } from "../../api/organiserApi";
import { QueryFallback } from "../../components/ui/query/QueryFallback";
import { Screen } from "../../components/ui/Screen";
import { SettingsForm } from "./SettingsForm";

export function OrganiserSettingsScreen() {
  const { t } = useTranslation("payments");
  const settingsQuery = useGetOrganiserSettingsQuery();
  if (settingsQuery.data) return <SettingsForm settings={settingsQuery.data} />;

  return (
    <Screen title={t("organiser.title")}>
      <QueryFallback query={settingsQuery} />
    </Screen>
  );
}
