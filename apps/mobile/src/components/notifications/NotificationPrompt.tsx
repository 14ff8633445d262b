import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";

import { useGetConfigQuery } from "../../api/configApi";
import { useGetPushPermissionQuery, useRequestPushPermissionMutation } from "../../api/pushApi";
import { useFeaturePrompt } from "../../hooks/accounts/useFeaturePrompt";
import { OptInCard } from "./OptInCard";

/** Gives the reason for the notification permission before the system prompt. Shown on a booking until answered. */
export function NotificationPrompt() {
  const { t } = useTranslation("inbox");
  const { isAnswered, markAnswered } = useFeaturePrompt("notifications");
  const { data: config } = useGetConfigQuery();
  const { data: permission } = useGetPushPermissionQuery();
  const [requestPermission] = useRequestPushPermissionMutation();

  if (isAnswered || permission !== "undetermined" || !config?.features.push) return null;

  return (
    <OptInCard
      icon={BellRing}
      title={t("offer.title")}
      reason={t("offer.reason")}
      acceptLabel={t("offer.accept")}
      onAccept={() => requestPermission().then(markAnswered)}
      onDecline={markAnswered}
    />
  );
}
