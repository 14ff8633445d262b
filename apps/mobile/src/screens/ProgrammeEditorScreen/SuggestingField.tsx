import { matchesName } from "@rueda/shared/rules/nameSearch";
import type { ProgrammeSession, SessionFields } from "@rueda/shared/schemas/programme";
import { compact, uniq } from "es-toolkit";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { TextField } from "../../components/forms/TextField";
import { ChipRow } from "../../components/ui/ChipRow";
import { Stack } from "../../components/ui/Stack";
import type { SessionFormValues } from "./sessionForm";

const MAX_SUGGESTION_COUNT = 12;

interface SuggestingFieldProps {
  control: Control<SessionFormValues, unknown, SessionFields>;
  name: "room" | "teacher" | "level";
  sessions: ProgrammeSession[];
  isOptional?: boolean;
}

/** A text field that offers the matching values of the other `sessions`, which keeps their spelling uniform. */
export function SuggestingField({ control, name, sessions, isOptional }: SuggestingFieldProps) {
  const { t } = useTranslation("programme");
  const { field } = useController({ control, name });

  const text = field.value ?? "";
  const knownValues = uniq(compact(sessions.map((session) => session[name])));
  const options = knownValues
    .filter((value) => matchesName(value, text))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((value) => ({ value, label: value }));

  return (
    <Stack gap="xs">
      <TextField
        control={control}
        name={name}
        label={t(`columns.${name}`)}
        isOptional={isOptional}
        autoCapitalize="words"
      />
      {options.length > 0 && !knownValues.includes(text) && (
        <ChipRow options={options} value={text} onChange={field.onChange} />
      )}
    </Stack>
  );
}
