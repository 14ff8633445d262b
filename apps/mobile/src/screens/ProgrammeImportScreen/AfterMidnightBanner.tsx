import { getLocalDate } from "@rueda/shared/rules/eventTime";
import { getProgrammeDay } from "@rueda/shared/rules/programme";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";
import type { AfterMidnight } from "@rueda/shared/schemas/programmeImport";
import Moon from "lucide-react-native/icons/moon";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components/ui/Banner";
import { useFormatters } from "../../i18n/useFormatters";

interface AfterMidnightBannerProps {
  /** The sessions that have `isAfterMidnight`. The banner names the first. */
  sessions: ProgrammeSession[];
  timeZone: string;
  value: AfterMidnight;
  onChange: (value: AfterMidnight) => unknown;
}

export function AfterMidnightBanner({ sessions, timeZone, value, onChange }: AfterMidnightBannerProps) {
  const { t } = useTranslation("programme");
  const { formatCalendarDate, formatDayTime } = useFormatters();
  const [session, ...otherSessions] = sessions;
  if (!session) return null;

  const isMoved = value === "nextDay";
  const textValues = {
    dayTime: formatDayTime(session.start, timeZone),
    night: formatCalendarDate(getProgrammeDay(session.start, timeZone), "cccc"),
    nextNight: formatCalendarDate(getLocalDate(new Date(session.start), timeZone), "cccc")
  };
  const title =
    otherSessions.length > 0
      ? t("afterMidnight.title", { title: session.title, remaining: otherSessions.length })
      : session.title;

  return (
    <Banner
      tone={isMoved ? "info" : "accent"}
      icon={Moon}
      title={title}
      message={t(`afterMidnight.${value}.message`, textValues)}
      action={{
        label: t(`afterMidnight.${value}.action`, textValues),
        onPress: () => onChange(isMoved ? "sameDay" : "nextDay")
      }}
    />
  );
}
