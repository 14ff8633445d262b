import type { BookingStatus } from "@rueda/shared/schemas/bookings";
import { useTranslation } from "react-i18next";

import type { Tone } from "../../theme/tokens";
import { Badge } from "../ui/Badge";

const statusTones: Record<BookingStatus, Tone> = {
  pending: "accent",
  confirmed: "info",
  paid: "success",
  cancelled: "neutral",
  expired: "neutral"
};

export function BookingStatusBadge({ status }: { status: BookingStatus }) {
  const { t } = useTranslation("booking");

  return <Badge label={t(`statuses.${status}`)} tone={statusTones[status]} />;
}
