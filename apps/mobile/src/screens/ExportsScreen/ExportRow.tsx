import { buildExportFileName } from "@rueda/shared/rules/exportFileName";
import type { Event } from "@rueda/shared/schemas/events";
import type { ExportSelection } from "@rueda/shared/schemas/exports";
import BedDouble from "lucide-react-native/icons/bed-double";
import Bus from "lucide-react-native/icons/bus";
import DoorOpen from "lucide-react-native/icons/door-open";
import ReceiptEuro from "lucide-react-native/icons/receipt-euro";
import Share from "lucide-react-native/icons/share";
import Shirt from "lucide-react-native/icons/shirt";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Icon } from "../../components/ui/Icon";
import { ListRow } from "../../components/ui/ListRow";
import { useShareExport } from "../../hooks/reports/useShareExport";
import { usePendingAction } from "../../hooks/usePendingAction";
import { useTheme } from "../../theme/useTheme";

const tableIcons = {
  bookings: Ticket,
  payments: ReceiptEuro,
  "rooming-list": BedDouble,
  extras: Shirt,
  passengers: Bus,
  "door-list": DoorOpen
};

export function ExportRow({ event, table, format }: ExportSelection & { event: Event }) {
  const { t } = useTranslation("manage");
  const { colors } = useTheme();
  const shareExport = useShareExport(format);
  const { runAction, isPending } = usePendingAction(() =>
    shareExport(
      `/events/${event.id}/exports/${table}.${format}`,
      buildExportFileName(event.name, { table, format })
    )
  );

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
