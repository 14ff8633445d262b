import type { EventStatus } from "@rueda/shared/schemas/events";
import { useTranslation } from "react-i18next";

import type { Tone } from "../../theme/tokens";
import { Badge } from "../ui/Badge";

const statusTones: Record<EventStatus, Tone> = {
  draft: "neutral",
  open: "success",
  closed: "info",
  cancelled: "danger",
  running: "accent",
  finished: "neutral"
};

export function EventStatusBadge({ status }: { status: EventStatus }) {
  const { t } = useTranslation("manage");

  return <Badge label={t(`eventStatuses.${status}`)} tone={statusTones[status]} />;
}
