import type { Booking } from "@rueda/shared/schemas/bookings";
import Headset from "lucide-react-native/icons/headset";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useTranslation } from "react-i18next";

import { useBookingUnreadCounts } from "../../hooks/chat/useBookingUnreadCounts";
import { Badge } from "../ui/Badge";
import { formatCount } from "../ui/CountBadge";
import { Row } from "../ui/Row";

/** Renders nothing while both of the booking's chats are read. */
export function UnreadChatBadges({ booking }: { booking: Booking }) {
  const { t } = useTranslation("chat");
  const counts = useBookingUnreadCounts(booking);
  if (counts.admin + counts.event === 0) return null;

  const getLabel = (tab: keyof typeof counts) =>
    t("unreadInChat", {
      chat: t(`tabs.${tab}`),
      count: counts[tab],
      formattedCount: formatCount(counts[tab])
    });

  return (
    <Row gap="sm" wrap>
      {counts.admin > 0 && <Badge tone="accent" icon={Headset} label={getLabel("admin")} />}
      {counts.event > 0 && <Badge icon={MessagesSquare} label={getLabel("event")} />}
    </Row>
  );
}
