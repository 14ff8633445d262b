import { isBookingConfirmed } from "@rueda/shared/rules/bookingBalance";
import { getHubOpeningDate, hasHubClosed } from "@rueda/shared/rules/eventTime";
import type { Booking } from "@rueda/shared/schemas/bookings";
import { useRouter } from "expo-router";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import PartyPopper from "lucide-react-native/icons/party-popper";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/ui/EmptyState";
import { useFormatters } from "../../i18n/useFormatters";

interface HubUnavailableProps {
  eventId: string;
  /** The user's active booking for the event. */
  booking: Booking | undefined;
  now: Date;
}

function getUnavailability({ eventId, booking, now }: HubUnavailableProps) {
  if (!booking) return { reason: "notBooked", icon: Ticket, path: `/events/${eventId}` } as const;
  if (!isBookingConfirmed(booking)) {
    return { reason: "unpaid", icon: Ticket, path: `/bookings/${booking.id}` } as const;
  }
  if (hasHubClosed(booking.event, now)) return { reason: "finished", icon: PartyPopper, path: "/" } as const;
  return { reason: "notOpenYet", icon: CalendarClock, path: `/events/${eventId}/programme` } as const;
}

export function HubUnavailable(props: HubUnavailableProps) {
  const { t } = useTranslation("hub");
  const { formatDay } = useFormatters();
  const router = useRouter();

  const { reason, icon, path } = getUnavailability(props);
  const day = props.booking && formatDay(getHubOpeningDate(props.booking.event));

  return (
    <EmptyState
      icon={icon}
      title={t(`${reason}.title`, { day })}
      message={t(`${reason}.message`)}
      action={{ label: t(`${reason}.action`), onPress: () => router.dismissTo(path) }}
    />
  );
}
