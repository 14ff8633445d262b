import { getProgrammeDay, isSessionRunning, listNextSessions } from "@rueda/shared/rules/programme";
import type { ProgrammeSession } from "@rueda/shared/schemas/programme";
import { useTranslation } from "react-i18next";

import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { radii } from "../../theme/tokens";

function SessionGroup({ label, sessions }: { label: string; sessions: ProgrammeSession[] }) {
  return (
    <Stack gap="xs" role="summary" accessible>
      <Text variant="label" color="accentText" isTabular>
        {label}
      </Text>
      {sessions.map(({ id, title, room }) => (
        <Row key={id} gap="xs" justify="space-between" wrap>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption">{room}</Text>
        </Row>
      ))}
    </Stack>
  );
}

interface NowAndNextProps {
  sessions: ProgrammeSession[];
  timeZone: string;
  now: Date;
}

export function NowAndNext({ sessions, timeZone, now }: NowAndNextProps) {
  const { t } = useTranslation("programme");
  const { formatTime, formatDayTime } = useFormatters();
  const styles = useStyles();

  const runningSessions = sessions.filter((session) => isSessionRunning(session, now));
  const nextSessions = listNextSessions(sessions, now);
  const nextStart = nextSessions[0]?.start;
  if (runningSessions.length === 0 && !nextStart) return null;

  const isNextToday = nextStart && getProgrammeDay(nextStart, timeZone) === getProgrammeDay(now, timeZone);
  const formatStart = isNextToday ? formatTime : formatDayTime;

  return (
    <Stack gap="lg" padding="lg" style={styles.card}>
      {runningSessions.length > 0 && <SessionGroup label={t("now")} sessions={runningSessions} />}
      {nextStart ? (
        <SessionGroup label={t("next", { time: formatStart(nextStart, timeZone) })} sessions={nextSessions} />
      ) : null}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radii.md, backgroundColor: colors.accentSoft }
}));
