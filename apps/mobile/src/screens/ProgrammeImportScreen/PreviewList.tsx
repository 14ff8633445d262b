import { getProgrammeDay } from "@rueda/shared/rules/programme";
import type { Event } from "@rueda/shared/schemas/events";
import type { ImportMode, ImportOptions, ImportPreview } from "@rueda/shared/schemas/programmeImport";
import { FlashList } from "@shopify/flash-list";
import { groupBy, sortBy } from "es-toolkit";
import { useMemo, type ReactNode } from "react";

import { Stack } from "../../components/ui/Stack";
import { Text } from "../../components/ui/Text";
import { useFormatters } from "../../i18n/useFormatters";
import { createStyles } from "../../theme/createStyles";
import { spacing } from "../../theme/tokens";
import { AbsentSessions } from "./AbsentSessions";
import { ImportedSessionCard } from "./ImportedSessionCard";
import { PreviewSummary } from "./PreviewSummary";

interface PreviewListProps {
  event: Event;
  preview: ImportPreview;
  /** Undefined until the user has chosen one. */
  mode: ImportMode | undefined;
  header: ReactNode;
  onChangeOptions: (changes: Partial<ImportOptions>) => unknown;
}

/** Lists the sessions that change or have a warning, under a heading for each day. */
export function PreviewList({ event, preview, mode, header, onChangeOptions }: PreviewListProps) {
  const { formatDay } = useFormatters();
  const styles = useStyles();
  const { timeZone } = event;

  const items = useMemo(() => {
    const sessions = preview.sessions.filter(
      ({ change, warnings, isAfterMidnight }) =>
        change !== "unchanged" || warnings.length > 0 || isAfterMidnight
    );
    const sessionsByDay = groupBy(sortBy(sessions, ["start"]), ({ start }) =>
      getProgrammeDay(start, timeZone)
    );
    return Object.entries(sessionsByDay).flat(2);
  }, [preview, timeZone]);

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
      getItemType={(item) => typeof item}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <Stack style={styles.item}>
          {typeof item === "string" ? (
            <Text variant="heading" role="heading">
              {formatDay(item)}
            </Text>
          ) : (
            <ImportedSessionCard event={event} session={item} />
          )}
        </Stack>
      )}
      ListHeaderComponent={
        <Stack gap="xl" style={styles.header}>
          <PreviewSummary
            event={event}
            preview={preview}
            onChangeAfterMidnight={(afterMidnight) => onChangeOptions({ afterMidnight })}
          />
          <AbsentSessions
            sessions={preview.absentSessions}
            timeZone={timeZone}
            mode={mode}
            onChangeMode={(nextMode) => onChangeOptions({ mode: nextMode })}
          />
          {header}
        </Stack>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStyles(() => ({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { paddingBottom: spacing.sm },
  item: { paddingTop: spacing.md }
}));
