import { useTranslation } from "react-i18next";

import { QueryFallback } from "../../components/ui/query/QueryFallback";
import { Screen } from "../../components/ui/Screen";
import { useEventProgrammeQuery } from "../../hooks/programme/useEventProgrammeQuery";
import { DaySessionList } from "./DaySessionList";

/** The programme for somebody who may have no booking or account, so without favourites and reminders. */
export function ProgrammePreviewScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("programme");
  const query = useEventProgrammeQuery(eventId);

  return (
    <Screen title={t("title")} subtitle={query.data?.event.name} isScrollable={false}>
      {query.data ? <DaySessionList query={query} programme={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
