import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useTranslation } from "react-i18next";

import { DayPicker } from "../../components/programme/DayPicker";
import { SessionCard } from "../../components/programme/SessionCard";
import { QueryList } from "../../components/ui/query/QueryList";
import type { QueryState } from "../../components/ui/query/QueryState";
import { replaceQueryData } from "../../components/ui/query/replaceQueryData";
import type { EventProgramme } from "../../hooks/programme/useEventProgrammeQuery";
import { useProgrammeDays } from "../../hooks/programme/useProgrammeDays";
import { useNow } from "../../hooks/useNow";

interface DaySessionListProps {
  query: QueryState<unknown>;
  programme: EventProgramme;
}

export function DaySessionList({ query, programme }: DaySessionListProps) {
  const { t } = useTranslation("events");
  const { days, selectedDay, selectDay, daySessions } = useProgrammeDays(programme, useNow());

  return (
    <QueryList
      query={replaceQueryData(query, daySessions)}
      header={<DayPicker days={days} value={selectedDay} onChange={selectDay} />}
      getKey={(session) => session.id}
      renderItem={(session) => <SessionCard session={session} timeZone={programme.event.timeZone} />}
      empty={{ icon: CalendarDays, title: t("detail.noProgramme"), message: t("detail.noProgrammeHint") }}
    />
  );
}
