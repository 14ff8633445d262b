import { useState } from "react";
import { useTranslation } from "react-i18next";

import { RoomOptionPicker } from "../../components/bookings/RoomOptionPicker";
import { getDisplayableData } from "../../components/ui/query/QueryState";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { Section } from "../../components/ui/Section";
import { WhatsAppButton } from "../../components/ui/WhatsAppButton";
import { useBookableEventQuery } from "../../hooks/events/useBookableEventQuery";
import { BookButton } from "./BookButton";
import { EventOverview } from "./EventOverview";
import { ExtrasSection } from "./ExtrasSection";
import { WaitlistCards } from "./WaitlistCards";

export function EventDetailScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("events");
  const eventQuery = useBookableEventQuery(eventId);
  const loadedEvent = getDisplayableData(eventQuery);
  const [roomOptionId, setRoomOptionId] = useState<string>();

  return (
    <Screen
      title={t("detail.title")}
      onRefresh={eventQuery.refetch}
      footer={
        loadedEvent &&
        loadedEvent.status !== "cancelled" && <BookButton event={loadedEvent} roomOptionId={roomOptionId} />
      }
    >
      <QueryView query={eventQuery}>
        {(event) => (
          <>
            <EventOverview event={event} />
            {event.status !== "cancelled" && (
              <>
                <Section title={t("accommodation")}>
                  <RoomOptionPicker
                    roomOptions={event.roomOptions}
                    selectedId={roomOptionId}
                    onChange={setRoomOptionId}
                  />
                  <WaitlistCards event={event} />
                </Section>
                <ExtrasSection extras={event.extras} />
              </>
            )}
            <WhatsAppButton phoneNumber={event.whatsappNumber} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
