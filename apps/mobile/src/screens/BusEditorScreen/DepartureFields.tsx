import type { Control, FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "../../components/forms/DateTimeField";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";
import { createStyles } from "../../theme/createStyles";

interface DepartureFieldsProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  dateName: Path<Values>;
  timeName: Path<Values>;
}

export function DepartureFields<Values extends FieldValues, Output>({
  control,
  dateName,
  timeName
}: DepartureFieldsProps<Values, Output>) {
  const { t } = useTranslation("bus");
  const styles = useStyles();

  return (
    <Row align="flex-start">
      <Stack style={styles.date}>
        <DateTimeField control={control} name={dateName} mode="date" label={t("editor.date")} />
      </Stack>
      <Stack style={styles.time}>
        <DateTimeField control={control} name={timeName} mode="time" label={t("editor.time")} />
      </Stack>
    </Row>
  );
}

// At 320 pt, half of the row is too narrow for a date.
const useStyles = createStyles(() => ({ date: { flex: 4 }, time: { flex: 3 } }));
