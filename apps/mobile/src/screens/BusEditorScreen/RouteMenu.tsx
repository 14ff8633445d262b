import { buildExportFileName } from "@rueda/shared/rules/exportFileName";
import type { BusRoute } from "@rueda/shared/schemas/bus";
import type { Event } from "@rueda/shared/schemas/events";
import type { ExportFormat } from "@rueda/shared/schemas/exports";
import { router } from "expo-router";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import ListChecks from "lucide-react-native/icons/list-checks";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";

import { ActionSheet, type SheetAction } from "../../components/sheets/ActionSheet";
import { IconButton } from "../../components/ui/IconButton";
import { useShareExport } from "../../hooks/reports/useShareExport";
import { useSheet } from "../../hooks/sheets/useSheet";

interface RouteMenuProps {
  event: Event;
  route: BusRoute;
  onCreateReturnRoute: () => void;
}

function useExportAction(event: Event, route: BusRoute, format: ExportFormat): SheetAction {
  const { t } = useTranslation(["bus", "manage"]);
  const shareExport = useShareExport(format);
  const url = `/events/${event.id}/exports/passengers.${format}?routeId=${route.id}`;
  const fileName = buildExportFileName(`${event.name} ${route.name}`, { table: "passengers", format });
  return {
    icon: Share,
    label: t("editor.exportPassengers", { formatName: t(`manage:exports.formats.${format}`) }),
    onPress: () => shareExport(url, fileName)
  };
}

export function RouteMenu({ event, route, onCreateReturnRoute }: RouteMenuProps) {
  const { t } = useTranslation("bus");
  const { openSheet, sheetProps } = useSheet();
  const passengerActions = [
    {
      icon: ListChecks,
      label: t("editor.passengers"),
      onPress: () => router.navigate(`/manage/events/${event.id}/boarding?routeId=${route.id}`)
    },
    useExportAction(event, route, "xlsx"),
    useExportAction(event, route, "csv")
  ];
  const actions = [
    { icon: ArrowRightLeft, label: t("returnRoute.title"), onPress: onCreateReturnRoute },
    ...(route.booked > 0 ? passengerActions : [])
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        color="textMuted"
        label={t("editor.routeActions", { name: route.name })}
        onPress={openSheet}
      />
      <ActionSheet title={route.name} actions={actions} {...sheetProps} />
    </>
  );
}
