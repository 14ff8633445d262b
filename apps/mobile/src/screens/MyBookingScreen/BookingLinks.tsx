import { isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import { hasHubClosed, hasPeopleClosed, isHubOpen } from "@rueda/shared/rules/eventTime";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { compact } from "es-toolkit";
import { useRouter } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Compass from "lucide-react-native/icons/compass";
import Headset from "lucide-react-native/icons/headset";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import QrCode from "lucide-react-native/icons/qr-code";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";

import { Card } from "../../components/ui/Card";
import { CountBadge } from "../../components/ui/CountBadge";
import { Icon } from "../../components/ui/Icon";
import { Row } from "../../components/ui/Row";
import { Text } from "../../components/ui/Text";
import { useBookingUnreadCounts } from "../../hooks/chat/useBookingUnreadCounts";
import { useNow } from "../../hooks/useNow";
import { createStyles } from "../../theme/createStyles";
import { sizes } from "../../theme/tokens";

export function BookingLinks({ booking }: { booking: Booking }) {
  const { t } = useTranslation(["booking", "hub"]);
  const router = useRouter();
  const styles = useStyles();
  const now = useNow();
  const unreadCounts = useBookingUnreadCounts(booking);

  const eventPath = `/events/${booking.eventId}` as const;
  const isConfirmed = isBookingConfirmed(booking);
  // The booking of another person gives its booker no access to the hub or the chats.
  const isOwnBooking = booking.isAttendeeRegistered;
  const isParticipant = isConfirmed && isOwnBooking;
  const hasHub = isParticipant && isHubOpen(booking.event, now);
  const hasPeopleLink =
    isParticipant && hasHubClosed(booking.event, now) && !hasPeopleClosed(booking.event, now);
  const links = compact([
    isConfirmed && { icon: QrCode, label: t("links.qr"), path: `/bookings/${booking.id}/qr` as const },
    isParticipant && {
      icon: CalendarDays,
      label: t("links.programme"),
      path: `${eventPath}/programme` as const
    },
    hasPeopleLink && { icon: Users, label: t("hub:tabs.people"), path: `${eventPath}/people` as const },
    isParticipant && {
      icon: MessagesSquare,
      label: t("links.eventChat"),
      path: `${eventPath}/chat?tab=event` as const,
      unreadCount: unreadCounts.event
    },
    isOwnBooking && {
      icon: Headset,
      label: t("links.adminChat"),
      path: `${eventPath}/chat?tab=admin` as const,
      unreadCount: unreadCounts.admin
    },
    hasHub && { icon: Compass, label: t("links.hub"), path: `${eventPath}/hub/map` as const }
  ]);
  if (links.length === 0) return null;

  return (
    <Row gap="sm" align="stretch" wrap>
      {links.map(({ icon, label, path, unreadCount = 0 }) => (
        <Card key={path} gap="sm" padding="md" onPress={() => router.navigate(path)} style={styles.link}>
          <Icon icon={icon} color="accentText" />
          <Text variant="label" flex>
            {label}
          </Text>
          <CountBadge count={unreadCount} />
        </Card>
      ))}
    </Row>
  );
}

const useStyles = createStyles(() => ({
  link: {
    flexBasis: "40%",
    flexGrow: 1,
    minHeight: sizes.primaryButton,
    flexDirection: "row",
    alignItems: "center"
  }
}));
