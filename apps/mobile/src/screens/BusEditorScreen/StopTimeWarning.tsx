import { isOutsideTravelDays, isStopOneDayEarly } from "@rueda/shared/rules/busStops";
import { addDaysToDate } from "@rueda/shared/rules/eventTime";
import type { BusStop } from "@rueda/shared/schemas/bus";
import type { Event } from "@rueda/shared/schemas/events";
import Moon from "lucide-react-native/icons/moon";
import { useTranslation } from "react-i18next";

import { Banner } from "../../components/ui/Banner";
import { useFormatters } from "../../i18n/useFormatters";

interface StopTimeWarningProps {
  event: Event;
  otherStops: BusStop[];
  date: string;
  time: string;
  onChangeDate: (date: string) => void;
}

export function StopTimeWarning({ event, otherStops, date, time, onChangeDate }: StopTimeWarningProps) {
  const { t } = useTranslation(["bus", "programme"]);
  const { formatDay, formatDate, formatDateRange } = useFormatters();

  if (isStopOneDayEarly({ date, time }, otherStops, event.timeZone)) {
    const nextDate = addDaysToDate(date, 1);
    return (
      <Banner
        tone="accent"
        icon={Moon}
        message={t("editor.afterMidnight", { day: formatDay(date), time })}
        action={{
          label: t("editor.moveToDay", { day: formatDay(nextDate) }),
          onPress: () => onChangeDate(nextDate)
        }}
      />
    );
  }

  if (!isOutsideTravelDays(date, event)) return null;
  const dates = formatDateRange(event.startDate, event.endDate);
  return (
    <Banner
      tone="accent"
      message={t("programme:warnings.OUTSIDE_EVENT", { date: formatDate(date), dates })}
    />
  );
}
