import { useTranslation } from "react-i18next";

import { QueryFallback } from "../../components/ui/query/QueryFallback";
import { Screen } from "../../components/ui/Screen";
import { useEventProgrammeQuery } from "../../hooks/programme/useEventProgrammeQuery";
import { ProgrammeEditor } from "./ProgrammeEditor";

export function ProgrammeEditorScreen({ eventId }: { eventId: string }) {
  const { t } = useTranslation("programme");
  const query = useEventProgrammeQuery(eventId);
  if (query.data) return <ProgrammeEditor query={query} programme={query.data} />;

  return (
    <Screen title={t("title")}>
      <QueryFallback query={query} />
    </Screen>
  );
}
