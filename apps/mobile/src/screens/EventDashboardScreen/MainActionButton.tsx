import type { Event } from "@rueda/shared/schemas/events";
import { router } from "expo-router";
import ScanLine from "lucide-react-native/icons/scan-line";
import Search from "lucide-react-native/icons/search";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";

export function MainActionButton({ event }: { event: Event }) {
  const { t } = useTranslation("manage");
  const eventPath = `/manage/events/${event.id}` as const;

  if (event.status === "draft") {
    return <Button label={t("dashboard.finishDraft")} onPress={() => router.push(`${eventPath}/edit`)} />;
  }
  if (event.status === "cancelled") {
    return (
      <Button label={t("tools.refunds")} icon={Undo2} onPress={() => router.push(`${eventPath}/refunds`)} />
    );
  }
  if (event.status === "running") {
    return (
      <Button
        label={t("dashboard.scan")}
        icon={ScanLine}
        onPress={() => router.push(`${eventPath}/scanner`)}
      />
    );
  }
  return (
    <Button
      label={t("dashboard.findBooking")}
      icon={Search}
      onPress={() => router.push(`${eventPath}/bookings`)}
    />
  );
}
