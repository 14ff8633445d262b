import PartyPopper from "lucide-react-native/icons/party-popper";
import { useTranslation } from "react-i18next";

import { useUpdateProfileMutation } from "../../api/accountsApi";
import { useGetPushPermissionQuery, useRequestPushPermissionMutation } from "../../api/pushApi";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useFeaturePrompt } from "../../hooks/accounts/useFeaturePrompt";
import { useToast } from "../../hooks/useToast";
import { OptInCard } from "./OptInCard";

/** Offers the subscription to new events until the user answers. */
export function NewEventsPrompt() {
  const { t } = useTranslation("messages");
  const { showToast, showError } = useToast();
  const { isSubscribedToNewEvents } = useCurrentUser();
  const { isAnswered, markAnswered } = useFeaturePrompt("newEvents");
  const { data: permission } = useGetPushPermissionQuery();
  const [requestPermission] = useRequestPushPermissionMutation();
  const [updateProfile] = useUpdateProfileMutation();

  if (isSubscribedToNewEvents || isAnswered) return null;

  async function subscribeToNewEvents() {
    await updateProfile({ isSubscribedToNewEvents: true }).unwrap();
    markAnswered();
    if (permission === "undetermined") await requestPermission();
    showToast(t("newEvents.accepted"));
  }

  return (
    <OptInCard
      icon={PartyPopper}
      title={t("newEvents.offer")}
      reason={t("newEvents.description")}
      acceptLabel={t("newEvents.accept")}
      onAccept={() => subscribeToNewEvents().catch(showError)}
      onDecline={markAnswered}
    />
  );
}
