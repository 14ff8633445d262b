import { useTranslation } from "react-i18next";

import { QueryFallback } from "../../components/ui/query/QueryFallback";
import { Screen } from "../../components/ui/Screen";
import { useEventProgrammeQuery } from "../../hooks/programme/useEventProgrammeQuery";
import { Timetable } from "./Timetable";

export function ProgrammeScreen({ eventId, variant }: { eventId: string; variant: "stack" | "embedded" }) {
  const { t } = useTranslation("programme");
  const query = useEventProgrammeQuery(eventId);

  return (
    <Screen variant={variant} title={t("title")} subtitle={query.data?.event.name} isScrollable={false}>
      {query.data ? <Timetable query={query} programme={query.data} /> : <QueryFallback query={query} />}
    </Screen>
  );
}
