import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { useTranslation } from "react-i18next";

import { useGetPushPermissionQuery } from "../../api/pushApi";
import { Banner } from "../../components/ui/Banner";
import { IconLabel } from "../../components/ui/IconLabel";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { REMINDER_LEAD_MINUTES } from "../../hooks/programme/sessionReminders";

export function ReminderNotice() {
  const { t } = useTranslation("programme");
  const { links } = useDeviceServices();
  const { data: permission } = useGetPushPermissionQuery();

  if (permission === "granted") {
    return (
      <IconLabel
        icon={Bell}
        variant="caption"
        label={t("reminders.enabled", { minutes: REMINDER_LEAD_MINUTES })}
      />
    );
  }
  return (
    <Banner
      tone="neutral"
      icon={BellOff}
      message={t("reminders.disabled")}
      action={{ label: t("reminders.openSettings"), onPress: () => links.openSettings() }}
    />
  );
}
