import { getProgrammeDay, hasSessionEnded } from "@rueda/shared/rules/programme";
import { groupBy } from "es-toolkit";
import { useMemo, useState } from "react";

import type { EventProgramme } from "./useEventProgrammeQuery";

/** `defaultDay` is the first day, from today on, with a session that has not ended at `now`. */
export function useProgrammeDays({ event: { timeZone, startDate }, sessions }: EventProgramme, now: Date) {
  const [requestedDay, selectDay] = useState<string>();
  const sessionsByDay = useMemo(
    () => groupBy(sessions, (session) => getProgrammeDay(session.start, timeZone)),
    [sessions, timeZone]
  );

  const days = Object.keys(sessionsByDay);
  const today = getProgrammeDay(now, timeZone);
  const currentDay = days.find(
    (day) => day >= today && sessionsByDay[day]?.some((session) => !hasSessionEnded(session, now))
  );
  const defaultDay = currentDay ?? days.at(-1) ?? startDate;
  const selectedDay = days.find((day) => day === requestedDay) ?? defaultDay;

  return { days, defaultDay, selectedDay, selectDay, daySessions: sessionsByDay[selectedDay] ?? [] };
}
