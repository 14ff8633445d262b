import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { upperFirst } from "es-toolkit";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Star from "lucide-react-native/icons/star";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import type { EventProgramme } from "../../api/useEventProgrammeQuery";
import { CalendarButton } from "../../calendar/CalendarButton";
import { DayPicker } from "../../components/programme/DayPicker";
import { useProgrammeDays } from "../../components/programme/useProgrammeDays";
import type { QueryState } from "../../components/query/QueryState";
import { replaceQueryData } from "../../components/query/replaceQueryData";
import { QueryList } from "../../components/QueryList";
import { Row } from "../../components/Row";
import { Stack } from "../../components/Stack";
import { Text } from "../../components/Text";
import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/useFormatters";
import { useFavouriteSessions } from "../../store/useFavouriteSessions";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { FilterChips } from "./FilterChips";
import { NowAndNext } from "./NowAndNext";
import { ReminderNotice } from "./ReminderNotice";
import { filterSessions, type SessionFilter } from "./sessionFilter";
import { SessionItem } from "./SessionItem";

export function SessionList({ query, programme }: { query: QueryState<unknown>; programme: EventProgramme }) {
  const { t } = useTranslation("programme");
  const { formatCalendarDate } = useFormatters();
  const styles = useStyles();
  const now = useNow();
  const { event, sessions } = programme;
  const favourites = useFavouriteSessions(sessions);
  const { days, defaultDay, selectedDay, selectDay, daySessions } = useProgrammeDays(programme, now);
  const [filter, setFilter] = useState<SessionFilter>("all");

  const hasSessions = sessions.length > 0;
  const hasStarted = getLocalDate(now, event.timeZone) >= event.startDate;
  const emptyReason = filter === "favourites" ? "noFavourites" : "noMatches";

  return (
    <>
      {hasSessions && (
        <Stack gap="xs" style={styles.filters}>
          <DayPicker days={days} value={selectedDay} onChange={selectDay} />
          <FilterChips sessions={sessions} value={filter} onChange={setFilter} />
        </Stack>
      )}
      <QueryList
        // A new key scrolls each selection to its top.
        key={`${selectedDay} ${filter}`}
        query={replaceQueryData(query, filterSessions(daySessions, filter, favourites))}
        header={
          hasSessions && (
            <>
              {hasStarted && selectedDay === defaultDay && (
                <NowAndNext
                  sessions={filterSessions(sessions, filter, favourites)}
                  timeZone={event.timeZone}
                  now={now}
                />
              )}
              <Row>
                <Text variant="heading" role="heading" flex>
                  {upperFirst(formatCalendarDate(selectedDay, "cccc"))}
                </Text>
                <CalendarButton event={event} isIconOnly />
              </Row>
              {filter === "favourites" && favourites.length > 0 && <ReminderNotice />}
            </>
          )
        }
        getKey={(session) => session.id}
        renderItem={(session) => (
          <SessionItem session={session} favourites={favourites} timeZone={event.timeZone} now={now} />
        )}
        empty={
          hasSessions
            ? {
                icon: filter === "favourites" ? Star : CalendarDays,
                title: t(`${emptyReason}.title`),
                message: t(`${emptyReason}.message`),
                action: { label: t("filters.showAll"), onPress: () => setFilter("all") }
              }
            : { icon: CalendarDays, title: t("unpublished.title"), message: t("unpublished.message") }
        }
      />
    </>
  );
}

const useStyles = createStyles(() => ({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md }
}));
