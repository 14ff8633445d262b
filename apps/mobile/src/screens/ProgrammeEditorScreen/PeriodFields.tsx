import { getInstant } from "@rueda/shared/rules/eventTime";
import { buildSessionPeriod, getProgrammeDay, listSessionWarnings } from "@rueda/shared/rules/programme";
import type { Event } from "@rueda/shared/schemas/events";
import type { SessionFields } from "@rueda/shared/schemas/programme";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "../../components/forms/DateTimeField";
import { Banner } from "../../components/ui/Banner";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { useSessionWarningText } from "../../hooks/programme/useSessionWarningText";
import { useFormatters } from "../../i18n/useFormatters";
import type { SessionFormValues } from "./sessionForm";

interface PeriodFieldsProps {
  control: Control<SessionFormValues, unknown, SessionFields>;
  event: Event;
}

export function PeriodFields({ control, event }: PeriodFieldsProps) {
  const { t } = useTranslation("programme");
  const { formatDay } = useFormatters();
  const getWarningText = useSessionWarningText(event);
  const [date, startTime, endTime] = useWatch({ control, name: ["date", "startTime", "endTime"] });

  const { timeZone } = event;
  const period =
    startTime && endTime ? buildSessionPeriod({ date, startTime, endTime }, timeZone) : undefined;
  const programmeDay = startTime ? getProgrammeDay(getInstant(date, startTime, timeZone), timeZone) : date;
  const dateHint =
    programmeDay === date ? undefined : t("editor.listedUnder", { day: formatDay(programmeDay) });
  const endHint = endTime && endTime < startTime ? t("editor.nextDay") : undefined;

  return (
    <>
      <DateTimeField control={control} name="date" mode="date" label={t("columns.date")} hint={dateHint} />
      <Row align="flex-start">
        <Stack flex>
          <DateTimeField control={control} name="startTime" mode="time" label={t("columns.start")} />
        </Stack>
        <Stack flex>
          <DateTimeField
            control={control}
            name="endTime"
            mode="time"
            label={t("columns.end")}
            hint={endHint}
          />
        </Stack>
      </Row>
      {period &&
        listSessionWarnings(period, event).map((warning) => (
          <Banner key={warning} tone="accent" message={getWarningText(warning, period)} />
        ))}
    </>
  );
}
