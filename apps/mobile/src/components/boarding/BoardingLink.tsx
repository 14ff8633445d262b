import { router } from "expo-router";
import ListChecks from "lucide-react-native/icons/list-checks";
import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { ListGroup } from "../ui/ListGroup";
import { ListRow } from "../ui/ListRow";

/** Renders nothing unless the event sells bus seats. */
export function BoardingLink({ eventId }: { eventId: string }) {
  const { t } = useTranslation("boarding");
  const { currentData: event } = useGetEventQuery(eventId);
  if (!event?.busRoutes.length) return null;

  return (
    <ListGroup>
      <ListRow
        icon={ListChecks}
        title={t("open")}
        subtitle={event.name}
        onPress={() => router.navigate(`/manage/events/${eventId}/boarding`)}
      />
    </ListGroup>
  );
}
