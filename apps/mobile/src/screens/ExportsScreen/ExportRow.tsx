import { buildExportFileName } from "@rueda/shared/rules/exportFileName";
import type { Event } from "@rueda/shared/schemas/events";
import { exportMimeTypes, type ExportSelection } from "@rueda/shared/schemas/exports";
import BedDouble from "lucide-react-native/icons/bed-double";
import DoorOpen from "lucide-react-native/icons/door-open";
import ReceiptEuro from "lucide-react-native/icons/receipt-euro";
import Share from "lucide-react-native/icons/share";
import Shirt from "lucide-react-native/icons/shirt";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { downloadFile } from "../../api/client/downloadFile";
import { Icon } from "../../components/ui/Icon";
import { ListRow } from "../../components/ui/ListRow";
import { useDeviceServices } from "../../device/DeviceServicesProvider";
import { useAppDispatch } from "../../hooks/useAppStore";
import { usePendingAction } from "../../hooks/usePendingAction";
import { useToast } from "../../hooks/useToast";
import { useTheme } from "../../theme/useTheme";

const tableIcons = {
  bookings: Ticket,
  payments: ReceiptEuro,
  "rooming-list": BedDouble,
  extras: Shirt,
  "door-list": DoorOpen
};

export function ExportRow({ event, table, format }: ExportSelection & { event: Event }) {
  const { t } = useTranslation("manage");
  const { colors } = useTheme();
  const { showError } = useToast();
  const { fileSharing } = useDeviceServices();
  const dispatch = useAppDispatch();

  async function shareExport() {
    await fileSharing.shareFile({
      fileName: buildExportFileName(event.name, { table, format }),
      mimeType: exportMimeTypes[format],
      content: await dispatch(downloadFile(`/events/${event.id}/exports/${table}.${format}`))
    });
  }

  const { runAction, isPending } = usePendingAction(() => shareExport().catch(showError));

  return (
    <ListRow
      icon={tableIcons[table]}
      title={t(`exports.tables.${table}`)}
      subtitle={t(`exports.hints.${table}`)}
      trailing={
        isPending ? <ActivityIndicator color={colors.accentText} /> : <Icon icon={Share} color="accentText" />
      }
      hasChevron={false}
      onPress={runAction}
    />
  );
}
