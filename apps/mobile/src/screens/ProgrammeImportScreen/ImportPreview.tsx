import { getProgrammeDay } from "@rueda/shared/rules/programme";
import type { Event } from "@rueda/shared/schemas/events";
import type { ImportedSession } from "@rueda/shared/schemas/programme";
import { FlashList } from "@shopify/flash-list";
import { countBy, groupBy, sortBy } from "es-toolkit";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { SessionCard } from "../../components/programme/SessionCard";
import { Badge } from "../../components/ui/Badge";
import { Banner } from "../../components/ui/Banner";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { PreviousValues } from "./PreviousValues";

const changes = ["added", "updated", "unchanged"] as const;
const changeTones = { added: "success", updated: "info", unchanged: "neutral" } as const;

/** Lists the sessions that the import adds or updates, under a heading for each day. */
export function ImportPreview({ event, sessions }: { event: Event; sessions: ImportedSession[] }) {
  const { t } = useTranslation("programme");
  const { formatDay, formatDate, formatDateRange } = useFormatters();
  const styles = useStyles();
  const { timeZone, startDate, endDate } = event;

  const sessionsByDay = useMemo(() => {
    const changedSessions = sessions.filter((session) => session.change !== "unchanged");
    return groupBy(sortBy(changedSessions, ["start"]), (session) => getProgrammeDay(session.start, timeZone));
  }, [sessions, timeZone]);

  const days = Object.keys(sessionsByDay);
  const outsideDay = days.find((day) => day < startDate || day > endDate);
  const countsByChange = countBy(sessions, (session) => session.change);

  function renderSession(session: ImportedSession) {
    const { change, previous } = session;
    return (
      <SessionCard
        session={session}
        timeZone={timeZone}
        badge={<Badge label={t(`changes.${change}`)} tone={changeTones[change]} />}
      >
        {previous && <PreviousValues previous={previous} session={session} timeZone={timeZone} />}
      </SessionCard>
    );
  }

  return (
    <FlashList
      data={Object.entries(sessionsByDay).flat(2)}
      keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) => (
        <Stack style={styles.item}>
          {typeof item === "string" ? (
            <Text variant="heading" role="heading">
              {formatDay(item)}
            </Text>
          ) : (
            renderSession(item)
          )}
        </Stack>
      )}
      ListHeaderComponent={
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
          {days.length === 0 && <Banner tone="success" message={t("import.upToDate")} />}
          {outsideDay ? (
            <Banner
              tone="accent"
              message={t("import.outsideEvent", {
                date: formatDate(outsideDay),
                dates: formatDateRange(startDate, endDate)
              })}
            />
          ) : null}
        </Stack>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(() => ({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  item: { paddingTop: spacing.md }
}));
