import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";

import { useGetConfigQuery } from "../../api/configApi";
import { useGetPushPermissionQuery, useRequestPushPermissionMutation } from "../../api/pushApi";
import { useFeaturePrompt } from "../../hooks/accounts/useFeaturePrompt";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { Row } from "../ui/Row";

/** Gives the reason for the notification permission before the system prompt. Shown on a booking until answered. */
export function NotificationPrompt() {
  const { t } = useTranslation(["inbox", "common"]);
  const { isAnswered, markAnswered } = useFeaturePrompt("notifications");
  const { data: config } = useGetConfigQuery();
  const { data: permission } = useGetPushPermissionQuery();
  const [requestPermission] = useRequestPushPermissionMutation();

  if (isAnswered || permission !== "undetermined" || !config?.features.push) return null;

  return (
    <Card gap="sm">
      <ListRow icon={BellRing} title={t("offer.title")} subtitle={t("offer.reason")} />
      <Row justify="flex-end" gap="sm" wrap>
        <Button isCompact variant="ghost" label={t("common:actions.notNow")} onPress={markAnswered} />
        <Button
          isCompact
          variant="secondary"
          label={t("offer.accept")}
          onPress={() => requestPermission().then(markAnswered)}
        />
      </Row>
    </Card>
  );
}
