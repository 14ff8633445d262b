import type { EventDetail } from "@rueda/shared/schemas/events";
import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { RoomOptionSections } from "../../components/bookings/RoomOptionSections";
import { ShareEventButton } from "../../components/events/ShareEventButton";
import { getDisplayableData, type QueryState } from "../../components/ui/query/QueryState";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { WhatsAppButton } from "../../components/ui/WhatsAppButton";
import { EventDocuments } from "./EventDocuments";
import { EventOverview } from "./EventOverview";
import { ExtrasSection } from "./ExtrasSection";

interface EventDetailLayoutProps {
  eventQuery: QueryState<EventDetail>;
  programmePath: Href;
  roomOptionId: string | undefined;
  onSelectOption: (roomOptionId: string) => void;
  renderFooter: (event: EventDetail) => ReactNode;
  renderWaitlist?: (event: EventDetail) => ReactNode;
}

/** The parts of Event detail that need no account. */
export function EventDetailLayout({
  eventQuery,
  programmePath,
  roomOptionId,
  onSelectOption,
  renderFooter,
  renderWaitlist
}: EventDetailLayoutProps) {
  const { t } = useTranslation("events");
  const loadedEvent = getDisplayableData(eventQuery);

  return (
    <Screen
      title={t("detail.title")}
      actions={<ShareEventButton event={loadedEvent} />}
      onRefresh={eventQuery.refetch}
      footer={loadedEvent && loadedEvent.status !== "cancelled" && renderFooter(loadedEvent)}
    >
      <QueryView query={eventQuery}>
        {(event) => (
          <>
            <EventOverview event={event} />
            {event.status !== "cancelled" && (
              <>
                <RoomOptionSections
                  roomOptions={event.roomOptions.filter((option) => option.saleStatus !== "off_sale")}
                  timeZone={event.timeZone}
                  selectedId={roomOptionId}
                  onChange={onSelectOption}
                />
                {renderWaitlist?.(event)}
                <ExtrasSection extras={event.extras} />
                <EventDocuments event={event} programmePath={programmePath} />
              </>
            )}
            <WhatsAppButton phoneNumber={event.whatsappNumber} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
