import { getLocalDate } from "@rueda/shared/rules/eventTime";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";
import { compact, difference } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { Text } from "../../components/ui/Text";
import { useFormatters } from "../../i18n/useFormatters";

interface PreviousValuesProps {
  previous: ProgrammeSession;
  session: ProgrammeSession;
  timeZone: string;
}

/** Names the values of `previous` that `session` overwrites. */
export function PreviousValues({ previous, session, timeZone }: PreviousValuesProps) {
  const { t } = useTranslation("programme");
  const { formatDay, formatTime } = useFormatters();

  function listValues({ title, start, end, room, teacher, level }: ProgrammeSession): string[] {
    return compact([
      title,
      formatDay(getLocalDate(new Date(start), timeZone)),
      `${formatTime(start, timeZone)}–${formatTime(end, timeZone)}`,
      room,
      teacher,
      level
    ]);
  }

  const replacedValues = difference(listValues(previous), listValues(session));
  if (replacedValues.length === 0) return null;

  return (
    <Text variant="caption" color="info">
      {t("import.previous", { values: replacedValues.join(" · ") })}
    </Text>
  );
}
