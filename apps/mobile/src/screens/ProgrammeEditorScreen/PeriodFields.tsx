import { getInstant } from "@rueda/shared/rules/eventTime";
import { getProgrammeDay } from "@rueda/shared/rules/programme";
import type { SessionFields } from "@rueda/shared/schemas/programme";
import { useWatch, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "../../components/forms/DateTimeField";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { useFormatters } from "../../i18n/useFormatters";
import type { SessionFormValues } from "./sessionForm";

interface PeriodFieldsProps {
  control: Control<SessionFormValues, unknown, SessionFields>;
  timeZone: string;
}

export function PeriodFields({ control, timeZone }: PeriodFieldsProps) {
  const { t } = useTranslation("programme");
  const { formatDay } = useFormatters();
  const [date, startTime, endTime] = useWatch({ control, name: ["date", "startTime", "endTime"] });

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
    </>
  );
}
