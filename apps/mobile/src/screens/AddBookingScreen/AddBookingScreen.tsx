import { useTranslation } from "react-i18next";

import { useGetEventQuery } from "../../api/eventsApi";
import { QueryFallback } from "../../components/ui/query/QueryFallback";
import { Screen } from "../../components/ui/Screen";
import { AddBookingForm } from "./AddBookingForm";

/** Staff, or a collaborator of the event, book for a person who needs no account. */
export function AddBookingScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("booking");
  // The server does not signal each booking, and the previous one may have taken the last bed.
  const eventQuery = useGetEventQuery(eventId, { refetchOnMountOrArgChange: true });
  if (eventQuery.currentData) return <AddBookingForm event={eventQuery.currentData} />;

  return (
    <Screen title={t("add.title")}>
      <QueryFallback query={eventQuery} />
    </Screen>
  );
}
