import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";
import { useActiveBooking } from "../../hooks/bookings/useActiveBooking";
import { useBookableEventQuery } from "../../hooks/events/useBookableEventQuery";
import { useAppSelector } from "../../hooks/useAppStore";
import { selectLinkCode } from "../../store/events/linkCodesSlice";
import { BookButton } from "./BookButton";
import { EventDetailLayout } from "./EventDetailLayout";
import { WaitlistCards } from "./WaitlistCards";

interface EventDetailScreenProps {
  eventId: string;
  initialRoomOptionId?: string;
}

export function EventDetailScreen({ eventId, initialRoomOptionId }: EventDetailScreenProps) {
  const { t } = useTranslation("events");
  const router = useRouter();
  const eventQuery = useBookableEventQuery(eventId);
  const booking = useActiveBooking(eventId);
  const code = useAppSelector((state) => selectLinkCode(state, eventId));
  const [roomOptionId, setRoomOptionId] = useState(initialRoomOptionId);

  const openForm = () =>
    router.navigate({ pathname: "/events/[eventId]/book", params: { eventId, roomOptionId, code } });

  return (
    <EventDetailLayout
      eventQuery={eventQuery}
      programmePath={`/events/${eventId}/programme-preview`}
      roomOptionId={roomOptionId}
      onSelectOption={setRoomOptionId}
      renderWaitlist={(event) => <WaitlistCards event={event} />}
      renderFooter={(event) =>
        booking ? (
          <Button
            label={t("detail.viewBooking")}
            onPress={() => router.navigate(`/bookings/${booking.id}`)}
          />
        ) : (
          <BookButton event={event} onPress={openForm} />
        )
      }
    />
  );
}
