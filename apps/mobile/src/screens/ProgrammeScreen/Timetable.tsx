import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { upperFirst } from "es-toolkit";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Star from "lucide-react-native/icons/star";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CalendarButton } from "../../components/programme/CalendarButton";
import { DayPicker } from "../../components/programme/DayPicker";
import type { QueryState } from "../../components/ui/query/QueryState";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import type { EventProgramme } from "../../hooks/programme/useEventProgrammeQuery";
import { useFavouriteSessions } from "../../hooks/programme/useFavouriteSessions";
import { useProgrammeDays } from "../../hooks/programme/useProgrammeDays";
import { useNow } from "../../hooks/useNow";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { FilterChips } from "./FilterChips";
import { LateReminderNotice } from "./LateReminderNotice";
import { NowAndNext } from "./NowAndNext";
import { ReminderNotice } from "./ReminderNotice";
import { filterSessions, type SessionFilter } from "./sessionFilter";
import { SessionList } from "./SessionList";

export function Timetable({ query, programme }: { query: QueryState<unknown>; programme: EventProgramme }) {
  const { t } = useTranslation("programme");
  const { formatCalendarDate } = useFormatters();
  const styles = useStyles();
  const now = useNow();
  const { event, sessions } = programme;
  const favourites = useFavouriteSessions(sessions);
  const { days, defaultDay, selectedDay, selectDay, daySessions } = useProgrammeDays(programme, now);
  const [filter, setFilter] = useState<SessionFilter>("all");

  const listProps = { query, favourites, now, timeZone: event.timeZone };
  if (sessions.length === 0) {
    const empty = { icon: CalendarDays, title: t("unpublished.title"), message: t("unpublished.message") };
    return <SessionList {...listProps} sessions={sessions} empty={empty} />;
  }

  const hasEventStarted = getLocalDate(now, event.timeZone) >= event.startDate;
  const emptyReason = filter === "favourites" ? "noFavourites" : "noMatches";

  const header = (
    <>
      {hasEventStarted && selectedDay === defaultDay && (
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
      {favourites.length > 0 && <LateReminderNotice />}
    </>
  );

  return (
    <>
      <Stack gap="xs" style={styles.filters}>
        <DayPicker days={days} value={selectedDay} onChange={selectDay} />
        <FilterChips sessions={sessions} value={filter} onChange={setFilter} />
      </Stack>
      <SessionList
        // A new key scrolls each selection to its top.
        key={`${selectedDay} ${filter}`}
        {...listProps}
        sessions={filterSessions(daySessions, filter, favourites)}
        header={header}
        empty={{
          icon: filter === "favourites" ? Star : CalendarDays,
          title: t(`${emptyReason}.title`),
          message: t(`${emptyReason}.message`),
          action: { label: t("filters.showAll"), onPress: () => setFilter("all") }
        }}
      />
    </>
  );
}

const useStyles = createStyles(() => ({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md }
}));
