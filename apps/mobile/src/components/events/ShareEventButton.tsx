import type { Event } from "@rueda/shared/schemas/events";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";

import { useShareEvent } from "../../hooks/events/useShareEvent";
import { IconButton } from "../ui/IconButton";

/** A header action. Renders nothing while the event loads, or for a draft, which has no public page. */
export function ShareEventButton({ event }: { event: Event | undefined }) {
  const { t } = useTranslation();
  const shareEvent = useShareEvent();
  if (!event || event.status === "draft") return null;

  return <IconButton icon={Share} label={t("actions.share")} onPress={() => shareEvent(event)} />;
}
