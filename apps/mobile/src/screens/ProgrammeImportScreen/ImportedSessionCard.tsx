import type { Event } from "@rueda/shared/schemas/events";
import type { ImportedSession } from "@rueda/shared/schemas/programmeImport";
import Moon from "lucide-react-native/icons/moon";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";

import { SessionCard } from "../../components/programme/SessionCard";
import { Badge } from "../../components/ui/Badge";
import { IconLabel } from "../../components/ui/IconLabel";
import { useSessionWarningText } from "../../hooks/programme/useSessionWarningText";
import { useFormatters } from "../../i18n/useFormatters";
import { changeTones } from "./changeTones";
import { PreviousValues } from "./PreviousValues";

export function ImportedSessionCard({ event, session }: { event: Event; session: ImportedSession }) {
  const { t } = useTranslation("programme");
  const { formatDayTime } = useFormatters();
  const getWarningText = useSessionWarningText(event);
  const { timeZone } = event;
  const { change, previous, warnings, isAfterMidnight } = session;

  return (
    <SessionCard
      session={session}
      timeZone={timeZone}
      badge={<Badge label={t(`changes.${change}`)} tone={changeTones[change]} />}
    >
      {previous && <PreviousValues previous={previous} session={session} timeZone={timeZone} />}
      {isAfterMidnight && (
        <IconLabel icon={Moon} variant="caption" label={formatDayTime(session.start, timeZone)} />
      )}
      {warnings.map((warning) => (
        <IconLabel
          key={warning}
          icon={TriangleAlert}
          variant="caption"
          color="accentText"
          label={getWarningText(warning, session)}
        />
      ))}
    </SessionCard>
  );
}
