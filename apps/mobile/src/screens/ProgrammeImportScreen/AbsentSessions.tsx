import type { ProgrammeSession } from "@rueda/shared/schemas/programme";
import { importModes, type ImportMode } from "@rueda/shared/schemas/programmeImport";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/ui/Button";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { OptionCard } from "../../components/ui/OptionCard";
import { Section } from "../../components/ui/Section";
import { Stack } from "../../components/ui/Stack";
import { useFormatters } from "../../i18n/useFormatters";

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 50;

interface AbsentSessionsProps {
  sessions: ProgrammeSession[];
  timeZone: string;
  mode: ImportMode | undefined;
  onChangeMode: (mode: ImportMode) => unknown;
}

/** The stored sessions that the file lacks, and the choice between deleting and keeping them. */
export function AbsentSessions({ sessions, timeZone, mode, onChangeMode }: AbsentSessionsProps) {
  const { t } = useTranslation("programme");
  const { formatDayTime } = useFormatters();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  // `replace` can match every session that `add` left absent. The choice then stays, so that it can be undone.
  if (sessions.length === 0 && !mode) return null;

  return (
    <Section title={t("import.absentTitle", { total: sessions.length })}>
      {sessions.length > 0 && (
        <ListGroup>
          {sessions.slice(0, rowCount).map(({ id, title, start, room }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={`${formatDayTime(start, timeZone)} · ${room}`}
              tone={mode === "replace" ? "danger" : undefined}
            />
          ))}
          {sessions.length > rowCount && (
            <Button
              label={t("import.showMore")}
              variant="ghost"
              isCompact
              onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
            />
          )}
        </ListGroup>
      )}
      <Stack gap="sm" role="radiogroup">
        {importModes.map((value) => (
          <OptionCard
            key={value}
            label={t(`modes.${value}.label`)}
            description={t(`modes.${value}.description`)}
            isSelected={value === mode}
            onPress={() => onChangeMode(value)}
          />
        ))}
      </Stack>
    </Section>
  );
}
