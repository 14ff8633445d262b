import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";

import { useUpdateProfileMutation } from "../../api/accountApi";
import { useActiveBooking } from "../../api/useActiveBooking";
import { Banner } from "../../components/Banner";
import { useToast } from "../../components/toast/useToast";
import { useCurrentUser } from "../../store/useCurrentUser";

export function ListingPrompt({ eventId }: { eventId: string }) {
  const { t } = useTranslation("people");
  const { listed } = useCurrentUser();
  const { showError } = useToast();
  const booking = useActiveBooking(eventId);
  const [updateProfile] = useUpdateProfileMutation();
  if (listed || !booking) return null;

  return (
    <Banner
      icon={EyeOff}
      title={t("unlisted.title")}
      message={t("unlisted.message")}
      action={{
        label: t("unlisted.action"),
        onPress: () => updateProfile({ listed: true }).unwrap().catch(showError)
      }}
    />
  );
}
