import { useRouter } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { Button } from "../../components/ui/Button";
import { useRefetchOnReturn } from "../../hooks/changes/useRefetchOnReturn";
import { useAppDispatch } from "../../hooks/useAppStore";
import { pendingPathChanged } from "../../store/navigation/pendingPathSlice";
import { BookButton } from "./BookButton";
import { EventDetailLayout } from "./EventDetailLayout";

export function SignedOutEventDetailScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("changes");
  const router = useRouter();
  const dispatch = useAppDispatch();
  const eventQuery = useGetEventQuery(eventId);
  useRefetchOnReturn(eventQuery);
  const [roomOptionId, setRoomOptionId] = useState<string>();

  function openSignUp() {
    const query = roomOptionId ? `?roomOptionId=${roomOptionId}` : "";
    dispatch(pendingPathChanged(`/events/${eventId}${query}`));
    router.navigate("/sign-up");
  }

  return (
    <EventDetailLayout
      eventQuery={eventQuery}
      programmePath={`/browse/${eventId}/programme`}
      roomOptionId={roomOptionId}
      onSelectOption={setRoomOptionId}
      renderFooter={(event) =>
        event.status === "open" && event.remainingPlaces === 0 ? (
          <Button label={t("waitlist.join")} onPress={openSignUp} />
        ) : (
          <BookButton event={event} onPress={openSignUp} />
        )
      }
    />
  );
}
