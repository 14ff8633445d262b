import { getProgrammeDay } from "@rueda/shared/rules/programme";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";
import { useRouter } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import FileUp from "lucide-react-native/icons/file-up";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { DayPicker } from "../../components/programme/DayPicker";
import { SessionCard } from "../../components/programme/SessionCard";
import { Button } from "../../components/ui/Button";
import { Icon } from "../../components/ui/Icon";
import { IconButton } from "../../components/ui/IconButton";
import { QueryList } from "../../components/ui/query/QueryList";
import type { QueryState } from "../../components/ui/query/QueryState";
import { replaceQueryData } from "../../components/ui/query/replaceQueryData";
import { Screen } from "../../components/ui/Screen";
import type { EventProgramme } from "../../hooks/programme/useEventProgrammeQuery";
import { useProgrammeDays } from "../../hooks/programme/useProgrammeDays";
import { useNow } from "../../hooks/useNow";
import { SessionSheet } from "./SessionSheet";

export function ProgrammeEditor({
  query,
  programme
}: {
  query: QueryState<unknown>;
  programme: EventProgramme;
}) {
  const { t } = useTranslation("programme");
  const router = useRouter();
  const { event } = programme;
  const { days, selectedDay, selectDay, daySessions } = useProgrammeDays(programme, useNow());
  const [openSheet, setOpenSheet] = useState<{ session?: ProgrammeSession }>();
  const editedSession =
    programme.sessions.find(({ id }) => id === openSheet?.session?.id) ?? openSheet?.session;

  const importAction = {
    label: t("import.open"),
    onPress: () => router.navigate(`/manage/events/${event.id}/programme-import`)
  };

  return (
    <Screen
      title={t("title")}
      subtitle={event.name}
      isScrollable={false}
      actions={days.length > 0 && <IconButton icon={FileUp} variant="outlined" {...importAction} />}
      footer={<Button label={t("editor.add")} icon={Plus} onPress={() => setOpenSheet({})} />}
    >
      <QueryList
        query={replaceQueryData(query, daySessions)}
        header={<DayPicker days={days} value={selectedDay} onChange={selectDay} />}
        getKey={(session) => session.id}
        renderItem={(session) => (
          <SessionCard
            session={session}
            timeZone={event.timeZone}
            trailing={<Icon icon={Pencil} color="textMuted" size={18} />}
            onPress={() => setOpenSheet({ session })}
          />
        )}
        empty={{
          icon: CalendarDays,
          title: t("editor.emptyTitle"),
          message: t("editor.emptyMessage"),
          action: importAction
        }}
      />
      {openSheet && (
        <SessionSheet
          programme={programme}
          session={editedSession}
          defaultDate={selectedDay}
          onSaved={(session) => selectDay(getProgrammeDay(session.start, event.timeZone))}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </Screen>
  );
}
