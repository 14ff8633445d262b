import type { Control, FieldValues, Path } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { DateTimeField } from "../../components/forms/DateTimeField";
import { Row } from "../../components/ui/Row";
import { Stack } from "../../components/ui/Stack";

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

  return (
    <Row align="flex-start">
      <Stack flex>
        <DateTimeField control={control} name={dateName} mode="date" label={t("editor.date")} />
      </Stack>
      <Stack flex>
        <DateTimeField control={control} name={timeName} mode="time" label={t("editor.time")} />
      </Stack>
    </Row>
  );
}
