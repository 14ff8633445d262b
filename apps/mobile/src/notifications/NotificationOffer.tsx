import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";

import { useGetConfigQuery } from "../api/configApi";
import { useGetPushPermissionQuery, useRequestPushPermissionMutation } from "../api/pushApi";
import { Button } from "../components/Button";
import { Card } from "../components/Card";
import { ListRow } from "../components/ListRow";
import { Row } from "../components/Row";
import { useOffer } from "../store/useOffer";

/** Gives the reason for the notification permission before the system prompt. Shown on a booking until answered. */
export function NotificationOffer() {
  const { t } = useTranslation(["inbox", "common"]);
  const { isAnswered, markAnswered } = useOffer("notifications");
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
