import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { downloadFile } from "../../api/client/downloadFile";
import { ListRow } from "../../components/ui/ListRow";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useAppDispatch } from "../../hooks/useAppStore";
import { usePendingAction } from "../../hooks/usePendingAction";
import { useToast } from "../../hooks/useToast";
import { useTheme } from "../../theme/useTheme";

export function DataExportRow() {
  const { t } = useTranslation("profile");
  const dispatch = useAppDispatch();
  const { fileSharing } = useDeviceServices();
  const { colors } = useTheme();
  const { showError } = useToast();

  async function shareData() {
    const content = await dispatch(downloadFile("/me/data-export"));
    await fileSharing.shareFile({ fileName: t("dataExport.fileName"), mimeType: "application/zip", content });
  }

  const { runAction, isPending } = usePendingAction(() => shareData().catch(showError));

  return (
    <ListRow
      icon={Download}
      tone="neutral"
      title={t("dataExport.title")}
      trailing={isPending && <ActivityIndicator color={colors.accentText} />}
      hasChevron={false}
      onPress={runAction}
    />
  );
}
