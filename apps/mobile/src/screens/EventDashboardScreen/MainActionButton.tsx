import type { Event } from "@rueda/shared/schemas/events";
import { router } from "expo-router";
import ScanLine from "lucide-react-native/icons/scan-line";
import Search from "lucide-react-native/icons/search";
import Share from "lucide-react-native/icons/share";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";
import { useShareEvent } from "../../hooks/events/useShareEvent";

interface MainActionButtonProps {
  event: Event;
  /** The number of active bookings. Undefined until the dashboard has loaded. */
  activeCount: number | undefined;
}

export function MainActionButton({ event, activeCount }: MainActionButtonProps) {
  const { t } = useTranslation(["manage", "events"]);
  const shareEvent = useShareEvent();
  const eventPath = `/manage/events/${event.id}` as const;

  if (event.status === "draft") {
    return <Button label={t("dashboard.finishDraft")} onPress={() => router.push(`${eventPath}/edit`)} />;
  }
  if (event.status === "open" && activeCount === 0) {
    return <Button label={t("events:share.link")} icon={Share} onPress={() => shareEvent(event)} />;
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
