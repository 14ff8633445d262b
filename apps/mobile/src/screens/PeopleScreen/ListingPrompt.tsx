import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";

import { useUpdateProfileMutation } from "../../api/accountsApi";
import { Banner } from "../../components/ui/Banner";
import { useCurrentUser } from "../../hooks/accounts/useCurrentUser";
import { useActiveBooking } from "../../hooks/bookings/useActiveBooking";
import { useToast } from "../../hooks/useToast";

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
