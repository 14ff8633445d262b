import type { Event } from "@rueda/shared/schemas/events";
import type { AfterMidnight, ImportPreview } from "@rueda/shared/schemas/programmeImport";
import { countBy } from "es-toolkit";
import { useTranslation } from "react-i18next";

import { Badge } from "../../components/ui/Badge";
import { Banner } from "../../components/ui/Banner";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { AfterMidnightBanner } from "./AfterMidnightBanner";
import { changeTones } from "./changeTones";

const changes = ["added", "updated", "unchanged"] as const;

interface PreviewSummaryProps {
  event: Event;
  preview: ImportPreview;
  onChangeAfterMidnight: (afterMidnight: AfterMidnight) => unknown;
}

export function PreviewSummary({ event, preview, onChangeAfterMidnight }: PreviewSummaryProps) {
  const { t } = useTranslation("programme");
  const { sessions, absentSessions, afterMidnight } = preview;
  const countsByChange = countBy(sessions, (session) => session.change);
  const warningCount = sessions.filter(({ warnings }) => warnings.length > 0).length;
  const isUpToDate = countsByChange.unchanged === sessions.length && absentSessions.length === 0;

  return (
    <Stack>
      <Row gap="sm" wrap>
        {changes
          .filter((change) => countsByChange[change] > 0)
          .map((change) => (
            <Badge
              key={change}
              label={t(`changeCounts.${change}`, { count: countsByChange[change] })}
              tone={changeTones[change]}
            />
          ))}
      </Row>
      {isUpToDate && <Banner tone="success" message={t("import.upToDate")} />}
      <AfterMidnightBanner
        sessions={sessions.filter((session) => session.isAfterMidnight)}
        timeZone={event.timeZone}
        value={afterMidnight}
        onChange={onChangeAfterMidnight}
      />
      {warningCount > 0 && (
        <Banner tone="accent" message={t("import.warningCount", { count: warningCount })} />
      )}
    </Stack>
  );
}
