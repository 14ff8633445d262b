import AlarmClock from "lucide-react-native/icons/alarm-clock";
import { useTranslation } from "react-i18next";

import {
  useGetExactAlarmPermissionQuery,
  useGetPushPermissionQuery,
  useRequestExactAlarmPermissionMutation
} from "../../api/pushApi";
import { Banner } from "../../components/ui/Banner";

export function LateReminderNotice() {
  const { t } = useTranslation("programme");
  const { data: pushPermission } = useGetPushPermissionQuery();
  const { data: alarmPermission = "granted" } = useGetExactAlarmPermissionQuery();
  const [requestPermission] = useRequestExactAlarmPermissionMutation();
  if (pushPermission !== "granted" || alarmPermission === "granted") return null;

  return (
    <Banner
      tone="neutral"
      icon={AlarmClock}
      message={t("reminders.mayBeLate")}
      action={{ label: t("reminders.allowExact"), onPress: () => requestPermission() }}
    />
  );
}
