import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { CollaboratorsSection } from "./CollaboratorsSection";
import { DetailsCard } from "./DetailsCard";
import { ExtrasSection } from "./ExtrasSection";
import { PublishButton } from "./PublishButton";
import { RoomOptionsSection } from "./RoomOptionsSection";

export function EventEditorScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("manage");
  const eventQuery = useGetEventQuery(eventId);
  const loadedEvent = eventQuery.currentData;

  return (
    <Screen
      title={t("editor.title")}
      subtitle={loadedEvent && t(`eventStatuses.${loadedEvent.status}`)}
      footer={loadedEvent?.status === "draft" && <PublishButton event={loadedEvent} />}
      onRefresh={eventQuery.refetch}
    >
      <QueryView query={eventQuery}>
        {(event) => (
          <>
            <DetailsCard event={event} />
            <RoomOptionsSection event={event} />
            <ExtrasSection event={event} />
            <CollaboratorsSection event={event} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
