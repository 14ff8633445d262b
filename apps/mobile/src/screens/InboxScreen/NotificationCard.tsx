import type { Notification, NotificationKind } from "@rueda/shared/schemas/notifications";
import type { LucideIcon } from "lucide-react-native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Banknote from "lucide-react-native/icons/banknote";
import Bus from "lucide-react-native/icons/bus";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Megaphone from "lucide-react-native/icons/megaphone";
import PartyPopper from "lucide-react-native/icons/party-popper";
import Star from "lucide-react-native/icons/star";
import Ticket from "lucide-react-native/icons/ticket";
import TicketX from "lucide-react-native/icons/ticket-x";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";

import { Badge } from "../../components/ui/Badge";
import { Card } from "../../components/ui/Card";
import { IconTile } from "../../components/ui/IconTile";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useFormatters } from "../../i18n/useFormatters";
import type { Tone } from "../../theme/tokens";

const defaultAppearance = { icon: Ticket, tone: "info" } as const;

const appearancesByKind: Partial<Record<NotificationKind, { icon: LucideIcon; tone: Tone }>> = {
  reminder: { icon: CalendarClock, tone: "accent" },
  announcement: { icon: Megaphone, tone: "info" },
  cash_received: { icon: Banknote, tone: "success" },
  bank_payment_received: { icon: Banknote, tone: "success" },
  payment_voided: { icon: Banknote, tone: "danger" },
  booking_cancelled: { icon: TicketX, tone: "danger" },
  booking_expired: { icon: TicketX, tone: "danger" },
  bus_reminder: { icon: Bus, tone: "info" },
  bus_changed: { icon: Bus, tone: "accent" },
  event_moved: { icon: CalendarClock, tone: "accent" },
  event_cancelled: { icon: TicketX, tone: "danger" },
  waitlist_offer: { icon: Ticket, tone: "success" },
  sales_opened: { icon: PartyPopper, tone: "accent" },
  programme_changed: { icon: Star, tone: "accent" },
  cancellation_requested: { icon: CalendarX, tone: "danger" },
  transfer_approval_requested: { icon: ArrowLeftRight, tone: "accent" },
  connection_request: { icon: UserPlus, tone: "info" }
};

interface NotificationCardProps {
  notification: Notification;
  now: Date;
  onPress: () => void;
}

export function NotificationCard({ notification, now, onPress }: NotificationCardProps) {
  const { t } = useTranslation("inbox");
  const { formatAge } = useFormatters();
  const { icon, tone } = appearancesByKind[notification.kind] ?? defaultAppearance;
  const isUnread = notification.readAt === null;

  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <IconTile icon={icon} tone={isUnread ? tone : "neutral"} />
        <Stack gap="xs" flex>
          <Text variant="bodyStrong">{notification.title}</Text>
          <Text
            color={isUnread ? "text" : "textMuted"}
            numberOfLines={notification.kind === "announcement" ? 3 : undefined}
          >
            {notification.body}
          </Text>
          <Row justify="space-between">
            <Text variant="caption" color="textMuted">
              {formatAge(notification.createdAt, now)}
            </Text>
            {isUnread && <Badge tone="accent" label={t("unread")} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}
