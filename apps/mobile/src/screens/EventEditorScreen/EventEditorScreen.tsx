import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { Button } from "../../components/ui/Button";
import { QueryView } from "../../components/ui/query/QueryView";
import { Screen } from "../../components/ui/Screen";
import { useSheet } from "../../hooks/sheets/useSheet";
import { CollaboratorsSection } from "./CollaboratorsSection";
import { DetailsCard } from "./DetailsCard";
import { ExtrasSection } from "./ExtrasSection";
import { PublishSheet } from "./PublishSheet";
import { RoomOptionsSection } from "./RoomOptionsSection";

export function EventEditorScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("manage");
  const eventQuery = useGetEventQuery(eventId);
  const loadedEvent = eventQuery.currentData;
  const publishSheet = useSheet();

  return (
    <Screen
      title={t("editor.title")}
      subtitle={loadedEvent && t(`eventStatuses.${loadedEvent.status}`)}
      footer={
        loadedEvent?.status === "draft" && (
          <Button label={t("publish.open")} onPress={publishSheet.openSheet} />
        )
      }
      onRefresh={eventQuery.refetch}
    >
      <QueryView query={eventQuery}>
        {(event) => (
          <>
            <DetailsCard event={event} />
            <RoomOptionsSection event={event} />
            <ExtrasSection event={event} />
            <CollaboratorsSection event={event} />
            <PublishSheet event={event} {...publishSheet.sheetProps} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
