import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";

import { useGetPushPermissionQuery, useRequestPushPermissionMutation } from "../../api/pushApi";
import { ListRow } from "../../components/ui/ListRow";
import { useDeviceServices } from "../../device/DeviceServicesProvider";

/** The system prompts only once. After that, the permission can change only in Settings. */
export function NotificationsRow() {
  const { t } = useTranslation("profile");
  const { links } = useDeviceServices();
  const { data: permission } = useGetPushPermissionQuery();
  const [requestPermission] = useRequestPushPermissionMutation();

  return (
    <ListRow
      icon={Bell}
      title={t("notifications.title")}
      value={permission === "granted" ? t("notifications.on") : t("notifications.off")}
      onPress={() => void (permission === "undetermined" ? requestPermission() : links.openSettings())}
    />
  );
}
